import type { SqlConnection } from '../ports';

/** One list of statements for each version. Add to the end; never edit a released one. */
const MIGRATIONS = [
  [
    // A shelf is one voyage's records, or the directory of voyages and shifts.
    `CREATE TABLE records (
       scope TEXT NOT NULL, shelf TEXT NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
       epoch TEXT, json TEXT NOT NULL, UNIQUE (scope, shelf, id, kind))`,
    // Updated only by an erasure. A write is unsent, or held, for as long as it has a row in `pending`.
    `CREATE TABLE writes (seq INTEGER PRIMARY KEY, scope TEXT NOT NULL, entry TEXT NOT NULL, body TEXT NOT NULL)`,
    `CREATE TABLE pending (
       seq INTEGER PRIMARY KEY, state TEXT NOT NULL DEFAULT 'queued', code TEXT,
       resent INTEGER NOT NULL DEFAULT 0)`,
    // When the server acknowledged each batch, so that it can be pruned a week later.
    `CREATE TABLE receipts (scope TEXT NOT NULL, at INTEGER NOT NULL, seqs TEXT NOT NULL)`,
    `CREATE TABLE notes (scope TEXT NOT NULL, name TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (scope, name))`,
  ],
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.select<{ user_version: number }>({ sql: 'PRAGMA user_version' });
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('A newer version of the app wrote this database.');
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await connection.commit(steps.map((sql) => ({ sql })));
}
