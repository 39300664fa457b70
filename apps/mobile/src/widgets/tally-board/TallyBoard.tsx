import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadyOffline, useShift } from '@/entities/shift';
import { formatAmount, VoyageBars } from '@/entities/stored-voyage';
import { handheld, useLiveOnScreen } from '@/shared/api';
import { Column, FigureTile, Row, Rule, SectionTitle, SummaryCard } from '@/shared/ui';
import { JobButtons } from './JobButtons';
import { queueTone } from './StatusStrip';

/** The voyage and the shift in figures, over the other jobs that a clerk does. */
export function TallyBoard({ scanCount }: { scanCount: number }): ReactNode {
  const { t } = useTranslation('tally');
  const { voyage, site } = useShift();
  const { totals, progress } = useLiveOnScreen(handheld.scanning.tally);
  const queue = useLiveOnScreen(handheld.queue.status);
  const left = progress.find(({ remaining }) => remaining > 0) ?? progress[0];
  return (
    <Column>
      <SummaryCard label={t('progress')} gap={8}>
        <VoyageBars voyage={{ ...voyage, ...totals }} compact={progress.length > 1} />
        <Rule />
        <ReadyOffline timeZone={site.timezone} />
      </SummaryCard>
      <JobButtons />
      <Row wrap align="stretch">
        <FigureTile compact label={t('tile.shift')} value={scanCount} />
        <FigureTile
          compact
          label={t(`tile.left.${left?.measure ?? 'tonnes'}`)}
          value={left ? formatAmount(left.measure, Math.ceil(left.remaining)) : 0}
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
