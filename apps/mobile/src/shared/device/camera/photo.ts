import { fromByteArray } from 'base64-js';
import type { Picture } from './lens';

const TARGET_BYTES = 400_000;

// Quality gives way before size does, since a fine scratch needs the pixels.
const STEPS = [
  { longSide: 1920, quality: 0.75 },
  { longSide: 1920, quality: 0.55 },
  { longSide: 1600, quality: 0.5 },
  { longSide: 1280, quality: 0.5 },
  { longSide: 960, quality: 0.45 },
];

/** The best JPEG of `picture` that is within the target, or else the smallest. */
export async function shrink(picture: Picture): Promise<Uint8Array> {
  let jpeg: Uint8Array = new Uint8Array();
  for (const { longSide, quality } of STEPS) {
    jpeg = await picture.toJpeg(Math.min(1, longSide / Math.max(picture.width, picture.height)), quality);
    if (jpeg.length <= TARGET_BYTES) break;
  }
  return jpeg;
}

/** For `<Image>`. A data URI, unlike a file, leaves no readable copy on the device. */
export function photoUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}
