import { sql, type Insertable } from 'kysely';
import { insertRows } from './bulk';
import type { Connection, Tables } from './connection';

export type AnyRow = Record<string, unknown>;

const ROWS_PER_PAGE = 1_000;

/** Asked of the database, so that a table added later can never be left out of a backup. */
export async function listTables({ db, engine }: Connection): Promise<string[]> {
  const query =
    engine === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
      : sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const names = (await query.execute(db)).rows.map(({ name }) => name);
  return names.filter((name) => !/^(sqlite|kysely)_/.test(name)).sort();
}

/** Lets this transaction wait on a slow disk without being taken for abandoned. */
export async function allowLongPauses({ db, engine }: Connection): Promise<void> {
  if (engine === 'postgres') await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
}

async function* fetchPages({ db }: Connection, table: string): AsyncGenerator<AnyRow[]> {
  await sql`declare whole_table no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_PER_PAGE)} from whole_table`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close whole_table`.execute(db);
}

async function* gatherPages({ db }: Connection, table: string): AsyncGenerator<AnyRow[]> {
  const page: AnyRow[] = [];
  for await (const row of db.selectFrom(sql.table(table).as('whole')).selectAll().stream()) {
    if (page.push(row) === ROWS_PER_PAGE) yield page.splice(0);
  }
  if (page.length > 0) yield page;
}

/** Every row, a page at a time. Call it inside a transaction. */
export function readWholeTable(on: Connection, table: string): AsyncGenerator<AnyRow[]> {
  return on.engine === 'postgres' ? fetchPages(on, table) : gatherPages(on, table);
}

/** Inserts rows that `readWholeTable` gave, on either engine. */
export function insertPage(on: Connection, table: string, rows: AnyRow[]): Promise<void> {
  const names = [table, ...Object.keys(rows[0] ?? {})];
  if (!names.every((name) => /^\w+$/.test(name))) throw new Error('Tables and columns have plain names');
  return insertRows(on, table as keyof Tables, rows as Insertable<Tables[keyof Tables]>[]);
}
