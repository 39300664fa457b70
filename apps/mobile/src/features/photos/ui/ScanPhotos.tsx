import { LIMITS, type Scan } from '@port-tally/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCapture, PhotoStrip } from '@/entities/photo';
import { handheld } from '@/shared/api';
import { Card } from '@/shared/ui';
import type { PhotoTaking } from '../model/use-photo-taking';

export function ScanPhotos({
  scan: { id, photoIds },
  taking,
}: {
  scan: Scan;
  taking: PhotoTaking;
}): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <>
      {photoIds.length > 0 && (
        <Card title={t('count', { taken: photoIds.length, most: LIMITS.photosPerRecord })}>
          <PhotoStrip photoIds={photoIds} />
        </Card>
      )}
      {taking.open && (
        <PhotoCapture
          taken={photoIds.length}
          onKeep={(jpeg) => handheld.photos.add({ parentType: 'scan', parentId: id }, jpeg)}
          onClose={taking.close}
        />
      )}
    </>
  );
}
