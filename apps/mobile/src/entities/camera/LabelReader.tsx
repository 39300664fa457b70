import { radius, space, targets, themes } from '@port-tally/tokens';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarcodeCamera } from '@/shared/device/camera';
import { clock } from '@/shared/device/clock';
import type { ScannedCode } from '@/shared/device/scanner';
import { StatusBadge } from '@/shared/ui';
import { CameraPane } from './CameraPane';

/** A label seen this soon after the camera comes back has not left its view. */
const STILL_IN_VIEW_MS = 2000;

export function LabelReader({ onScan }: { onScan: (code: ScannedCode) => void }): ReactNode {
  const { t } = useTranslation('scanning');
  const lastRead = useRef('');
  const startedAt = useRef(0);
  const [lingering, setLingering] = useState(false);

  function start(): void {
    startedAt.current = clock.monotonic();
    setLingering(false);
  }
  function read(code: ScannedCode): void {
    const stillInView =
      code.text === lastRead.current && clock.monotonic() - startedAt.current < STILL_IN_VIEW_MS;
    lastRead.current = code.text;
    setLingering(stillInView);
    if (!stillInView) onScan(code);
  }

  return (
    <CameraPane>
      {({ lens, wake }) => (
        <>
          <BarcodeCamera
            {...lens}
            onReady={start}
            onScan={(code) => {
              read(code);
              wake();
            }}
          />
          <View style={styles.field}>
            <View style={styles.sight} />
          </View>
          <View style={styles.hint}>
            <StatusBadge tone="neutral" icon="barcode-outline" label={t(lingering ? 'aimAtNext' : 'aim')} />
          </View>
        </>
      )}
    </CameraPane>
  );
}

const TORCH_ROOM = targets.quay.control + 2 * space[8];

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    top: TORCH_ROOM,
    left: space[16],
    right: space[16],
    bottom: TORCH_ROOM,
    justifyContent: 'center',
  },
  sight: {
    flex: 1,
    maxHeight: 180,
    borderRadius: radius.control,
    borderWidth: space[4],
    borderColor: themes.night.colours.control.main.fill,
  },
  hint: {
    position: 'absolute',
    left: space[16],
    right: TORCH_ROOM,
    bottom: 0,
    height: TORCH_ROOM,
    justifyContent: 'center',
  },
});
