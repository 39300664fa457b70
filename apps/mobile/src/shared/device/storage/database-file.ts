import type { SqlStatement } from '@port-tally/sync';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { DatabaseFile } from './keyed-database';

const NAME = 'tally.db';

/** Each call crosses to native code, so a statement repeated for a whole manifest is prepared once. */
async function runAll(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  const prepared = new Map<string, SQLiteStatement>();
  try {
    for (const { sql, params = [] } of statements) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.set(sql, statement);
      await statement.executeAsync(params);
    }
  } finally {
    await Promise.allSettled([...prepared.values()].map((statement) => statement.finalizeAsync()));
  }
}

// Not expo-sqlite's own helpers: one opens a second connection that has no key, and the other
// rolls back after a BEGIN that failed.
async function commit(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    await runAll(database, statements);
    await database.execAsync('COMMIT');
  } catch (failure) {
    // On a full disk SQLite has rolled back already, and says so with an error of no interest.
    await Promise.allSettled([database.execAsync('ROLLBACK')]);
    throw failure;
  }
}

export const databaseFile: DatabaseFile = {
  cipherProbe: 'PRAGMA cipher_version',
  exists: async () => new File(`file://${defaultDatabaseDirectory}`, NAME).exists,
  async connect() {
    // Otherwise the library hands back its cached handle, dead or alive.
    const database = await openDatabaseAsync(NAME, { useNewConnection: true });
    let closing: Promise<void> | undefined;
    return {
      select: ({ sql, params = [] }) => database.getAllAsync(sql, params),
      commit: (statements) => commit(database, statements),
      close: () => (closing ??= database.closeAsync()),
    };
  },
};
