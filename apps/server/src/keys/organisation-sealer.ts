import type { KeyObject } from 'node:crypto';
import { deriveKey, keyedDigest } from './cipher';
import { Sealer } from './sealer';

/** Everything derived from one organisation's key. */
export class OrganisationSealer extends Sealer {
  readonly #auditKey: KeyObject;
  readonly #driverKey: KeyObject;
  readonly #pinSecret: KeyObject;

  constructor(key: Buffer) {
    super(key);
    this.#auditKey = deriveKey(key, 'audit chain');
    this.#driverKey = deriveKey(key, 'driver hashes');
    this.#pinSecret = deriveKey(key, 'supervisor pins');
  }

  /** As hex. Handhelds hash licence numbers with it; it opens nothing. */
  get driverHashKey(): string {
    return this.#driverKey.export().toString('hex');
  }

  /** Goes into PIN hashes: without it, a copied table gives up six digits within hours. */
  get pinSecret(): Buffer {
    return this.#pinSecret.export();
  }

  auditDigest(text: string): string {
    return keyedDigest(this.#auditKey, text);
  }
}
