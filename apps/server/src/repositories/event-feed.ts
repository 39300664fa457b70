import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { AuditEventRow } from '../db/schema/audit';

interface FeedRange {
  /** Null for the whole organisation, with the events that belong to no site. */
  siteIds: string[] | null;
  afterSeq: number;
  lastSeq: number;
  limit: number;
  /** Which end of the range to take `limit` events from. */
  take: 'oldest' | 'newest';
}

// Numbers are found in an index first and rows fetched after, so no plan ever walks the whole trail.
function eventsNumbered(scope: Scope, found: { seq: number }[]): Promise<AuditEventRow[]> {
  const seqs = found.map(({ seq }) => seq);
  return scope.db
    .selectFrom('audit_events')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'seq', seqs))
    .orderBy('seq')
    .execute();
}

/** In commit order. */
export async function readFeed(
  scope: Scope,
  { siteIds, afterSeq, lastSeq, limit, take }: FeedRange,
): Promise<AuditEventRow[]> {
  const inRange = scope.db
    .selectFrom('audit_events')
    .select('seq')
    .where('org_id', '=', scope.orgId)
    .where((event) => event.between('seq', afterSeq + 1, lastSeq))
    .orderBy('seq', take === 'oldest' ? 'asc' : 'desc')
    .limit(limit);
  const found: { seq: number }[] = [];
  for (const query of siteIds?.map((siteId) => inRange.where('site_id', '=', siteId)) ?? [inRange]) {
    found.push(...(await query.execute()));
  }
  found.sort((a, b) => (take === 'oldest' ? a.seq - b.seq : b.seq - a.seq));
  return found.length === 0 ? [] : eventsNumbered(scope, found.slice(0, limit));
}

/** In commit order. */
export async function readEventsAbout(scope: Scope, entityIds: Iterable<string>): Promise<AuditEventRow[]> {
  const found = await scope.db
    .selectFrom('audit_events')
    .select('seq')
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'entity_id', entityIds))
    .execute();
  return eventsNumbered(scope, found);
}
