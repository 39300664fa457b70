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
