import { LIMITS } from '@port-tally/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraPane } from '@/entities/camera';
import { failureText } from '@/shared/api';
import { photoUri } from '@/shared/device/camera';
import { Banner, ButtonPair, ConfirmDialog } from '@/shared/ui';
import { PhotoSheet, WholePhoto } from './PhotoSheet';
import { Shutter } from './Shutter';

interface Shot {
  jpeg: Uint8Array;
  uri: string;
  /** Why it could not be stored. The shot stays, to be tried again. */
  failure?: unknown;
}

interface PhotoCaptureProps {
  /** How many photos the record has already. */
  taken: number;
  onKeep: (jpeg: Uint8Array) => Promise<unknown>;
  onClose: () => void;
}

export function PhotoCapture({ taken, onKeep, onClose }: PhotoCaptureProps): ReactNode {
  const { t } = useTranslation('photos');
  const [number] = useState(taken + 1);
  const [shot, setShot] = useState<Shot | null>(null);
  const [discarding, setDiscarding] = useState(false);
  const keep = (kept: Shot): Promise<void> =>
    onKeep(kept.jpeg).then(onClose, (failure: unknown) => setShot({ ...kept, failure }));

  return (
    <>
      <PhotoSheet
        title={t('taking', { number, most: LIMITS.photosPerRecord })}
        onClose={shot ? () => setDiscarding(true) : onClose}
      >
        {shot ? (
          <>
            <WholePhoto uri={shot.uri} label={t('review')} />
            {'failure' in shot && <Banner tone="fault" text={failureText(shot.failure)} />}
            <ButtonPair
              secondAction={{ label: t('retake'), onPress: () => setShot(null) }}
              action={{ label: t('keep'), icon: 'checkmark', onPress: () => keep(shot) }}
            />
          </>
        ) : (
          <CameraPane>
            {(camera) => <Shutter {...camera} onShot={(jpeg) => setShot({ jpeg, uri: photoUri(jpeg) })} />}
          </CameraPane>
        )}
      </PhotoSheet>
      <ConfirmDialog
        danger
        visible={discarding}
        title={t('discardTitle')}
        confirmLabel={t('discard')}
        onConfirm={onClose}
        onCancel={() => setDiscarding(false)}
      />
    </>
  );
}
