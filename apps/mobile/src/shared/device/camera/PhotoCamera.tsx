import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { CameraProps, Lens } from './lens';
import { shrink } from './photo';
import { Viewfinder } from './Viewfinder';

export interface PhotoCameraHandle {
  /** A JPEG of about 400 kB at most, with no location in it and no copy left in a cache. */
  take(): Promise<Uint8Array>;
}

export function PhotoCamera({ ref, ...camera }: CameraProps & { ref: Ref<PhotoCameraHandle> }): ReactElement {
  const lens = useRef<Lens>(null);

  useImperativeHandle(ref, () => ({
    async take() {
      if (!lens.current) throw new Error('The camera is closed.');
      const picture = await lens.current.capture();
      return shrink(picture).finally(() => picture.discard());
    },
  }));

  return <Viewfinder {...camera} ref={lens} />;
}
