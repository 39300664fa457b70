import { insertRows, isOneOf } from '../../db/bulk';
import type { Scope } from '../../db/connection';

/** The id of each write that has been applied, with its author's. */
export type Receipts = Map<string, string>;

export async function findReceipts(scope: Scope, writeIds: ReadonlySet<string>): Promise<Receipts> {
  if (writeIds.size === 0) return new Map();
  const rows = await scope.db
    .selectFrom('write_receipts')
    .select(['write_id', 'user_id'])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'write_id', writeIds))
    .execute();
  return new Map(rows.map((row) => [row.write_id, row.user_id]));
}

export function saveReceipts(scope: Scope, receipts: Receipts): Promise<void> {
  const rows = Array.from(receipts, ([write_id, user_id]) => ({ org_id: scope.orgId, write_id, user_id }));
  return insertRows(scope, 'write_receipts', rows, { key: ['org_id', 'write_id'] });
}
