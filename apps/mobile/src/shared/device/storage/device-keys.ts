import type { Randomness, SecretStore } from '@port-tally/sync';
import { StorageFault } from './storage-fault';

/** Two 256-bit keys in hex. They share one secret, so that neither can be lost without the other. */
export interface DeviceKeys {
  database: string;
  photos: string;
}

const SECRET = 'device-keys';

function keystoreFailed(cause: unknown): never {
  throw new StorageFault('keystoreFailed', cause);
}

async function findKeys(secrets: SecretStore): Promise<DeviceKeys | null> {
  const hex = await secrets.get(SECRET).catch(keystoreFailed);
  if (hex === null) return null;
  if (!/^[0-9a-f]{128}$/.test(hex)) throw new StorageFault('keyWrong');
  return { database: hex.slice(0, 64), photos: hex.slice(64) };
}

export async function readKeys(secrets: SecretStore): Promise<DeviceKeys> {
  const keys = await findKeys(secrets);
  if (!keys) throw new StorageFault('keyMissing');
  return keys;
}

/** Only for a device with no database yet. */
export async function ensureKeys(secrets: SecretStore, random: Randomness): Promise<void> {
  if (await findKeys(secrets)) return;
  const hex = Array.from(random.bytes(64), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secrets.set(SECRET, hex).catch(keystoreFailed);
}
