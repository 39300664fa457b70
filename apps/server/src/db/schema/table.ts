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

interface TableDefinition<Row> {
  /** A type ending in `?` allows null. */
  columns: { [Name in keyof Row]: null extends Row[Name] ? `${ColumnType}?` : ColumnType };
  key: (keyof Row & string)[];
  /** For many rows of hundreds of bytes under random keys. SQLite then appends them, and sorts only their keys. */
  wide?: true;
  indexes?: { on: (keyof Row & string)[]; unique?: boolean; where?: string }[];
}

/** Statements run as written, for what `table` cannot say. */
export function statements(byEngine: Record<Engine, string[]>): SchemaStep {
  return async ({ db, engine }) => {
    for (const statement of byEngine[engine]) await sql.raw(statement).execute(db);
  };
}

export function table<Row>(
  name: string,
  { columns, key, wide, indexes = [] }: TableDefinition<Row>,
): SchemaStep {
  return async ({ db, engine }) => {
    let builder = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key as never[]);
    for (const [column, type] of Object.entries<string>(columns)) {
      const sqlType = sql.raw(COLUMN_TYPES[type.replace('?', '') as ColumnType][engine]);
      builder = builder.addColumn(column, sqlType, (it) => (type.endsWith('?') ? it : it.notNull()));
    }
    // Rows then live in the primary key's own tree, which saves a tree on every insert.
    await (engine === 'sqlite' && !wide ? builder.modifyEnd(sql`without rowid`) : builder).execute();

    for (const [position, { on, unique, where }] of indexes.entries()) {
      let index = db.schema
        .createIndex(`${name}_index_${position + 1}`)
        .on(name)
        .columns<string>(on);
      if (unique) index = index.unique();
      await (where ? index.where(sql.raw<boolean>(where)) : index).execute();
    }
  };
}
