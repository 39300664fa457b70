import { insertRows, isOneOf } from '../db/bulk';
import type { Connection, Scope } from '../db/connection';
import type { ErasureRow } from '../db/schema/safekeeping';

export function saveErasures(scope: Scope, erasures: Omit<ErasureRow, 'org_id'>[]): Promise<void> {
  const rows = erasures.map((erasure) => ({ ...erasure, org_id: scope.orgId }));
  return insertRows(scope, 'erasures', rows, { key: ['org_id', 'person_id', 'kind'] });
}

export function findDriverErasures(
  scope: Scope,
  by: 'person_id' | 'licence_digest',
  values: Iterable<string>,
): Promise<ErasureRow[]> {
  return scope.db
    .selectFrom('erasures')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('kind', '=', 'driver')
    .where(isOneOf(scope, by, values))
    .execute();
}

/** Oldest first. */
export function erasuresAfter({ db, orgId }: Scope, seq: number): Promise<ErasureRow[]> {
  return db
    .selectFrom('erasures')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('seq', '>', seq)
    .orderBy('seq')
    .execute();
}

/** In every organisation. True if there were any. */
export async function clearDigests({ db }: Connection, erasedBefore: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('erasures')
    .set({ licence_digest: null })
    .where('licence_digest', 'is not', null)
    .where('erased_at', '<', erasedBefore)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
