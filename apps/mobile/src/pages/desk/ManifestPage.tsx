import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { LoadingOrFailure } from '@/entities/server-data';
import { ManifestLines } from '@/features/manifest';
import { useVoyage, VoyageSummary } from '@/features/voyages';
import { joinFacts } from '@/shared/lib/format';
import { DeskFrame } from './DeskFrame';

export function ManifestPage(): ReactNode {
  const { t } = useTranslation('admin');
  const { nameOf } = useDeskSites();
  const read = useVoyage(useLocalSearchParams<{ id: string }>().id);
  const voyage = read.data;
  return (
    <DeskFrame
      title={voyage?.vesselName ?? t('manifest.title')}
      subtitle={voyage && joinFacts(t('manifest.title'), voyage.voyageNo, nameOf(voyage.siteId))}
      backTo="/desk/admin"
      scroll={false}
    >
      {voyage ? (
        <ManifestLines key={voyage.id} voyage={voyage} above={<VoyageSummary voyage={voyage} />} />
      ) : (
        <LoadingOrFailure read={read} />
      )}
    </DeskFrame>
  );
}
