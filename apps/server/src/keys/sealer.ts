import type { KeyObject } from 'node:crypto';
import { decrypt, deriveKey, encrypt, keyedDigest } from './cipher';

/** Seals values to their table and row, and hashes the ones that must be found again. */
export class Sealer {
  readonly #sealKey: KeyObject;
  readonly #lookupKey: KeyObject;

  constructor(key: Buffer) {
    this.#sealKey = deriveKey(key, 'seal');
    this.#lookupKey = deriveKey(key, 'lookup');
  }

  sealBytes(table: string, rowId: string, bytes: Uint8Array): Buffer {
    return encrypt(this.#sealKey, `${table}/${rowId}`, bytes);
  }

  openBytes(table: string, rowId: string, sealed: Uint8Array): Buffer {
    return decrypt(this.#sealKey, `${table}/${rowId}`, sealed);
  }

  /** All of a row's identifying and free text, as the one value of its `sealed` column. */
  seal(table: string, rowId: string, value: object): Buffer {
    return this.sealBytes(table, rowId, Buffer.from(JSON.stringify(value)));
  }

  /** The seal vouches for the shape, so what comes out is not validated again. */
  open<Value extends object>(table: string, rowId: string, sealed: Uint8Array): Value {
    return JSON.parse(this.openBytes(table, rowId, sealed).toString()) as Value;
  }

  /** Equal values of one `kind`, such as `vin` or `plate`, give the same 22 characters. Normalise first. */
  lookup(kind: string, value: string): string {
    return keyedDigest(this.#lookupKey, `${kind}/${value}`);
  }
}
