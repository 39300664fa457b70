// The browser's database. It runs in a worker, the only place where files can be written and
// flushed synchronously. scripts/prepare-web.mjs bundles it, since Metro cannot.
import loadSqlite, { type Database, type PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlStatement } from '@port-tally/sync';
import { expose, proxy } from 'comlink';

const PATH = '/tally.db';
const VFS = 'port-tally';

interface CipherApi {
  sqlite3mc_vfs_create(name: string, makeDefault: number): number;
}

interface WorkerConnection {
  select(statement: SqlStatement): unknown[];
  commit(statements: SqlStatement[]): void;
  close(): void;
}

function runAll(database: Database, statements: SqlStatement[]): void {
  const prepared = new Map<string, PreparedStatement>();
  try {
    for (const { sql, params } of statements) {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      if (params?.length) statement.bind(params);
      statement.stepReset();
    }
  } finally {
    for (const statement of prepared.values()) statement.finalize();
  }
}

// The library would warn on every start that a file system we do not use is missing.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: () => undefined } });

const loading = loadSqlite();

const databaseWorker = {
  /** Takes hold of the files. Fails while a worker that is shutting down still has them. */
  async mount(): Promise<void> {
    const sqlite = await loading;
    await sqlite.installOpfsSAHPoolVfs({ name: VFS });
    (sqlite.capi as unknown as CipherApi).sqlite3mc_vfs_create(VFS, 1);
  },

  async exists(): Promise<boolean> {
    const pool = await (await loading).installOpfsSAHPoolVfs({ name: VFS });
    return pool.getFileNames().includes(PATH);
  },

  async connect(): Promise<ReturnType<typeof proxy<WorkerConnection>>> {
    const { oo1 } = await loading;
    const database = new oo1.DB(`file:${PATH}?vfs=multipleciphers-${VFS}`);
    // WebAssembly has no AES instructions. With no shared memory here, a write-ahead log needs the lock.
    database.exec("PRAGMA cipher = 'chacha20'; PRAGMA locking_mode = EXCLUSIVE");
    return proxy<WorkerConnection>({
      select: ({ sql, params }) => database.selectObjects(sql, params?.length ? params : undefined),
      commit: (statements) => database.transaction(() => runAll(database, statements)),
      close: () => database.close(),
    });
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
