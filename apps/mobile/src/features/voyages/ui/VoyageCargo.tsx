import { type CargoList, cargoListKindSchema, LIMITS, type VoyageDetail } from '@port-tally/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { ServerTable } from '@/entities/server-data';
import { showManifest } from '@/entities/voyage';
import { formatCount } from '@/shared/lib/format';
import { useDebounced } from '@/shared/lib/use-debounced';
import { Button, ChoiceChips, EmptyNotice, Field } from '@/shared/ui';
import { useCargoList, useLines } from '../api/voyage-calls';
import { cargoColumns, type CargoRow, type CargoView } from './cargo-columns';
import { VoyageSummary } from './VoyageSummary';

const VIEWS: readonly CargoView[] = [...cargoListKindSchema.options, 'lines'];

function NoCargo({ view, searching }: { view: CargoView; searching: boolean }): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'cargo' });
  if (view !== 'lines') return <EmptyNotice icon="checkmark-done" title={t(`none.${view}`)} />;
  if (searching) return <EmptyNotice icon="search" title={t('noMatch')} hint={t('noMatchHint')} />;
  return <EmptyNotice title={t('none.lines')} hint={t('importHint')} />;
}

/** The voyage's progress, above whichever of its lists is chosen. */
export function VoyageCargo({ voyage }: { voyage: VoyageDetail }): ReactNode {
  const { t } = useTranslation('voyage', { keyPrefix: 'cargo' });
  const { zoneOf, mayChange } = useDeskSites();
  const editable = mayChange(voyage.siteId) && voyage.status !== 'closed';
  // Kept in the address, so that coming back from a trace returns to the same list.
  const { list: asked } = useLocalSearchParams();
  const view = VIEWS.find((each) => each === asked) ?? (voyage.status === 'planned' ? 'lines' : 'missing');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const lines = useLines(voyage, search, view === 'lines');
  const cargo = useCargoList(voyage, view === 'lines' ? 'missing' : view);

  // Every list brings the counts of all. The last ones stay while another list loads, so no chip moves.
  const [counts, setCounts] = useState<CargoList['counts']>();
  const newestCounts = cargo.data?.pages[0]?.counts;
  if (newestCounts && newestCounts !== counts) setCounts(newestCounts);

  const options = VIEWS.map((value) => {
    const list = t(`list.${value}`);
    return {
      value,
      label: counts && value !== 'lines' ? t('counted', { list, total: formatCount(counts[value]) }) : list,
    };
  });

  return (
    <ServerTable<CargoRow>
      title={t(`heading.${view}`)}
      list={view === 'lines' ? lines : cargo}
      columns={cargoColumns(view, zoneOf(voyage.siteId))}
      right={editable && <Button kind="outlined" label={t('edit')} onPress={() => showManifest(voyage.id)} />}
      empty={<NoCargo view={view} searching={search !== ''} />}
      above={
        <>
          <VoyageSummary voyage={voyage} />
          <ChoiceChips
            oneLine
            hideLabel
            label={t('choose')}
            options={options}
            value={view}
            onChange={(list) => router.setParams({ list })}
          />
          {view === 'lines' && (
            <Field
              label={t('search')}
              placeholder={t('searchExample')}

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
