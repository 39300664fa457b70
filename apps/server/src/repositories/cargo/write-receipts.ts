import { insertRows, isOneOf } from '../../db/bulk';
import type { Scope } from '../../db/connection';

/** Those of the writes that have been applied already. */
export async function findReceipts(scope: Scope, writeIds: readonly string[]): Promise<string[]> {
  if (writeIds.length === 0) return [];
  const rows = await scope.db
    .selectFrom('write_receipts')
    .select('write_id')
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'write_id', writeIds))
    .execute();
  return rows.map((row) => row.write_id);
}

export function saveReceipts(scope: Scope, writeIds: Iterable<string>): Promise<void> {
  const rows = Array.from(writeIds, (writeId) => ({ org_id: scope.orgId, write_id: writeId }));
  return insertRows(scope, 'write_receipts', rows, { key: ['org_id', 'write_id'] });
}
