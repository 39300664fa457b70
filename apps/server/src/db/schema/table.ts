import { sql } from 'kysely';
import type { Connection, Engine } from '../connection';

const COLUMN_TYPES = {
  // Byte order on both engines, so pages and cursors come out the same.
  text: { sqlite: 'text', postgres: 'text collate "C"' },
  /** Counts, kilograms, sequence numbers, and times as milliseconds since 1970. */
  integer: { sqlite: 'integer', postgres: 'bigint' },
  real: { sqlite: 'real', postgres: 'double precision' },
  flag: { sqlite: 'integer', postgres: 'smallint' },
  bytes: { sqlite: 'blob', postgres: 'bytea' },
} as const;

type ColumnType = keyof typeof COLUMN_TYPES;

export type SchemaStep = (on: Connection) => Promise<void>;

interface Index<Column> {
  on: Column[];
  unique?: boolean;
  where?: string;
}

interface TableDefinition<Row> {
  /** A type ending in `?` allows null. */
  columns: { [Name in keyof Row]: null extends Row[Name] ? `${ColumnType}?` : ColumnType };
  key: (keyof Row & string)[];
  /** For many rows of hundreds of bytes under random keys. SQLite then appends them, and sorts only their keys. */
  wide?: true;
  indexes?: Index<keyof Row & string>[];
}

/** Statements run as written, for what `table` cannot say. */
export function statements(byEngine: Record<Engine, string[]>): SchemaStep {
  return async ({ db, engine }) => {
    for (const statement of byEngine[engine]) await sql.raw(statement).execute(db);
  };
}

const TABLE_ROWS = 1_000_000;
const ROWS_PER_OTHER_VALUE = 5;
const ROWS_PER_VALUE: Record<string, number> = {
  org_id: 100_000,
  site_id: 20_000,
  voyage_id: 2_000,
  status: 200,
};

/**
 * Left to guess, SQLite believes that `org_id = ?` leaves ten rows, and reads a whole organisation in
 * preference to an index. Fixed figures give a new database the query plans of a full one.
 */
async function describeToSqlite(
  { db, engine }: Connection,
  name: string,
  indexName: string,
  { on, unique }: Index<string>,
): Promise<void> {
  if (engine !== 'sqlite') return;
  const rows = [TABLE_ROWS];
  for (const column of on) rows.push(Math.min(...rows, ROWS_PER_VALUE[column] ?? ROWS_PER_OTHER_VALUE));
  if (unique) rows[on.length] = 1;
  // The first makes the statistics table, and the second has it read.
  await sql`analyze sqlite_schema`.execute(db);
  await sql`insert into sqlite_stat1 values (${name}, ${indexName}, ${rows.join(' ')})`.execute(db);
  await sql`analyze sqlite_schema`.execute(db);
}

async function createIndex(connection: Connection, name: string, index: Index<string>): Promise<void> {
  const indexName = [name, 'by', ...index.on].join('_');
  let builder = connection.db.schema.createIndex(indexName).on(name).columns(index.on);
  if (index.unique) builder = builder.unique();
  await (index.where ? builder.where(sql.raw<boolean>(index.where)) : builder).execute();
  await describeToSqlite(connection, name, indexName, index);
}

export function table<Row>(
  name: string,
  { columns, key, wide, indexes = [] }: TableDefinition<Row>,
): SchemaStep {
  return async (connection) => {
    const { db, engine } = connection;
    let builder = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key as never[]);
    for (const [column, type] of Object.entries<string>(columns)) {
      const sqlType = sql.raw(COLUMN_TYPES[type.replace('?', '') as ColumnType][engine]);
      builder = builder.addColumn(column, sqlType, (it) => (type.endsWith('?') ? it : it.notNull()));
    }
    // Rows then live in the primary key's own tree, which saves a tree on every insert.
    await (engine === 'sqlite' && !wide ? builder.modifyEnd(sql`without rowid`) : builder).execute();
    await describeToSqlite(connection, name, wide ? `sqlite_autoindex_${name}_1` : name, {
      on: key,
      unique: true,
    });
    for (const index of indexes) await createIndex(connection, name, index);
  };
}
