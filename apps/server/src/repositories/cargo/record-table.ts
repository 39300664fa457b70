import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { byId } from '../../collections';
import { insertRows, isOneOf } from '../../db/bulk';
import type { Scope, Tables } from '../../db/connection';

/** The tables that handhelds pull from, all keyed and ordered alike. */
export type SyncedTable = {
  [Name in keyof Tables]: Tables[Name] extends { org_id: string; id: string; changed_seq: number }
    ? Name
    : never;
}[keyof Tables];

export type ColumnOf<Name extends SyncedTable> = keyof Tables[Name] & string;

export interface ReadableTable<Name extends SyncedTable, Item> {
  name: Name;
  fromRow(scope: Scope, row: Tables[Name]): Item;
}

/** How one kind of record is kept. The statements themselves are the same for every kind. */
export interface RecordTable<Name extends SyncedTable, Item> extends ReadableTable<Name, Item> {
  toRow(scope: Scope, item: Item, changedSeq: number): Tables[Name];
}

type AnyColumns = Record<string, Record<string, unknown>>;

/** The organisation's rows of a table that is only known by name. */
export function selectRows<Name extends SyncedTable>(
  scope: Scope,
  name: Name,
): SelectQueryBuilder<AnyColumns, string, Tables[Name]> {
  const rows = scope.db.selectFrom(sql.table(name).as('record')).selectAll();
  return (rows as unknown as SelectQueryBuilder<AnyColumns, string, Tables[Name]>).where(
    'org_id',
    '=',
    scope.orgId,
  );
}

/** The records whose `column` holds one of `values`. The column should lead an index. */
export async function findRecords<Name extends SyncedTable, Item>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  column: ColumnOf<Name>,
  values: Iterable<string>,
): Promise<Item[]> {
  const wanted = [...values];
  if (wanted.length === 0) return [];
  const rows = await selectRows(scope, table.name)
    .where(isOneOf(scope, column, wanted))
    .execute();
  return rows.map((row) => table.fromRow(scope, row as Tables[Name]));
}

export async function recordsById<Name extends SyncedTable, Item extends { id: string }>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  ids: Iterable<string>,
): Promise<Map<string, Item>> {
  return byId(await findRecords(scope, table, 'id', ids));
}

export interface Changed<Item> {
  item: Item;
  seq: number;
}

/** Stores new records and overwrites changed ones. */
export async function saveRecords<Name extends SyncedTable, Item>(
  scope: Scope,
  table: RecordTable<Name, Item>,
  changes: readonly Changed<Item>[],
): Promise<void> {
  const rows = changes.map(({ item, seq }) => table.toRow(scope, item, seq));
  if (!rows[0]) return;
  const key = ['org_id', 'id'] as ColumnOf<Name>[];
  const update = (Object.keys(rows[0]) as ColumnOf<Name>[]).filter((column) => !key.includes(column));
  await insertRows(scope, table.name, rows as Insertable<Tables[Name]>[], { key, update });
}
