import { randomBytes } from 'node:crypto';
import { KEY_BYTES } from '../keys/cipher';
import { wrapInstallationKey, writeMasterKeys } from '../keys/master-key';
import type { StorageSettings } from './settings';
import { openStorage } from './storage';

/**
 * Replaces the master key, yielding what each step did. Each step is one atomic write, and after any of
 * them the key file opens the data, so an interrupted rotation is simply run again.
 */
export async function* rotateMasterKey(settings: StorageSettings): AsyncGenerator<string> {
  const { keyFile } = settings;
  const storage = await openStorage(settings, { mayCreate: false });
  try {
    const newKey = randomBytes(KEY_BYTES);
    // Another data folder may share this key file, and would be lost for good with the old key.
    const retiredFile = `${keyFile}.retired-${Date.now()}`;
    await writeMasterKeys(retiredFile, [storage.masterKey]);
    yield `Kept the old key as ${retiredFile}. Destroy it once no other data folder or copy needs it.`;

    await writeMasterKeys(keyFile, [newKey, storage.masterKey]);
    yield `Added a new key to ${keyFile}.`;

    await storage.replaceWrappedKey(wrapInstallationKey(newKey, storage.installationKey));
    yield 'Wrapped the installation key with the new key.';

    await writeMasterKeys(keyFile, [newKey]);
    yield `Done: only the key in ${keyFile} opens this data. Copy it to any other node before that restarts.`;
  } finally {
    await storage.connection.db.destroy();
  }
}
