import { type Dashboard, THROUGHPUT_HOURS } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCount } from '@/shared/lib/format';
import { Banner, FigureTile, Row, useGutter } from '@/shared/ui';

export function Figures({ dashboard: { counts, hourly, operators } }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'figures' });
  const captures = hourly.reduce((sum, { scans, tickets }) => sum + scans + tickets, 0);
  const queued = operators.reduce(
    (sum, { queueLength, onShift }) => sum + (onShift ? (queueLength ?? 0) : 0),
    0,
  );
  return (
    <>
      <Row wrap align="stretch" gap={useGutter()}>
        <FigureTile
          icon="barcode-outline"
          label={t('captures')}
          value={captures}
          note={t('capturesNote', { hours: THROUGHPUT_HOURS })}
        />
        <FigureTile
          icon="people-outline"
          label={t('shifts')}
          value={counts.openShifts}
          note={t('queued', { total: formatCount(queued) })}
        />
        <FigureTile
          icon="alert-circle-outline"
          label={t('incidents')}
          value={counts.openIncidents}
          note={t('incidentsNote')}
          tone={counts.openIncidents > 0 ? 'fault' : undefined}
        />
        <FigureTile
          icon="warning-outline"
          label={t('exceptions')}
          value={counts.exceptions}
          note={t('exceptionsNote')}
          tone={counts.exceptions > 0 ? 'warning' : undefined}
        />
      </Row>
      {counts.awaitingWitness > 0 && (
        <Banner tone="waiting" text={t('awaitingWitness', { count: counts.awaitingWitness })} />
      )}
    </>
  );
}
