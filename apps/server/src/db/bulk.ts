import { sql, type Insertable, type RawBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Connection, Tables } from './connection';

// Statements whose text does not grow with the number of rows: nothing to compile per row,
// and no limit on bound values. SQLite repeats one prepared statement; PostgreSQL reads one JSON value.

type Column<T extends keyof Tables> = keyof Tables[T] & string;
type Row = Record<string, unknown>;

/** Bound as a statement's only value, it has the SQLite driver run the statement once for each row. */
export class RowBatch {
  constructor(readonly rows: readonly unknown[][]) {}
}

interface OnConflict<T extends keyof Tables> {
  /** The columns of the primary key or of a unique index. */
  key: readonly Column<T>[];
  /** Columns to overwrite in the row already there; leave out to keep that row as it is. */
  update?: readonly Column<T>[];
}

const quoted = (columns: readonly string[]): string => columns.map((column) => `"${column}"`).join(', ');

function conflictClause(conflict?: { key: readonly string[]; update?: readonly string[] }): string {
  if (!conflict) return '';
  const changes = conflict.update?.map((column) => `"${column}" = excluded."${column}"`).join(', ');
  return ` on conflict (${quoted(conflict.key)}) do ${changes ? `update set ${changes}` : 'nothing'}`;
}

function asRecordSet(rows: readonly Row[], columns: readonly string[]): string {
  const records = rows.map((row) => {
    const record: Row = {};
    for (const column of columns) {
      const value = row[column];
      record[column] = Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value;
    }
    return record;
  });
  return JSON.stringify(records);
}

async function runForRows(
  { db, engine }: Connection,
  statement: string,
  rows: readonly Row[],
  columns: readonly string[],
): Promise<void> {
  const values =
    engine === 'sqlite'
      ? new RowBatch(rows.map((row) => columns.map((column) => row[column] ?? null)))
      : asRecordSet(rows, columns);
  await db.executeQuery({ ...sql.raw(statement).compile(db), parameters: [values] });
}

/** Inserts any number of rows. All have the first row's columns, and no two share a conflict key. */
export async function insertRows<T extends keyof Tables>(
  on: Connection,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  conflict?: OnConflict<T>,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const source =
    on.engine === 'sqlite'
      ? `values (${columns.map(() => '?').join(', ')})`
      : `select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`;
  const statement = `insert into "${table}" (${quoted(columns)}) ${source}${conflictClause(conflict)}`;
  await runForRows(on, statement, rows, columns);
}

/** Finds each row by its `key` columns and sets its others. All rows have the first row's columns. */
export async function updateRows<T extends keyof Tables>(
  on: Connection,
  table: T,
  key: readonly Column<T>[],
  rows: readonly Updateable<Tables[T]>[],
): Promise<void> {
  if (!rows[0]) return;
  const changed = Object.keys(rows[0]).filter((column) => !key.some((part) => part === column));
  const value = (column: string): string => (on.engine === 'sqlite' ? '?' : `given."${column}"`);
  const set = changed.map((column) => `"${column}" = ${value(column)}`).join(', ');
  const from = on.engine === 'sqlite' ? '' : ` from json_populate_recordset(null::"${table}", $1) as given`;
  const where = key.map((column) => `"${table}"."${column}" = ${value(column)}`).join(' and ');
  await runForRows(on, `update "${table}" set ${set}${from} where ${where}`, rows, [...changed, ...key]);
}

/** `column in (values)`, for a list of any length including none. */
export function isOneOf(
  { engine }: Connection,
  column: string,
  values: Iterable<string> | Iterable<number>,
): RawBuilder<SqlBool> {
  const list = [...values];
  return engine === 'sqlite'
    ? sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(list)}))`
    : sql`${sql.ref(column)} = any(${list})`;
}
