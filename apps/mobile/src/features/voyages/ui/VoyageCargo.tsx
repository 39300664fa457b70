import { type CargoList, cargoListKindSchema, LIMITS, type VoyageDetail } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ServerTable } from '@/entities/server-data';
import { formatCount } from '@/shared/lib/format';
import { useSettled } from '@/shared/lib/use-settled';
import { ChoiceChips, EmptyNotice, Field } from '@/shared/ui';
import { useCargoList, useLines } from '../api/voyage-calls';
import { cargoColumns, type CargoRow, type CargoView } from './cargo-columns';
import { VoyageSummary } from './VoyageSummary';

function NoCargo({ view, searching }: { view: CargoView; searching: boolean }): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'cargo' });
  if (view !== 'lines') return <EmptyNotice icon="checkmark-done" title={t(`none.${view}`)} />;
  if (searching) return <EmptyNotice icon="search" title={t('noMatch')} hint={t('noMatchHint')} />;
  return <EmptyNotice title={t('none.lines')} hint={t('importHint')} />;
}

/** The voyage's progress, above whichever of its lists is chosen. */
export function VoyageCargo({ voyage }: { voyage: VoyageDetail }): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'cargo' });
  const timeZone = useDeskSites().zoneOf(voyage.siteId);
  const [view, setView] = useState<CargoView>(voyage.status === 'planned' ? 'lines' : 'missing');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const lines = useLines(voyage, search, view === 'lines');
  const cargo = useCargoList(voyage, view === 'lines' ? 'missing' : view);

  // Every list brings the counts of all. The last ones stay while another list loads, so no chip moves.
  const [counts, setCounts] = useState<CargoList['counts']>();
  const newestCounts = cargo.data?.pages[0]?.counts;
  if (newestCounts && newestCounts !== counts) setCounts(newestCounts);

  const options = cargoListKindSchema.options.map((value) => {
    const list = t(`list.${value}`);
    return { value, label: counts ? t('counted', { list, total: formatCount(counts[value]) }) : list };
  });

  return (
    <ServerTable<CargoRow>
      title={t(`heading.${view}`)}
      list={view === 'lines' ? lines : cargo}
      columns={cargoColumns(view, timeZone)}
      empty={<NoCargo view={view} searching={search !== ''} />}
      above={
        <>
          <VoyageSummary voyage={voyage} />
          <ChoiceChips<CargoView>
            oneLine
            hideLabel
            label={t('choose')}
            options={[...options, { value: 'lines', label: t('list.lines') }]}
            value={view}
            onChange={setView}
          />
          {view === 'lines' && (
            <Field
              label={t('search')}
              placeholder={t('searchExample')}
              inputMode="search"
              maxLength={LIMITS.nameLength}
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
    />
  );
}
