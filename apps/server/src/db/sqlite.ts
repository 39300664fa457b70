import Sqlite from 'better-sqlite3-multiple-ciphers';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { RowBatch } from './bulk';
import type { Connection, Tables } from './connection';
import { quietCheckpoints } from './quiet-checkpoints';

const CACHED_STATEMENTS = 500;
const PAGE_CACHE_KB = 48_000;
const PAGE_BYTES = 8_192;
const CHECKPOINT_PAGES = 8_000;
const BUSY_TIMEOUT_MS = 10_000;

/** Takes the write lock at once: a reader that later writes would fail against a command run beside the server. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** SQLite can roll a schema change back, so a start-up killed mid-migration leaves nothing half made. */
class TransactionalSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

type OnChanges = (rows: number) => void;

function prepare(file: Sqlite.Database, sql: string, onChanges?: OnChanges): SqliteStatement {
  const statement = file.prepare(sql);
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(parameters),
    // An open iterator keeps its statement busy, so it cannot share the cached one.
    iterate: (parameters) => file.prepare(sql).iterate(parameters),
    run(parameters) {
      const [batch] = parameters;
      const rows = batch instanceof RowBatch ? batch.rows : [parameters];
      let changes = 0;
      for (const row of rows) changes += statement.run(...row).changes;
      onChanges?.(changes);
      return { changes, lastInsertRowid: 0 };
    },
  };
}

function connect(file: Sqlite.Database, onChanges?: OnChanges): Connection {
  // Otherwise `replace into` would slip past the trigger that guards the audit trail.
  file.pragma('recursive_triggers=ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: CACHED_STATEMENTS,
    memoMethod: (sql) => prepare(file, sql, onChanges),
  });
  const database: SqliteDatabase = {
    close: () => file.close(),
    prepare: (sql) => statements.memo(sql),
    get inTransaction() {
      return file.inTransaction;
    },
  };
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  dialect.createAdapter = () => new TransactionalSchemaAdapter();
  return { engine: 'sqlite', db: new Kysely<Tables>({ dialect }) };
}

export function unlock(file: Sqlite.Database, key: Buffer): void {
  // It runs on the processor's AES instructions: a large commit takes half as long as under the default.
  file.pragma("cipher='aegis'");
  file.pragma("algorithm='aegis-256'");
  file.pragma(`key="x'${key.toString('hex')}'"`);
}

export function openEncryptedSqlite(path: string, key: Buffer): Connection {
  const file = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  unlock(file, key);
  file.pragma(`page_size=${PAGE_BYTES}`);
  file.pragma('journal_mode=WAL');
  // Anything less can acknowledge a scan that a power cut then takes back.
  file.pragma('synchronous=FULL');
  // At the default, every large batch would also wait for its pages to be copied out of the log.
  file.pragma(`wal_autocheckpoint=${CHECKPOINT_PAGES}`);
  // Temporary files are not encrypted, so sorting must never spill to one.
  file.pragma('temp_store=MEMORY');
  // Zeroes what is deleted, so that an erased name does not stay in a free page.
  file.pragma('secure_delete=ON');
  file.pragma(`cache_size=-${PAGE_CACHE_KB}`);
  return connect(file, quietCheckpoints(file));
}

/** `image` is an earlier database's `snapshot()`: copying one is far quicker than migrating. */
export function openMemorySqlite(image?: Buffer): Connection & { snapshot(): Buffer } {
  const file = new Sqlite(image ?? ':memory:');
  file.pragma('temp_store=MEMORY');
  return { ...connect(file), snapshot: () => file.serialize() };
}
