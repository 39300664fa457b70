import type { Scope } from '../../db/connection';
import { findRecords, type ReadableTable, type SyncedTable } from '../../repositories/cargo/record-table';

type Link = string | null | undefined;

/** The distinct ids that some items link to. */
export function idsIn<Item>(items: readonly Item[], linkOf: (item: Item) => Link): string[] {
  return [...new Set(items.flatMap((item) => linkOf(item) ?? []))];
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function linked<Item>(items: ReadonlyMap<string, Item>, id: Link): Item | null {
  return items.get(id ?? '') ?? null;
}

/** Items with no key are left out. Groups, and the items in each, keep their order. */
export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => Link): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export async function recordsById<Name extends SyncedTable, Item extends { id: string }>(
  scope: Scope,
  table: ReadableTable<Name, Item>,
  ids: Iterable<string>,
): Promise<Map<string, Item>> {
  return byId(await findRecords(scope, table, 'id', ids));
}
