import type { ScanView } from '@port-tally/sync';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime, joinFacts } from '@/shared/lib/format';
import { Card, Row, StatusBadge, Text } from '@/shared/ui';
import { SyncBadge } from './SyncBadge';
import { scanCaption } from './cargo-words';
import { ScanCode } from './ScanCode';
import { STANDING_LOOKS, standingOf } from './standing';

interface ScanCardProps {
  scan: ScanView;
  timeZone: string;
  onPress?: (scanId: string) => void;
}

export const ScanCard = memo(function ScanCard({ scan, timeZone, onPress }: ScanCardProps): ReactNode {
  const { t } = useTranslation('tally');
  const standing = standingOf(scan);
  const facts = joinFacts(scanCaption(scan), scan.driverName);
  return (
    <Card gap={4} onPress={onPress && (() => onPress(scan.id))}>
      <Row gap={8} align="flex-start">
        <Row gap={4} grow wrap>
          <SyncBadge state={scan.syncState} />
          {standing !== 'tallied' && (
            <StatusBadge {...STANDING_LOOKS[standing]} label={t(`standing.${standing}`)} />
          )}
        </Row>
        <Text ink="second">{formatTime(scan.capturedAt, timeZone)}</Text>
      </Row>
      <ScanCode scan={scan} />
      {Boolean(facts) && <Text step="label">{facts}</Text>}
    </Card>
  );
});
