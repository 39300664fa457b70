import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { reclaimScanner } from '../scanner/scanners';
import { decodedText } from './label-gate';
import type { ViewfinderProps } from './lens';
import { pictureFrom } from './picture-file';

const SYMBOLOGIES: BarcodeSettings = { barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'] };

// The largest size that is kept. By default Android gives the whole sensor, 50 MB or more once decoded.
const PHOTO_SIZE = Platform.select({ android: '1920x1440' });

export function Viewfinder({ ref, style, torch, onCode, onReady, onFailure }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useEffect(() => reclaimScanner, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!camera.current) throw new Error('The camera is closed.');
      // On Android each shutter sound makes a player that is never released, and the beep needs one too.
      const shot = await camera.current.takePictureAsync({ quality: 0.9, shutterSound: false });
      return pictureFrom(shot.uri);
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={style}
      facing="back"
      pictureSize={onCode ? undefined : PHOTO_SIZE}
      enableTorch={torch}
      // Its white flash would blind a clerk at night.
      animateShutter={false}
      barcodeScannerSettings={onCode && SYMBOLOGIES}
      onBarcodeScanned={onCode && ((result) => onCode(decodedText(result)))}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}
