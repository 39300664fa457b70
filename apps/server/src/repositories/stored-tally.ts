import type { Tally } from '@port-tally/domain';
import { isOneOf, updateRows } from '../db/bulk';
import type { Scope } from '../db/connection';
import { addToVoyageTotals } from './voyages';

// Both run inside the organisation's write transaction, so nothing moves between a read and its write.

/** Adds the difference that some records made. Any figure in it may be negative. */
export async function addToStoredTally(scope: Scope, voyageId: string, change: Tally): Promise<void> {
  await addToVoyageTotals(scope, voyageId, change.totals);
  if (change.byLine.size === 0) return;
  const rows = await scope.db
    .selectFrom('manifest_lines')
    .select(['org_id', 'id', 'tallied'])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'id', change.byLine.keys()))
    .execute();
  for (const row of rows) row.tallied += change.byLine.get(row.id) ?? 0;
  await updateRows(scope, 'manifest_lines', ['org_id', 'id'], rows);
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
