import type { ArchiveFilter, ArchiveTotalsQuery, PeriodTotal } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingOrFailure } from '@/entities/server-data';
import { formatCount, formatKgAsTonnes } from '@/shared/lib/format';
import { ChoiceChips, EmptyNotice, PagedTable, type TableColumn } from '@/shared/ui';
import { useArchiveTotals } from '../api/voyage-calls';

const PERIODS = ['day', 'month', 'year'] as const;
const COUNT = { kind: 'figure', width: 70 } as const;

export function ArchiveTotals({ filter }: { filter: ArchiveFilter }): ReactNode {
  const { t } = useTranslation('voyage');
  const [period, setPeriod] = useState<ArchiveTotalsQuery['period']>('month');
  const totals = useArchiveTotals({ ...filter, period });
  const options = PERIODS.map((value) => ({ value, label: t(`archive.periods.${value}`) }));
  const columns: TableColumn<PeriodTotal>[] = [
    { title: t(`archive.periods.${period}`), width: 100, cell: (total) => total.period },
    { title: t('list.site'), width: 170, cell: (total) => total.siteName },
    { ...COUNT, title: t('archive.voyages'), cell: (total) => formatCount(total.voyages) },
    { ...COUNT, title: t('progress.cars'), cell: (total) => formatCount(total.talliedUnits) },
    { ...COUNT, title: t('progress.pieces'), cell: (total) => formatCount(total.talliedPieces) },
    { kind: 'figure', title: t('progress.tonnes'), cell: (total) => formatKgAsTonnes(total.talliedKg) },
    {
      kind: 'figure',
      title: t('cargo.list.unmanifested'),
      cell: (total) => formatCount(total.unmanifestedCount),
    },
  ];
  return (
    <PagedTable
      title={t('archive.totals')}
      right={
        <ChoiceChips
          hideLabel
          label={t('archive.period')}
          options={options}
          value={period}
          onChange={setPeriod}
        />
      }
      columns={columns}
      items={totals.data?.items ?? []}
      keyOf={(total) => total.period + total.siteId}
      pageSize={6}
      empty={
        totals.data ? (
          <EmptyNotice icon="archive-outline" title={t('archive.noTotals')} />
        ) : (
          <LoadingOrFailure read={totals} />
        )
      }
    />
  );
}
