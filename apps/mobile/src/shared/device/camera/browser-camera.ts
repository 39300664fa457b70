// Not expo-camera's browser half: it films at 640 × 480, too coarse for a VIN or a scratch, and
// leaves the camera running when closed while it is still starting.
import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';
import type { Picture } from './lens';

const LOOK_EVERY_MS = 150;

// By default the decoder comes from a CDN. scripts/prepare-web.mjs puts our own copy in place.
const OWN_DECODER = { locateFile: (name: string): string => `/runtime/${name}` };

/** Shows the back camera in `video` until `signal` aborts. */
export async function film(video: HTMLVideoElement, signal: AbortSignal): Promise<MediaStream> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  });
  const stop = (): void => {
    stream.getTracks().forEach((track) => track.stop());
    if (video.srcObject === stream) video.srcObject = null;
  };
  if (signal.aborted) stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', stop, { once: true });
  video.srcObject = stream;
  await video.play();
  return stream;
}

export function setTorch(stream: MediaStream, torch: boolean): void {
  const constraints = { advanced: [{ torch } as MediaTrackConstraintSet] };
  // A camera with no lamp refuses, and films on.
  void Promise.allSettled(stream.getVideoTracks().map((track) => track.applyConstraints(constraints)));
}

export async function decode(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (text: string) => void,
): Promise<void> {
  await prepareZXingModule({ overrides: OWN_DECODER, fireImmediately: true }).catch((failure: unknown) => {
    // Otherwise a download that failed in a dead zone is remembered for good.
    purgeZXingModule();
    throw failure;
  });
  const detector = new BarcodeDetector({
    formats: ['code_39', 'code_128', 'data_matrix', 'qr_code', 'pdf417'],
  });
  while (!signal.aborted) {
    const [code] = await detector.detect(video);
    if (code && !signal.aborted) onCode(code.rawValue);
    await new Promise((resume) => setTimeout(resume, LOOK_EVERY_MS));
  }
}

export async function snapshot(video: HTMLVideoElement): Promise<Picture> {
  const frame = await createImageBitmap(video);
  return {
    width: frame.width,
    height: frame.height,
    async toJpeg(scale, quality) {
      const canvas = new OffscreenCanvas(Math.round(frame.width * scale), Math.round(frame.height * scale));
      canvas.getContext('2d')?.drawImage(frame, 0, 0, canvas.width, canvas.height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    discard: () => frame.close(),
  };
}
