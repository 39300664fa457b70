import type { Randomness, SecretStore, SqlConnection } from '@port-tally/sync';
import { ensureKeys, readKeys } from './device-keys';
import { StorageFault } from './storage-fault';

/** The database file as each platform's SQLite build reaches it. Nothing here can delete it. */
export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** A new connection that has not read the file yet. */
  connect(): Promise<SqlConnection>;
  /** Returns a row only in a build that encrypts. Any other ignores the key and writes in the clear. */
  cipherProbe: string;
}

interface Parts {
  file: DatabaseFile;
  secrets: SecretStore;
  random: Randomness;
}

const SETTINGS = [
  'PRAGMA journal_mode = WAL',
  // A scan that beeped survives the battery being pulled.
  'PRAGMA synchronous = FULL',
  // Temporary files are not encrypted.
  'PRAGMA temp_store = MEMORY',
];

async function unlock(connection: SqlConnection, key: string, cipherProbe: string): Promise<void> {
  await connection.select({ sql: `PRAGMA key = "x'${key}'"` });
  const cipher = await connection.select({ sql: cipherProbe });
  if (cipher.length === 0) throw new StorageFault('cipherMissing');
  await connection.select({ sql: 'SELECT count(*) FROM sqlite_master' }).catch((cause: unknown) => {
    throw String(cause).includes('not a database') ? new StorageFault('keyWrong', cause) : cause;
  });
  for (const sql of SETTINGS) await connection.select({ sql });
}

async function openKeyed({ file, secrets, random }: Parts): Promise<SqlConnection> {
  // A keystore that lost its entry answers as on a first launch. Only the file tells them apart.
  if (!(await file.exists())) await ensureKeys(secrets, random);
  const keys = await readKeys(secrets);
  const connection = await file.connect();
  try {
    await unlock(connection, keys.database, file.cipherProbe);
    return connection;
  } catch (fault) {
    await Promise.allSettled([connection.close()]);
    throw fault;
  }
}

/** Makes `openDatabase`. Each call retires the connection before it, so there is never a second. */
export function databaseOpener(parts: Parts): () => Promise<SqlConnection> {
  let latest: Promise<SqlConnection> | undefined;
  return () => {
    // A dead handle may refuse even to close.
    const retired = Promise.allSettled([latest?.then((connection) => connection.close())]);
    latest = retired.then(() => openKeyed(parts));
    return latest;
  };
}
