import { sql } from 'kysely';
import type { Connection, Tables } from './connection';

// For the embedded database, where whoever has the key could read what was overwritten.
// PostgreSQL reclaims old row versions by its own vacuum.

/**
 * `secure_delete` zeroes a row that is overwritten, but not the copies that it left behind when its page
 * was split. Emptying the table frees, and so zeroes, every page. Call it inside a transaction.
 */
export async function rewriteTables(
  { db, engine }: Connection,
  names: readonly (keyof Tables)[],
): Promise<void> {
  if (engine !== 'sqlite') return;
  for (const name of names) {
    await sql`create temp table kept_rows as select * from ${sql.table(name)}`.execute(db);
    await sql`delete from ${sql.table(name)}`.execute(db);
    await sql`insert into ${sql.table(name)} select * from kept_rows`.execute(db);
    await sql`drop table kept_rows`.execute(db);
  }
}

/** Drops the old pages in the write-ahead log. It gives way to a reader, such as a backup, and waits for none. */
export async function emptyWriteLog({ db, engine }: Connection): Promise<void> {
  if (engine !== 'sqlite') return;
  const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(passive)`.execute(
    db,
  );
  if (rows[0]?.log === rows[0]?.checkpointed) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
