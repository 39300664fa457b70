import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Connection } from '../db/connection';
import { deriveKey } from '../keys/cipher';
import { makeWrappedInstallationKey, unwrapInstallationKey } from '../keys/master-key';
import { findWrappedKey, replaceWrappedKey } from '../repositories/installation';
import { createPrivateFile, replacePrivateFile } from './private-file';
import type { StorageSettings } from './settings';
import { SetupError } from './setup-error';

/** A database that the master key is known to fit. Nothing in it has been changed yet. */
export interface Storage {
  connection: Connection;
  masterKey: Buffer;
  installationKey: Buffer;
  /** Set when the wrapped installation key belongs in the database, where every node finds it. */
  sharedWrappedKey: Buffer | null;
  replaceWrappedKey(wrapped: Buffer): Promise<void>;
}

interface Opening {
  mayCreate: boolean;
  /** For new data; a random one when left out. */
  installationKey?: Buffer;
}

const DATABASE_FILE = 'tally.db';
const WRAPPED_KEY_FILE = 'installation-key.sealed';
export const EMBEDDED_FILES = [DATABASE_FILE, WRAPPED_KEY_FILE];

function noInstallation(where: string): SetupError {
  return new SetupError(`There is no installation in ${where}. Check --data and DATABASE_URL.`);
}

async function openEmbedded(
  { dataDir, keyFile }: StorageSettings,
  { mayCreate, installationKey }: Opening,
): Promise<Storage> {
  const databaseFile = join(dataDir, DATABASE_FILE);
  const wrappedKeyFile = join(dataDir, WRAPPED_KEY_FILE);
  if (!existsSync(wrappedKeyFile)) {
    if (existsSync(databaseFile)) {
      throw new SetupError(`${wrappedKeyFile} is missing, and the database needs it. Nothing was changed.`);
    }
    if (!mayCreate) throw noInstallation(dataDir);
    await createPrivateFile(wrappedKeyFile, await makeWrappedInstallationKey(keyFile, installationKey));
  }
  const keys = await unwrapInstallationKey(keyFile, await readFile(wrappedKeyFile));
  const { openEncryptedSqlite } = await import('../db/sqlite');
  try {
    return {
      ...keys,
      connection: openEncryptedSqlite(databaseFile, deriveKey(keys.installationKey, 'database').export()),
      sharedWrappedKey: null,
      replaceWrappedKey: (wrapped) => replacePrivateFile(wrappedKeyFile, wrapped),
    };
  } catch (error) {
    throw SetupError.because(`${databaseFile} could not be opened`, error);
  }
}

async function openShared(
  databaseUrl: string,
  keyFile: string,
  { mayCreate, installationKey }: Opening,
): Promise<Storage> {
  const { openPostgres } = await import('../db/postgres');
  const connection = openPostgres(databaseUrl);
  try {
    const stored = await findWrappedKey(connection).catch((error: unknown) => {
      throw SetupError.because('The database at DATABASE_URL could not be reached', error);
    });
    if (!stored && !mayCreate) throw noInstallation('the database at DATABASE_URL');
    const wrappedKey = stored ?? (await makeWrappedInstallationKey(keyFile, installationKey));
    return {
      ...(await unwrapInstallationKey(keyFile, wrappedKey)),
      connection,
      sharedWrappedKey: wrappedKey,
      replaceWrappedKey: (wrapped) => replaceWrappedKey(connection, wrapped),
    };
  } catch (error) {
    await connection.db.destroy();
    throw error;
  }
}

export function openStorage(settings: StorageSettings, opening: Opening): Promise<Storage> {
  return settings.databaseUrl
    ? openShared(settings.databaseUrl, settings.keyFile, opening)
    : openEmbedded(settings, opening);
}
