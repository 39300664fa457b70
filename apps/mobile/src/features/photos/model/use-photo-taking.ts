import { LIMITS, type Scan } from '@port-tally/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/shared/ui';

export interface PhotoTaking {
  action: ButtonProps;
  open: boolean;
  close: () => void;
}

export function usePhotoTaking(scan: Scan): PhotoTaking {
  const { t } = useTranslation('photos');
  // Held by id, so that a camera opened for one car is never left open over the next.
  const [openFor, setOpenFor] = useState<string | null>(null);
  return {
    action: {
      label: t('add'),
      icon: 'camera',
      disabled: scan.photoIds.length >= LIMITS.photosPerRecord,
      onPress: () => setOpenFor(scan.id),
    },
    open: openFor === scan.id,
    close: () => setOpenFor(null),
  };
}
