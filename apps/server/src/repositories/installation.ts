import { sql } from 'kysely';
import type { Installation } from '../context';
import type { Connection } from '../db/connection';

/** Stores `fresh` unless the database already has its one row, and gives whichever stands. */
export async function ensureInstallation(
  { db }: Connection,
  fresh: Installation,
  wrappedKey: Buffer | null,
): Promise<Installation> {
  await db
    .insertInto('installation')
    .values({ only_row: 1, ...fresh, wrapped_key: wrappedKey, authority: null })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom('installation').select(['id', 'epoch', 'region']).executeTakeFirstOrThrow();
}

/** PostgreSQL only. Read before migrating, so that a wrong master key changes nothing. */
export async function findWrappedKey({ db }: Connection): Promise<Buffer | null> {
  const { rows } = await sql<{
    found: boolean;
  }>`select to_regclass('installation') is not null as found`.execute(db);
  if (!rows[0]?.found) return null;
  const row = await db.selectFrom('installation').select('wrapped_key').executeTakeFirst();
  return row?.wrapped_key ?? null;
}

export async function replaceWrappedKey({ db }: Connection, wrappedKey: Buffer): Promise<void> {
  await db.updateTable('installation').set({ wrapped_key: wrappedKey }).execute();
}

export async function findSealedAuthority({ db }: Connection): Promise<Buffer | null> {
  return (await db.selectFrom('installation').select('authority').executeTakeFirstOrThrow()).authority;
}

/** The first authority stored wins, so that nodes starting together share one. */
export async function ensureSealedAuthority(on: Connection, sealed: Buffer): Promise<Buffer> {
  await on.db.updateTable('installation').set({ authority: sealed }).where('authority', 'is', null).execute();
  return (await findSealedAuthority(on)) ?? sealed;
}

/** After a restore: earlier cursors go stale, and the key is wrapped for this machine. */
export async function beginEpoch(
  { db }: Connection,
  epoch: string,
  wrappedKey: Buffer | null,
): Promise<void> {
  await db.updateTable('installation').set({ epoch, wrapped_key: wrappedKey }).execute();
}

export async function readEpoch({ db }: Connection): Promise<string> {
  return (await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow()).epoch;
}
