import { radius, space } from '@port-tally/tokens';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiveCamera } from '@/entities/camera';
import { PhotoCamera, type PhotoCameraHandle } from '@/shared/device/camera';
import { toast } from '@/shared/notifier';
import { useTheme } from '@/shared/theme';
import { Icon, Touchable } from '@/shared/ui';

const SHUTTER_SIZE = 104;

/** The live picture, under a shutter that a gloved thumb cannot miss. */
export function Shutter({
  lens,
  wake,
  onShot,
}: LiveCamera & { onShot: (jpeg: Uint8Array) => void }): ReactNode {
  const { t } = useTranslation('photos');
  const { control, text } = useTheme().colours;
  const camera = useRef<PhotoCameraHandle>(null);
  const [ready, setReady] = useState(false);
  const swatch = ready ? control.main : control.disabled;

  function shoot(): void {
    wake();
    setReady(false);
    void camera.current?.take().then(onShot, () => {
      toast(t('notTaken'), 'fault');
      setReady(true);
    });
  }

  return (
    <>
      <PhotoCamera {...lens} ref={camera} onReady={() => setReady(true)} />
      <Touchable
        swatch={{ ...swatch, outline: text }}
        aria-label={t('shutter')}
        disabled={!ready}
        onPress={shoot}
        style={styles.shutter}
      >
        <Icon name="camera" size={44} colour={swatch.text} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  shutter: {
    position: 'absolute',
    bottom: space[16],
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: space[4],
  },
});
