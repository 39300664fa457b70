import type { ScanView } from '@port-tally/sync';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/entities/shift';
import { formatWhen, joinFacts } from '@/shared/lib/format';
import { Button, Card, Row, Rule, Text } from '@/shared/ui';

export function DuplicateCard({
  scans,
  onVoid,
}: {
  scans: ScanView[];
  onVoid: (scan: ScanView) => void;
}): ReactNode {
  const { t } = useTranslation('review');
  const { timezone } = useShift().site;
  return (
    <Card title={scans[0]?.value} gap={8}>
      <Text step="caption" ink="second">
        {t('duplicateHint')}
      </Text>
      {scans.map((scan) => (
        <Fragment key={scan.id}>
          <Rule />
          <Row>
            <Text grow>
              {joinFacts(formatWhen(scan.capturedAt, timezone), scan.holdPosition, scan.driverName)}
            </Text>
            <Button kind="outlined" label={t('void')} onPress={() => onVoid(scan)} />
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
