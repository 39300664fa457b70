import type { Tally } from '@port-tally/domain';
import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import { addToVoyageTotals } from './voyages';

/** Adds the difference that some records made. Any figure in it may be negative. */
export async function addToStoredTally(scope: Scope, voyageId: string, change: Tally): Promise<void> {
  await addToVoyageTotals(scope, voyageId, change.totals);
  // Nearly every line gains one car, so a batch of thousands is usually one statement.
  const linesByAmount = new Map<number, string[]>();
  for (const [id, amount] of change.byLine) {
    const ids = linesByAmount.get(amount) ?? [];
    ids.push(id);
    linesByAmount.set(amount, ids);
  }
  for (const [amount, ids] of linesByAmount) {
    await scope.db
      .updateTable('manifest_lines')
      .set((column) => ({ tallied: column('tallied', '+', amount) }))
      .where('org_id', '=', scope.orgId)
      .where(isOneOf(scope, 'id', ids))
      .execute();
  }
}

/** Stores a recount of the whole voyage. */
export async function replaceStoredTally(scope: Scope, voyageId: string, tally: Tally): Promise<void> {
  await scope.db
    .updateTable('voyages')
    .set({ tallied_units: 0, tallied_pieces: 0, tallied_kg: 0, unmanifested_count: 0 })
    .where('org_id', '=', scope.orgId)
    .where('id', '=', voyageId)
    .execute();
  await scope.db
    .updateTable('manifest_lines')
    .set({ tallied: 0 })
    .where('org_id', '=', scope.orgId)
    .where('voyage_id', '=', voyageId)
    .where('tallied', '!=', 0)
    .execute();
  await addToStoredTally(scope, voyageId, tally);
}
