import type { SyncReply } from '@port-tally/domain';
import { dequal } from 'dequal';
import { toInstant } from '../runtime/timekeeper';
import type { Sql } from './database';
import type { DeviceStore } from './device-store';
import type { Entry, Verdict } from './outbox-rows';
import { patched, type AnyRecord, type RecordKind } from './records';
import { applyVerdicts } from './verdicts';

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
  const { epoch } = store.notes;
  for (const [kind, all] of Object.entries(pulled.changes) as [RecordKind, AnyRecord[]][]) {
    for (const slice of slicesOf(all)) {
      await store.database.forSync(async (sql) => {
        await store.commit(sql, {
          filings: [{ voyageId, kind, epoch, records: underLocalChanges(store, slice) }],
        });
        await applyVerdicts(store, sql, acceptedByManager(store, slice), now);
      });
    }
  }

  await store.database.forSync(async (sql) => {
    const before = store.notes.pulls[voyageId];
    const sweep = pulled.restarted || before?.sweep;
    if (sweep && !pulled.more) await dropWhatWasLost(store, sql, voyageId);
    const { cursor } = pulled;
    const mark = pulled.more ? { ...before, cursor, sweep } : { cursor, asOf: toInstant(now) };
    await store.commit(sql, { notes: { pulls: { ...store.notes.pulls, [voyageId]: mark } } });
  });
}

/** The server shows held work to no one, so a held record or change that arrives has been accepted. */
function acceptedByManager({ outbox }: DeviceStore, records: AnyRecord[]): Verdict[] {
  return records.flatMap((record) =>
    outbox
      .partsOf(outbox.creatorOf(record.id)?.captureId ?? record.id)
      .filter((entry) => entry.state === 'held' && isShownBy(record, entry))
      .map((entry): Verdict => ({ entry, state: 'synced' })),
  );
}

function isShownBy(record: AnyRecord, { creates, recordId, patches = [] }: Entry): boolean {
  if (creates && recordId === record.id) return true;
  // The server may have corrected the time at which a shift ended.
  const timeless = (each: AnyRecord): object => ({ ...each, endedAt: null });
  return patches.some(
    (patch) => patch.id === record.id && dequal(timeless(patched(record, patch)), timeless(record)),
  );
}

/** After a restore, drops the records that the server no longer has and this device did not make. */
async function dropWhatWasLost(store: DeviceStore, sql: Sql, voyageId: string): Promise<void> {
  await sql.commit([
    {
      sql: `DELETE FROM records WHERE scope = ? AND shelf = ? AND epoch <> ?
            AND id NOT IN (SELECT entry ->> 'recordId' FROM writes)`,
      params: [store.scope, voyageId, store.notes.epoch],
    },
  ]);
  await store.reload(sql);
}
