import type { Scope } from '../../db/connection';
import {
  findRecords,
  saveRecords,
  type Changed,
  type ColumnOf,
  type RecordTable,
  type SyncedTable,
} from './record-table';

/** The records of one kind that a transaction has read or changed, saved together at its end. */
export class RecordSet<Name extends SyncedTable, Item extends { id: string }> {
  readonly #stored = new Map<string, Item>();
  readonly #changed = new Map<string, Changed<Item>>();

  constructor(
    private readonly scope: Scope,
    private readonly table: RecordTable<Name, Item>,
  ) {}

  async load(column: ColumnOf<Name>, values: Iterable<string | null>): Promise<void> {
    const wanted = new Set<string>();
    for (const value of values)
      if (value !== null && !(column === 'id' && this.get(value))) wanted.add(value);
    this.include(await findRecords(this.scope, this.table, column, wanted));
  }

  /** Takes in records that another query read. */
  include(items: readonly Item[]): void {
    for (const item of items) this.#stored.set(item.id, item);
  }

  get(id: string | null): Item | undefined {
    return id === null ? undefined : (this.#changed.get(id)?.item ?? this.#stored.get(id));
  }

  /** `seq` is the audit event of the change. */
  put(item: Item, seq: number): void {
    this.#changed.set(item.id, { item, seq });
  }

  isNew(id: string): boolean {
    return !this.#stored.has(id);
  }

  /** Everything read, as the transaction found it. */
  before(): Item[] {
    return [...this.#stored.values()];
  }

  changed(): Item[] {
    return Array.from(this.#changed.values(), ({ item }) => item);
  }

  /** Everything read or changed, as it now is. */
  now(): Item[] {
    return this.before()
      .filter(({ id }) => !this.#changed.has(id))
      .concat(this.changed());
  }

  save(): Promise<void> {
    return saveRecords(this.scope, this.table, [...this.#changed.values()]);
  }
}
