import type { StoredVoyage } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFilter, useDeskSites } from '@/entities/desk-site';
import { NameCell, Register } from '@/entities/register';
import { showManifest, VoyageStatus } from '@/entities/stored-voyage';
import { formatCount, formatTonnes, joinFacts } from '@/shared/lib/format';
import { useVoyages } from '../api/admin-calls';
import { FirstUsersBanner } from './FirstUsersBanner';
import { VoyageForm } from './VoyageForm';

export function Voyages(): ReactNode {
  const { t } = useTranslation(['admin', 'voyage']);
  const { siteId, nameOf, mayChange } = useDeskSites();
  const counted = (count: number): { count: number; figure: string } => ({
    count,
    figure: formatCount(count),
  });
  const expected = ({ expectedUnits, expectedPieces, expectedTonnes }: StoredVoyage): string =>
    joinFacts(
      expectedUnits > 0 && t('voyages.cars', counted(expectedUnits)),
      expectedPieces > 0 && t('voyages.pieces', counted(expectedPieces)),
      expectedTonnes > 0 && formatTonnes(expectedTonnes),
    ) || t('voyage:progress.noManifest');

  return (
    <Register
      title={t('voyages.title')}
      list={useVoyages(siteId)}
      above={
        <>
          <FirstUsersBanner />
          <SiteFilter />
        </>
      }
      empty={{ icon: 'boat-outline', title: t('voyages.none'), hint: t('voyages.noneHint') }}
      offers={[{ label: t('voyages.add'), icon: 'add', dialog: <VoyageForm /> }]}
      columns={[
        {
          title: t('voyages.vessel'),
          width: 220,
          cell: (voyage) => (
            <NameCell
              name={voyage.vesselName}
              facts={joinFacts(
                voyage.voyageNo,
                t(`voyage:direction.${voyage.direction}`),
                nameOf(voyage.siteId),
              )}
            />
          ),
        },
        { title: t('status'), cell: (voyage) => <VoyageStatus voyage={voyage} /> },
        { title: t('voyages.expected'), cell: expected },
      ]}
      offersWidth={180}
      rowOffers={(voyage) => [
        mayChange(voyage.siteId) &&
          voyage.status !== 'closed' && { label: t('edit'), dialog: <VoyageForm voyage={voyage} /> },
        { label: t('manifest.title'), onPress: () => showManifest(voyage.id) },
      ]}
    />
  );
}
