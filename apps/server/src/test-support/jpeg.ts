import { randomBytes } from 'node:crypto';

const JPEG_START = Buffer.from('ffd8ffe000104a464946', 'hex');

/** Enough of a JPEG for the server to take it as a photo. */
export function jpeg(content: Uint8Array = randomBytes(2_000)): Buffer {
  return Buffer.concat([JPEG_START, content]);
}
