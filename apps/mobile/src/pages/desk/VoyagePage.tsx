import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskSites } from '@/entities/desk-site';
import { LiveBadge, LoadingOrFailure } from '@/entities/server-data';
import { voyageCaption } from '@/entities/voyage';
import { useVoyage, VoyageCargo } from '@/features/voyages';
import { DeskFrame } from './DeskFrame';

export function VoyagePage(): ReactNode {
  const { t } = useTranslation('voyage');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { nameOf } = useDeskSites();
  const read = useVoyage(id);
  const voyage = read.data;
  return (
    <DeskFrame
      title={voyage?.vesselName ?? t('title')}
      subtitle={voyage && voyageCaption(voyage, nameOf(voyage.siteId))}
      backTo="/desk/voyages"
      right={<LiveBadge read={read} />}
      scroll={false}
    >
      {voyage ? <VoyageCargo key={voyage.id} voyage={voyage} /> : <LoadingOrFailure read={read} />}
    </DeskFrame>
  );
}
