import type { SyncReply } from '@port-tally/domain';
import { toInstant } from '../runtime/timekeeper';
import type { Sql } from './database';
import type { DeviceStore } from './device-store';
import { patched, type AnyRecord, type RecordKind } from './records';

export type Pulled = NonNullable<SyncReply['pulled']>;

/** A scan that comes during a large pull waits for one slice at most. */
const SLICE = 250;

export function* slicesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += SLICE) yield items.slice(start, start + SLICE);
}

/** The server's copies, with this device's unacknowledged changes laid back over them. */
function underLocalChanges<Each extends AnyRecord>(store: DeviceStore, records: Each[]): Each[] {
  const byId = new Map(records.map((record) => [record.id, record]));
  for (const { state, patches = [] } of store.outbox.patching) {
    for (const patch of state === 'queued' ? patches : []) {
      const record = byId.get(patch.id);
      if (record) byId.set(patch.id, patched(record, patch) as Each);
    }
  }
  return [...byId.values()];
}

/** Stores one page of changes. The cursor goes last, so a page cut short is simply fetched again. */
export async function applyPulled(
  store: DeviceStore,
  voyageId: string,
  pulled: Pulled,
  now: number,
): Promise<void> {
  const { epoch, pulls } = store.notes;
  if (pulled.restarted || (pulls[voyageId]?.sweep && !pulls[voyageId].cursor))
    await doubtShelf(store, voyageId);
  for (const [kind, all] of Object.entries(pulled.changes) as [RecordKind, AnyRecord[]][]) {
    for (const slice of slicesOf(all)) {
      await store.database.forSync((sql) =>
        store.commit(sql, {
          filings: [{ voyageId, kind, epoch, records: underLocalChanges(store, slice) }],
        }),
      );
    }
  }

  await store.database.forSync(async (sql) => {
    const before = store.notes.pulls[voyageId];
    const sweep = pulled.restarted || before?.sweep;
    if (sweep && !pulled.more) await dropDoubted(store, sql, voyageId);
    const { cursor } = pulled;
    const mark = pulled.more ? { ...before, cursor, sweep } : { cursor, asOf: toInstant(now) };
    await store.commit(sql, { notes: { pulls: { ...store.notes.pulls, [voyageId]: mark } } });
  });
}

/** Takes the server's mark off its records. Those that it sends again get it back. */
function doubtShelf({ database, scope }: DeviceStore, voyageId: string): Promise<void> {
  const sql = `UPDATE records SET epoch = '' WHERE scope = ? AND shelf = ? AND epoch IS NOT NULL`;
  return database.forSync(({ commit }) => commit([{ sql, params: [scope, voyageId] }]));
}

/** Drops what a restore lost, and other voyages' work that was finished meanwhile. What was made here stays. */
async function dropDoubted(store: DeviceStore, sql: Sql, voyageId: string): Promise<void> {
  await sql.commit([
    {
      sql: `DELETE FROM records WHERE scope = ? AND shelf = ? AND epoch = '' AND id NOT IN (
              SELECT entry ->> 'recordId' FROM writes WHERE entry ->> 'creates' AND entry ->> 'voyageId' = ?)`,
      params: [store.scope, voyageId, voyageId],
    },
  ]);
  await store.reload(sql);
}
