import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { HandheldPorts, SqlConnection, SqlStatement } from '@port-tally/sync';
import Database from 'better-sqlite3-multiple-ciphers';
import writeFileAtomic from 'write-file-atomic';

/** What outlives a launch. Give the same one to the next handheld to restart a device. */
export type HandheldStorage = Pick<HandheldPorts, 'openDatabase' | 'secrets' | 'photos'>;

interface Files {
  get(name: string): Buffer | undefined;
  set(name: string, bytes: Buffer): unknown;
  delete(name: string): unknown;
  keys(): Iterable<string>;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A handheld's disk in a folder: SQLCipher's own file format with every commit fsynced, and sealed photos. */
export function storageIn(folder: string): HandheldStorage {
  // Stands for the system's keystore, which is outside the app's files.
  const keystore = filesIn(join(folder, 'keystore'));
  const key = keystore.get('database-key') ?? randomBytes(32);
  keystore.set('database-key', key);
  const photos = sealed(filesIn(join(folder, 'files', 'photos')), key);

  return storageOver(keystore, photos, async () => {
    const database = new Database(join(folder, 'files', 'tally.db'));
    database.exec(`PRAGMA cipher='sqlcipher'; PRAGMA legacy=4; PRAGMA key="x'${key.toString('hex')}'"`);
    database.exec('PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA temp_store=MEMORY');
    return connectionTo(database, () => database.close());
  });
}

/** The same SQL with no disk, for simulations. */
export function storageInMemory(): HandheldStorage & { discard(): void } {
  const database = new Database(':memory:');
  const storage = storageOver(new Map(), new Map(), async () => connectionTo(database, () => undefined));
  return { ...storage, discard: () => database.close() };
}

function storageOver(
  secrets: Files,
  photos: Files,
  openDatabase: HandheldStorage['openDatabase'],
): HandheldStorage {
  return {
    openDatabase,
    secrets: {
      get: async (name) => secrets.get(name)?.toString() ?? null,
      set: async (name, value) => void secrets.set(name, Buffer.from(value)),
      remove: async (name) => void secrets.delete(name),
    },
    photos: {
      put: async (id, bytes) => void photos.set(id, Buffer.from(bytes)),
      get: async (id) => photos.get(id) ?? null,
      remove: async (id) => void photos.delete(id),
      list: async () => [...photos.keys()],
    },
  };
}

/** Each call waits a turn of the event loop, as a call into native code does on a handheld. */
function connectionTo(database: Database.Database, close: () => unknown): SqlConnection {
  const statements = new Map<string, Database.Statement>();
  function prepare(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  const commit = database.transaction((all: SqlStatement[]) => {
    for (const { sql, params = [] } of all) prepare(sql).run(params);
  });
  return {
    select: <Row>({ sql, params = [] }: SqlStatement) =>
      nextTurn().then(() => prepare(sql).all(params) as Row[]),
    commit: (all) => nextTurn().then(() => commit(all)),
    close: async () => void close(),
  };
}

function filesIn(folder: string): Files {
  mkdirSync(folder, { recursive: true });
  return {
    get: (name) => (existsSync(join(folder, name)) ? readFileSync(join(folder, name)) : undefined),
    set: (name, bytes) => writeFileAtomic.sync(join(folder, name), bytes),
    delete: (name) => rmSync(join(folder, name), { force: true }),
    keys: () => readdirSync(folder),
  };
}

function sealed(files: Files, key: Buffer): Files {
  return {
    ...files,
    set(name, bytes) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      files.set(name, Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]));
    },
    get(name) {
      const bytes = files.get(name);
      if (!bytes) return undefined;
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    },
  };
}
