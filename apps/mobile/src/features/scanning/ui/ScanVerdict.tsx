import type { LineView, ScanDetail } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isCountedLine,
  LineProgress,
  scanCaption,
  ScanCode,
  STANDING_LOOKS,
  standingOf,
  SyncBadge,
} from '@/entities/scan';
import { useShift } from '@/entities/shift';
import { progressText } from '@/entities/voyage';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { formatClock, joinFacts } from '@/shared/lib/format';
import { Banner, Card, FactRows, Icon, Row, Text } from '@/shared/ui';

/** The scan's line with its count, read again whenever the voyage's tally moves. */
function useLineOf({ line }: ScanDetail): LineView | null {
  useLiveOnScreen(handheld.scanning.tally);
  return line && handheld.scanning.line(line.id);
}

/** What a glance must tell: did it count, and which cargo was it. */
export function ScanVerdict({ scan }: { scan: ScanDetail }): ReactNode {
  const { t } = useTranslation(['scanning', 'tally']);
  const standing = standingOf(scan);
  const { tone, icon } = STANDING_LOOKS[standing];
  const line = useLineOf(scan);
  const caption = scanCaption(scan);
  return (
    <>
      <Card tone={tone} gap={4} label={t('detail.result')}>
        <Row justify="space-between" gap={8} wrap>
          <Row gap={4}>
            <Icon name={icon} size={28} ink={tone} />
            <Text step="title" ink={tone}>
              {t(`tally:standing.${standing}`)}
            </Text>
          </Row>
          <SyncBadge state={scan.syncState} />
        </Row>
        <ScanCode scan={scan} />
        {Boolean(caption) && <Text step="heading">{caption}</Text>}
        {line && isCountedLine(line) && <LineProgress {...line.progress} />}
      </Card>
      {line?.withdrawn && <Banner tone="warning" text={t('detail.withdrawn')} />}
      {scan.incidents.map(({ id, category, status, note }) => (
        <Banner
          key={id}
          tone={status === 'open' ? 'fault' : 'neutral'}
          icon={category === 'hold' ? 'hand-left' : 'warning'}
          text={joinFacts(t(`detail.category.${category}`), t(`detail.status.${status}`))}
          detail={note}
        />
      ))}
    </>
  );
}

export function CheckDigitWarning(): ReactNode {
  const { t } = useTranslation('scanning');
  return <Banner tone="warning" text={t('prompt.checkDigit')} detail={t('prompt.checkDigitHint')} />;
}

export function ScanFacts({ scan }: { scan: ScanDetail }): ReactNode {
  const { t } = useTranslation('scanning');
  const { timezone } = useShift().site;
  const line = useLineOf(scan);
  return (
    <Card>
      <FactRows
        rows={[
          { label: t('detail.time'), value: formatClock(scan.capturedAt, timezone) },
          line && { label: t('detail.line'), value: line.lineNo },
          line && { label: t('detail.lineCount'), value: progressText(line.progress) },
          line?.billOfLading ? { label: t('detail.billOfLading'), value: line.billOfLading } : null,
          { label: t('detail.entered'), value: t(`detail.entry.${scan.entry}`) },
        ]}
      />
    </Card>
  );
}
