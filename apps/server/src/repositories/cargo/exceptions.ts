import type { Flag, Scan, WeighTicket } from '@port-tally/domain';
import { insertRows } from '../../db/bulk';
import type { Scope } from '../../db/connection';
import type { ExceptionRow } from '../../db/schema/cargo';
import { plateHash } from '../code-hashes';

export interface RaisedException {
  id: string;
  kind: Flag;
  about: Scan | WeighTicket;
  seq: number;
}

export function raiseExceptions(scope: Scope, raised: readonly RaisedException[]): Promise<void> {
  const rows = raised.map(({ id, kind, about, seq }): ExceptionRow => ({
    org_id: scope.orgId,
    id,
    site_id: about.siteId,
    voyage_id: about.voyageId,
    kind,
    entity_type: 'truckPlate' in about ? 'ticket' : 'scan',
    entity_id: about.id,
    plate_hash: 'truckPlate' in about ? plateHash(scope, about.truckPlate) : null,
    raised_at: Date.parse(about.capturedAt),
    raised_seq: seq,
    resolved_at: null,
    resolved_by: null,
    sealed: null,
  }));
  return insertRows(scope, 'exceptions', rows);
}

/** A voided record leaves nothing to reconcile. */
export async function withdrawExceptions(
  scope: Scope,
  entityId: string,
  userId: string,
  now: number,
): Promise<void> {
  await scope.db
    .updateTable('exceptions')
    .set({ resolved_at: now, resolved_by: userId })
    .where('org_id', '=', scope.orgId)
    .where('entity_id', '=', entityId)
    .where('resolved_at', 'is', null)
    .execute();
}
