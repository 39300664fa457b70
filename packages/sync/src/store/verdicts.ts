import type { WriteResult } from '@port-tally/domain';
import type { Sql } from './database';
import type { DeviceStore } from './device-store';
import { isPhoto } from './outbox';
import { queueEverythingAgain, saveVerdicts, type PendingEntry, type Verdict } from './outbox-rows';

/** A write that the reply does not name by id has no verdict, and stays queued. */
export function verdictsOn(batch: PendingEntry[], results: WriteResult[]): Verdict[] {
  const resultsById = new Map(results.map((result) => [result.writeId, result]));
  const missing = new Set<string>();
  return batch.flatMap((entry): Verdict | [] => {
    const result = resultsById.get(entry.writeId);
    if (!result) return [];
    if (result.status === 'held') return { entry, state: 'held', code: result.code };
    if (result.status !== 'refused') return { entry, state: 'synced' };
    // Refused only because a record before it was: it waits for that one.
    const dependant = entry.needs.some((id) => missing.has(id));
    if (entry.creates) missing.add(entry.recordId);
    return dependant ? { entry, state: 'queued' } : { entry, state: 'refused', code: result.code };
  });
}

export async function applyVerdicts(
  store: DeviceStore,
  sql: Sql,
  verdicts: Verdict[],
  at: number,
): Promise<void> {
  if (verdicts.length === 0) return;
  const pulls = { ...store.notes.pulls };
  const recount = new Set<string>();
  for (const { entry, state } of verdicts) {
    const setAside = state === 'refused' || state === 'held';
    if ((setAside || entry.state !== 'queued') && !isPhoto(entry)) recount.add(entry.voyageId);
    // The device's copy shows a change that did not happen, so it reads the voyage again.
    if (setAside && entry.patches?.length)
      pulls[entry.voyageId] = { ...pulls[entry.voyageId], cursor: undefined, sweep: true };
  }
  const notes = recount.size > 0 ? { pulls } : {};
  await store.commit(sql, { notes, statements: saveVerdicts(store.scope, verdicts, at) });
  store.outbox.apply(verdicts);
  for (const voyageId of recount) store.books.get(voyageId)?.reindex();
}

/** A write that the server held and no longer lists has been accepted by a manager. */
export function followHeldWork(store: DeviceStore, heldWriteIds: string[], at: number): Promise<void> {
  return store.database.forSync(async (sql) => {
    const stillHeld = new Set(heldWriteIds);
    const accepted = [...store.outbox.held].filter(({ writeId }) => !stillHeld.has(writeId));
    await applyVerdicts(
      store,
      sql,
      accepted.map((entry) => ({ entry, state: 'synced' })),
      at,
    );
    store.outbox.heldOnServer = stillHeld.size;
  });
}

/** True when the server has been restored from a backup. All that it had acknowledged is then queued again. */
export async function followEpoch(store: DeviceStore, epoch: string): Promise<boolean> {
  if (store.notes.epoch === epoch) return false;
  const restored = store.notes.epoch !== null;
  await store.database.forSync(async (sql) => {
    if (restored) {
      await sql.commit([queueEverythingAgain(store.scope)]);
      await store.reload(sql);
    }
    const pulls = Object.entries(store.notes.pulls).map(
      ([id, { asOf }]) => [id, { asOf, sweep: true }] as const,
    );
    await store.commit(sql, { notes: { epoch, pulls: Object.fromEntries(pulls) } });
  });
  return restored;
}
