import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatKg } from '@/shared/lib/format';
import { Column, StatusBadge, SummaryCard, Text } from '@/shared/ui';
import { useIndicator } from '../model/use-indicator';

function Figure(): ReactNode {
  const { t } = useTranslation('weighing');
  const kg = useIndicator('kg');
  return (
    <Text step="figure" maxFontSizeMultiplier={1.1}>
      {kg === null ? t('noWeight') : formatKg(Math.round(kg))}
    </Text>
  );
}

function StableFlag(): ReactNode {
  const { t } = useTranslation('weighing', { keyPrefix: 'flag' });
  const refusal = useIndicator('refusal');
  const reception = useIndicator('reception');
  if (reception === 'connecting') return <StatusBadge tone="waiting" label={t('connecting')} />;
  switch (refusal) {
    case null:
    case 'zero':
      return <StatusBadge tone="done" label={t('stable')} />;
    case 'motion':
    case 'settling':
      return <StatusBadge tone="warning" icon="pulse" label={t('unstable')} />;
    default:
      return <StatusBadge tone="fault" label={t(refusal)} />;
  }
}

export function LiveWeight(): ReactNode {
  const { t } = useTranslation('weighing');
  return (
    <SummaryCard label={t('liveWeight')}>
      <Column gap={0} align="center">
        <Figure />
        <StableFlag />
      </Column>
    </SummaryCard>
  );
}
