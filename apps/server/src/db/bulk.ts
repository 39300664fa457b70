import { sql, type Insertable, type RawBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Connection, Tables } from './connection';

// Statements whose text does not grow with the number of rows: nothing to compile per row,
// and no limit on bound values. SQLite repeats one prepared statement; PostgreSQL reads one JSON value.

type Column<T extends keyof Tables> = keyof Tables[T] & string;
type Row = Record<string, unknown>;

/** Bound as a statement's only value, it has the SQLite driver run the statement once for each list of values. */
export class RowBatch {
  constructor(readonly rows: readonly unknown[][]) {}
}

interface OnConflict<T extends keyof Tables> {
  /** The columns of the primary key or of a unique index. */
  key: readonly Column<T>[];
  /** Columns to overwrite in the row already there; leave out to keep that row as it is. */
  update?: readonly Column<T>[];
}

const GROUP_ROWS = 50;

const placeholders = (columns: readonly string[]): string => `(${columns.map(() => '?').join(', ')})`;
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

async function runWith(db: Connection['db'], statement: string, values: RowBatch | string): Promise<void> {
  await db.executeQuery({ ...sql.raw(statement).compile(db), parameters: [values] });
}

function runForRows(
  { db, engine }: Connection,
  statement: string,
  rows: readonly Row[],
  columns: readonly string[],
): Promise<void> {
  const values =
    engine === 'sqlite'
      ? new RowBatch(rows.map((row) => columns.map((column) => row[column] ?? null)))
      : asRecordSet(rows, columns);
  return runWith(db, statement, values);
}

/** A query that gives whole groups of rows. A value that they all share is bound once for each group. */
function asGroups(rows: readonly Row[], columns: readonly string[]): { source: string; values: RowBatch } {
  const [first = {}] = rows;
  // A list of values needs at least one column.
  const varying = columns.filter(
    (column) => column === columns.at(-1) || rows.some((row) => row[column] !== first[column]),
  );
  const shared = columns.filter((column) => !varying.includes(column)).map((column) => first[column] ?? null);
  const groups: unknown[][] = [];
  for (let start = 0; start < rows.length; start += GROUP_ROWS) {
    const group: unknown[] = [...shared];
    for (const row of rows.slice(start, start + GROUP_ROWS)) {
      for (const column of varying) group.push(row[column] ?? null);
    }
    groups.push(group);
  }
  const fields = columns.map((column) =>
    varying.includes(column) ? `column${varying.indexOf(column) + 1}` : '?',
  );
  const list = Array<string>(GROUP_ROWS).fill(placeholders(varying)).join(', ');
  // Without a `where`, SQLite reads `on conflict` as part of a join.
  return {
    source: `select ${fields.join(', ')} from (values ${list}) where true`,
    values: new RowBatch(groups),
  };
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
  const insert = (source: string): string =>
    `insert into "${table}" (${quoted(columns)}) ${source}${conflictClause(conflict)}`;
  const grouped = on.engine === 'sqlite' ? rows.length - (rows.length % GROUP_ROWS) : 0;
  if (grouped > 0) {
    const { source, values } = asGroups(rows.slice(0, grouped), columns);
    await runWith(on.db, insert(source), values);
  }
  const source =
    on.engine === 'sqlite'
      ? `values ${placeholders(columns)}`
      : `select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`;
  await runForRows(on, insert(source), rows.slice(grouped), columns);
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
