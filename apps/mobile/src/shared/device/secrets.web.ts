import type { SecretStore } from '@port-tally/sync';
import { del, get, set, update } from 'idb-keyval';
import { durableStore } from './storage/browser-store';

interface WrappedSecret {
  iv: Uint8Array<ArrayBuffer>;
  sealed: ArrayBuffer;
}

const WRAPPING_KEY = 'wrapping-key';
const keyStore = durableStore('port-tally-key');
const secretStore = durableStore('port-tally-secrets');

/** Scripts can use this key but not read it. The browser still keeps it in its profile folder. */
async function wrappingKey(): Promise<CryptoKey> {
  const stored = await get<CryptoKey>(WRAPPING_KEY, keyStore);
  if (stored) return stored;
  let key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
  // One transaction, so that two first calls, even from two tabs, end with the same key.
  await update<CryptoKey>(WRAPPING_KEY, (rival) => (key = rival ?? key), keyStore);
  return key;
}

function boundTo(name: string, iv: Uint8Array<ArrayBuffer>): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData: new TextEncoder().encode(name) };
}

export const secrets: SecretStore = {
  async get(name) {
    const [wrapped, key] = await Promise.all([
      inTurn(name, () => get<WrappedSecret>(name, secretStore)),
      wrappingKey(),
    ]);
    if (!wrapped) return null;
    const plain = await crypto.subtle.decrypt(boundTo(name, wrapped.iv), key, wrapped.sealed);
    return new TextDecoder().decode(plain);
  },
  set: (name, value) =>
    inTurn(name, async () => {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const plain = new TextEncoder().encode(value);
      const sealed = await crypto.subtle.encrypt(boundTo(name, iv), await wrappingKey(), plain);
      await set(name, { iv, sealed } satisfies WrappedSecret, secretStore);
    }),
  remove: (name) => inTurn(name, () => del(name, secretStore)),
};

/** Keeps calls on one name in order, so that a slow `set` cannot undo the `remove` that follows it. */
async function inTurn<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(`port-tally-secret:${name}`, work);
}
