import { bytesToHex } from '@noble/hashes/utils.js';
import type { Randomness } from '../ports';

/**
 * Version 8 UUIDs (RFC 9562): 90 bits that are random for each launch, then a counter. Wholly random ids
 * would be most of a compressed batch, and would put every insert on a different page of each index.
 */
export function createIdSource(random: Randomness): () => string {
  const hex = bytesToHex(random.bytes(12));
  const variant = '89ab'.charAt(parseInt(hex.charAt(16), 16) % 4);
  const stem = `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20)}`;
  let count = 0;
  return () => stem + (count++).toString(16).padStart(8, '0');
}
