import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadyOffline, useShift } from '@/entities/shift';
import { VoyageBars } from '@/entities/voyage';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { Banner, Column, FigureTile, Row, Rule, SectionTitle, SummaryCard } from '@/shared/ui';
import { JobButtons } from './JobButtons';
import { queueTone } from './StatusStrip';

function TicketsTile(): ReactNode {
  const { t } = useTranslation('tally');
  const tickets = useLiveOnScreen(handheld.weighbridge.tickets);
  return (
    <FigureTile
      compact
      label={t('tile.tickets')}
      value={tickets.length}
      onPress={() => router.navigate('/quay/weigh')}
    />
  );
}

/** The voyage and the shift in figures, over the other jobs that a clerk does. */
export function TallyBoard({ scanCount }: { scanCount: number }): ReactNode {
  const { t } = useTranslation('tally');
  const { voyage, site } = useShift();
  const { totals, progress } = useLiveOnScreen(handheld.scanning.tally);
  const queue = useLiveOnScreen(handheld.queue.status);
  const left = progress.find(({ remaining }) => remaining > 0) ?? progress[0];
  const weighedOnly = progress.length === 1 && left?.measure === 'tonnes';
  return (
    <Column>
      {voyage.status === 'closed' && <Banner tone="warning" text={t('closed')} detail={t('closedHint')} />}
      <SummaryCard label={t('progress')} gap={8}>
        <VoyageBars voyage={{ ...voyage, ...totals }} compact={progress.length > 1} />
        <Rule />
        <ReadyOffline timeZone={site.timezone} />
      </SummaryCard>
      <JobButtons />
      <Row wrap align="stretch">
        {weighedOnly ? <TicketsTile /> : <FigureTile compact label={t('tile.shift')} value={scanCount} />}
        <FigureTile
          compact
          label={t(`tile.left.${left?.measure ?? 'cars'}`)}
          value={Math.ceil(left?.remaining ?? 0)}
          onPress={() => router.navigate('/quay/remaining')}
        />
        <FigureTile
          compact
          label={t('tile.queue')}
          value={queue.unsynced}
          tone={queueTone(queue)}
          onPress={() => router.navigate('/quay/queue')}
        />
      </Row>
      {scanCount > 0 && <SectionTitle title={t('scans')} />}
    </Column>
  );
}
