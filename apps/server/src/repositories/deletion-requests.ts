import type { DeletionRequest } from '@port-tally/domain';
import { insertRows } from '../db/bulk';
import type { Scope } from '../db/connection';

interface RequestText extends Pick<DeletionRequest, 'note' | 'decisionNote'> {
  /** Empty in a user's own request, whose name stays with the account. */
  driverName: string;
}

export interface StoredRequest
  extends RequestText, Pick<DeletionRequest, 'id' | 'kind' | 'userId' | 'status'> {
  lodgedAt: number;
  lodgedSeq: number;
  decidedAt: number | null;
}

type RequestFilter = Partial<Pick<StoredRequest, 'id' | 'kind' | 'userId' | 'status'>> & {
  beforeSeq?: number;
  limit?: number;
};

/** Newest first. */
export async function findRequests(
  { db, orgId, sealer }: Scope,
  filter: RequestFilter,
): Promise<StoredRequest[]> {
  let query = db.selectFrom('deletion_requests').selectAll().where('org_id', '=', orgId);
  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.userId) query = query.where('user_id', '=', filter.userId);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.beforeSeq) query = query.where('lodged_seq', '<', filter.beforeSeq);
  if (filter.limit) query = query.limit(filter.limit);
  return (await query.orderBy('lodged_seq', 'desc').execute()).map((row) => ({
    id: row.id,
    kind: row.kind,
    userId: row.user_id,
    status: row.status,
    lodgedAt: row.lodged_at,
    lodgedSeq: row.lodged_seq,
    decidedAt: row.decided_at,
    ...sealer.open<RequestText>('deletion_requests', row.id, row.sealed),
  }));
}

export function saveRequest(scope: Scope, request: StoredRequest): Promise<void> {
  const { id, driverName, note, decisionNote } = request;
  const row = {
    org_id: scope.orgId,
    id,
    kind: request.kind,
    user_id: request.userId,
    status: request.status,
    lodged_at: request.lodgedAt,
    lodged_seq: request.lodgedSeq,
    decided_at: request.decidedAt,
    sealed: scope.sealer.seal('deletion_requests', id, { driverName, note, decisionNote }),
  };
  return insertRows(scope, 'deletion_requests', [row], {
    key: ['org_id', 'id'],
    update: ['status', 'decided_at', 'sealed'],
  });
}
