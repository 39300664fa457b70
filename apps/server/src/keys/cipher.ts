import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';

export const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const NONCES_PER_DRAW = 512;

/** A sealed value was changed, moved to another row, or sealed under another key. */
export class BrokenSealError extends Error {
  constructor(place: string) {
    super(`The sealed value of ${place} failed its check`);
  }
}

let nonces = Buffer.alloc(0);

// Asking the system for each nonce would cost more than the encryption does.
function nextNonce(): Buffer {
  if (nonces.length === 0) nonces = randomBytes(NONCE_BYTES * NONCES_PER_DRAW);
  const nonce = nonces.subarray(0, NONCE_BYTES);
  nonces = nonces.subarray(NONCE_BYTES);
  return nonce;
}

/** HKDF-SHA-256: no key serves two purposes. */
export function deriveKey(parent: Buffer, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', parent, '', `port-tally ${purpose}`, KEY_BYTES)));
}

/** AES-256-GCM, laid out as nonce, ciphertext, tag. It opens only for the same `place`. */
export function encrypt(key: KeyObject, place: string, plain: Uint8Array): Buffer {
  const nonce = nextNonce();
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(place));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(key: KeyObject, place: string, sealed: Uint8Array): Buffer {
  try {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return plain;
  } catch {
    throw new BrokenSealError(place);
  }
}

const DIGEST_CHARACTERS = 22;

/** HMAC-SHA-256 as base64url, cut to 132 bits to keep rows and indexes small. */
export function keyedDigest(key: KeyObject, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url').slice(0, DIGEST_CHARACTERS);
}
