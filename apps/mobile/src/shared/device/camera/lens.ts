import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermission = 'undecided' | 'granted' | 'denied';

/** A photo as the camera took it. */
export interface Picture {
  width: number;
  height: number;
  /** Encodes the pixels afresh at `scale` times their size, which leaves location and all other EXIF behind. */
  toJpeg(scale: number, quality: number): Promise<Uint8Array>;
  discard(): void;
}

export interface Lens {
  capture(): Promise<Picture>;
}

export interface CameraProps {
  style?: StyleProp<ViewStyle>;
  torch?: boolean;
  onReady?: () => void;
  /** The camera is absent, or another app has it. */
  onFailure?: () => void;
}

export interface ViewfinderProps extends CameraProps {
  ref?: Ref<Lens>;
  /** Called again and again while a code is in view. Without it nothing is decoded. */
  onCode?: (text: string) => void;
}
