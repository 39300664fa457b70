import type { AuditEvent, EventPage, EventQuery } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import type { AuditEventRow } from '../../db/schema/audit';
import { toInstant } from '../../db/times';
import { Failure } from '../../failure';
import { eventId } from '../../keys/audit-chain';
import { latestSeq } from '../../repositories/audit';
import { readFeed } from '../../repositories/event-feed';
import { sitesToRead, type Caller } from '../access';
import { encodeCursor, decodeCursor, toPage } from '../paging';
import { describeEvents } from './event-context';

export function toAuditEvent(row: AuditEventRow): AuditEvent {
  return {
    id: eventId(row),
    orgId: row.org_id,
    siteId: row.site_id,
    voyageId: row.voyage_id,
    userId: row.user_id,
    apiKeyId: row.api_key_id,
    deviceId: row.device_id,
    action: row.action,
    entityType: row.entity_type,
    entityId: row.entity_id,
    at: toInstant(row.at),
    recordedAt: toInstant(row.recorded_at),
    detail: row.detail === null ? null : (JSON.parse(row.detail) as AuditEvent['detail']),
  };
}

export async function readEvents(
  context: ServerContext,
  caller: Caller,
  query: EventQuery,
): Promise<EventPage> {
  const siteIds = sitesToRead(caller, query.siteId);
  const seesAll = caller.kind === 'user' && caller.role === 'manager' && !query.siteId;
  const scope = await scopeOf(context, caller);
  const afterSeq = decodeCursor(context, query.since);
  // Everything up to here is committed, so no earlier number can turn up behind the cursor.
  const lastSeq = await latestSeq(scope);
  if (afterSeq > lastSeq) throw new Failure('cursor_expired');

  const rows = await readFeed(scope, {
    siteIds: seesAll ? null : siteIds,
    afterSeq,
    lastSeq,
    limit: query.latest ?? query.limit + 1,
    take: query.latest === undefined ? 'oldest' : 'newest',
  });
  const { items, next } = toPage(rows, query.latest ?? query.limit, ({ seq }) => encodeCursor(context, seq));
  const events = items.map(toAuditEvent);
  return {
    items: query.context ? await describeEvents(scope, events) : events,
    next: next ?? encodeCursor(context, lastSeq),
    more: next !== null,
  };
}
