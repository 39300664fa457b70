import { lineCode, type LineContent } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/shared/lib/format';
import { CargoCode, Column, Text } from '@/shared/ui';

export function LineName({ line }: { line: LineContent }): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'manifest' });
  const { lineNo, cargoType, description, billOfLading, port } = line;
  const code = lineCode(line);
  return (
    <Column gap={0}>
      <CargoCode code={code ?? (description || t(`cargoType.${cargoType}`))} />
      <Text step="caption" ink="second" numberOfLines={3}>
        {joinFacts(t('lineNumbered', { lineNo }), code && description, billOfLading, port)}
      </Text>
    </Column>
  );
}
