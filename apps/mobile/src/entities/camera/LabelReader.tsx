import { radius, space, themes } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarcodeCamera } from '@/shared/device/camera';
import type { ScannedCode } from '@/shared/device/scanner';
import { StatusBadge } from '@/shared/ui';
import { CameraPane } from './CameraPane';

export function LabelReader({ onScan }: { onScan: (code: ScannedCode) => void }): ReactNode {
  const { t } = useTranslation('scanning');
  return (
    <CameraPane>
      {({ lens, wake }) => (
        <>
          <BarcodeCamera
            {...lens}
            onScan={(code) => {
              onScan(code);
              wake();
            }}
          />
          <View style={styles.sight} />
          <View style={styles.hint}>
            <StatusBadge tone="neutral" icon="barcode-outline" label={t('aim')} />
          </View>
        </>
      )}
    </CameraPane>
  );
}

const styles = StyleSheet.create({
  sight: {
    position: 'absolute',
    top: '30%',
    bottom: '30%',
    left: '8%',
    right: '8%',
    borderRadius: radius.control,
    borderWidth: space[4],
    borderColor: themes.night.colours.control.main.fill,
  },
  hint: { position: 'absolute', left: space[8], right: space[8], bottom: space[8], alignItems: 'center' },
});
