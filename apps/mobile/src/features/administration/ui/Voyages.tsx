import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteFilter, useDeskSites } from '@/entities/desk-site';
import { Register } from '@/entities/register';
import { expectedCargo, showManifest, voyageCaption, VoyageStatus } from '@/entities/voyage';
import { NameCell } from '@/shared/ui';
import { useVoyages } from '../api/admin-calls';
import { FirstUsersBanner } from './FirstUsersBanner';
import { VoyageForm } from './VoyageForm';

export function Voyages(): ReactNode {
  const { t } = useTranslation(['admin', 'voyage']);
  const { siteId, nameOf, mayChange } = useDeskSites();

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
            <NameCell name={voyage.vesselName} facts={voyageCaption(voyage, nameOf(voyage.siteId))} />
          ),
        },
        { title: t('status'), cell: (voyage) => <VoyageStatus voyage={voyage} /> },
        {
          title: t('voyages.expected'),
          cell: (voyage) => expectedCargo(voyage) || t('voyage:progress.noManifest'),
        },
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
