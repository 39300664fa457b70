import type { ExceptionQuery, Page, RaisedException, Resolution } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../../context';
import type { Scope } from '../../db/connection';
import { Failure } from '../../failure';
import { recordsById } from '../../repositories/cargo/record-table';
import { SCANS } from '../../repositories/cargo/scans';
import { TICKETS } from '../../repositories/cargo/weights';
import {
  findExceptionsOf,
  listExceptionSubjects,
  markResolved,
  resolutionOf,
} from '../../repositories/exceptions';
import { requireSite, sitesToRead, type Caller, type UserCaller } from '../access';
import { audited } from '../audited';
import { encodeCursor, decodeCursor, toPage } from '../paging';
import { groupBy, linked } from '../../collections';

/** The ticket or scan behind each id, in the order given. */
export async function readSubjects(
  scope: Scope,
  ids: string[],
): Promise<(Omit<RaisedException, 'resolution'> & { id: string })[]> {
  const tickets = await recordsById(scope, TICKETS, ids);
  const scans = await recordsById(
    scope,
    SCANS,
    ids.filter((id) => !tickets.has(id)),
  );
  return ids.map((id) => ({ id, ticket: linked(tickets, id), scan: linked(scans, id) }));
}

export async function listExceptions(
  context: ServerContext,
  caller: Caller,
  { siteId, status, after, limit }: ExceptionQuery,
): Promise<Page<RaisedException>> {
  const scope = await scopeOf(context, caller);
  const filter = {
    siteIds: sitesToRead(caller, siteId),
    status,
    beforeSeq: decodeCursor(context, after),
    limit: limit + 1,
  };
  const page = toPage(await listExceptionSubjects(scope, filter), limit, ({ seq }) =>
    encodeCursor(context, seq),
  );
  const ids = page.items.map(({ id }) => id);
  const rows = status === 'resolved' ? await findExceptionsOf(scope, ids) : [];
  const resolutions = new Map(
    rows.filter((row) => row.resolved_at !== null).map((row) => [row.entity_id, resolutionOf(scope, row)]),
  );
  const items = (await readSubjects(scope, ids)).map(({ id, ...subject }) => ({
    ...subject,
    resolution: linked(resolutions, id),
  }));
  return { items, next: page.next };
}

/** What is resolved already keeps its first note. */
export function resolveExceptions(
  context: ServerContext,
  caller: UserCaller,
  { ticketIds = [], scanIds = [], note }: Resolution,
): Promise<void> {
  const ids = [...ticketIds, ...scanIds];
  if (ids.length === 0) throw new Failure('invalid_request', 'Name at least one ticket or scan.');
  return audited(context, caller, async (tx) => {
    const rows = await findExceptionsOf(tx, ids);
    for (const row of rows) requireSite(caller, row.site_id, 'write');
    if (groupBy(rows, (row) => row.entity_id).size < new Set(ids).size) {
      throw new Failure('not_found', 'One of these records raised no exception.');
    }
    const open = rows.filter((row) => row.resolved_at === null);
    for (const row of open) {
      tx.audit({
        action: 'exception.resolved',
        entityType: row.entity_type,
        entityId: row.entity_id,
        siteId: row.site_id,
        voyageId: row.voyage_id,
        detail: { kind: row.kind },
      });
    }
    await markResolved(tx, open, { userId: caller.userId, at: tx.now, note });
  });
}
