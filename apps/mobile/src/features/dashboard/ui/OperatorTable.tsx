import { MINUTE, type OperatorActivity } from '@port-tally/domain';
import { LOW_BATTERY } from '@port-tally/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { formatAge, formatCount, formatWhen } from '@/shared/lib/format';
import { Column, EmptyNotice, NameCell, PagedTable, StatusBadge, type TableColumn } from '@/shared/ui';

/** A handheld silent for this long is probably below deck, with work that the figures lack. */
const OUT_OF_TOUCH_MS = 15 * MINUTE;

function QueueState({ queueLength, refusedCount }: OperatorActivity): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'operators' });
  if (!queueLength && !refusedCount) return <StatusBadge tone="done" label={t('clear')} />;
  return (
    <Column gap={4}>
      {queueLength ? (
        <StatusBadge tone="waiting" label={t('queued', { total: formatCount(queueLength) })} />
      ) : null}
      {refusedCount ? (
        <StatusBadge tone="fault" label={t('refused', { total: formatCount(refusedCount) })} />
      ) : null}
    </Column>
  );
}

/** Ages are measured against `asOf`, the server's time, since the desk's own clock may be wrong. */
export function OperatorTable({
  operators,
  asOf,
}: {
  operators: OperatorActivity[];
  asOf: string;
}): ReactNode {
  const { t } = useTranslation('dashboard', { keyPrefix: 'operators' });
  const timeZone = useDeskSites().zoneOf();

  function lastContact({ lastContactAt, onShift }: OperatorActivity): ReactNode {
    if (lastContactAt === null) return null;
    const age = formatAge(lastContactAt, asOf);
    const silent = onShift && Date.parse(asOf) - Date.parse(lastContactAt) > OUT_OF_TOUCH_MS;
    return silent ? <StatusBadge tone="warning" icon="cloud-offline" label={age} /> : age;
  }

  function battery({ batteryLevel }: OperatorActivity): ReactNode {
    if (batteryLevel === null) return null;
    const level = t('percent', { percent: Math.round(batteryLevel * 100) });
    return batteryLevel < LOW_BATTERY ? (
      <StatusBadge tone="fault" icon="battery-dead" label={level} />
    ) : (
      level
    );
  }

  const columns: TableColumn<OperatorActivity>[] = [
    {
      title: t('name'),
      width: 150,
      cell: ({ displayName, onShift }) => (
        <NameCell name={displayName} facts={t(onShift ? 'onShift' : 'offShift')} />
      ),
    },
    { title: t('perHour'), width: 76, cell: ({ perHour }) => formatCount(Math.round(perHour)) },
    { title: t('captures'), width: 76, cell: ({ scans, tickets }) => formatCount(scans + tickets) },
    {
      title: t('lastScan'),
      width: 76,
      cell: ({ lastScanAt }) => lastScanAt && formatWhen(lastScanAt, timeZone, asOf),
    },
    { title: t('lastContact'), width: 110, cell: lastContact },
    { title: t('battery'), width: 76, cell: battery },
    {
      title: t('queue'),
      width: 110,
      cell: (operator) => (operator.queueLength === null ? null : <QueueState {...operator} />),
    },
  ];

  return (
    <PagedTable
      title={t('title')}
      columns={columns}
      items={operators}
      keyOf={({ userId }) => userId}
      empty={<EmptyNotice icon="people-outline" title={t('none')} hint={t('noneHint')} />}
    />
  );
}
