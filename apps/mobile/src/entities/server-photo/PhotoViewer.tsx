import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { useProvided } from '@/shared/lib/use-provided';
import { Dialog } from '@/shared/ui';

interface Photo {
  title: string;
  uri: string;
}

/** Leaves room for the dialog's title and button. */
const SHARE_OF_HEIGHT = 0.65;
const ShowPhotoContext = createContext<((photo: Photo) => void) | null>(null);

/** Stands above the screens, so that a photo stays open while the live feed moves on beneath it. */
export function PhotoViewer({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const close = (): void => setPhoto(null);
  return (
    <ShowPhotoContext value={setPhoto}>
      {children}
      {photo && (
        <Dialog
          wide
          title={photo.title}
          onDismiss={close}
          secondAction={{ label: t('close'), onPress: close }}
        >
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={photo.title}
            resizeMode="contain"
            style={{ height: Math.min(window.width, window.height * SHARE_OF_HEIGHT) }}
          />
        </Dialog>
      )}
    </ShowPhotoContext>
  );
}

export function useShowPhoto(): (photo: Photo) => void {
  return useProvided(ShowPhotoContext, 'PhotoViewer');
}
