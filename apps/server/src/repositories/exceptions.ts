import type { RaisedException } from '@port-tally/domain';
import { isOneOf, updateRows } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { ExceptionRow } from '../db/schema/cargo';
import { toInstant } from '../db/times';

// A record can raise several exceptions. They are listed, counted and resolved together.

interface ExceptionFilter {
  siteIds: string[];
  status: 'open' | 'resolved';
  beforeSeq?: number;
  limit: number;
}

/** The ids of the tickets and scans that raised exceptions, newest first, each with the number to page by. */
export function listExceptionSubjects(
  scope: Scope,
  { siteIds, status, beforeSeq, limit }: ExceptionFilter,
): Promise<{ id: string; seq: number }[]> {
  return scope.db
    .selectFrom('exceptions')
    .select(({ fn }) => ['entity_id as id', fn.max('raised_seq').as('seq')])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'site_id', siteIds))
    .where('resolved_at', status === 'open' ? 'is' : 'is not', null)
    .groupBy(['entity_type', 'entity_id'])
    .having(({ fn }) => fn.max('raised_seq'), '<', beforeSeq || Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute();
}

export async function countOpenExceptions(scope: Scope, siteIds: string[]): Promise<number> {
  const { subjects } = await scope.db
    .selectFrom('exceptions')
    .select(({ fn }) => fn.count<number>('entity_id').distinct().as('subjects'))
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'site_id', siteIds))
    .where('resolved_at', 'is', null)
    .executeTakeFirstOrThrow();
  return subjects;
}

export function findExceptionsOf(scope: Scope, subjectIds: string[]): Promise<ExceptionRow[]> {
  return scope.db
    .selectFrom('exceptions')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'entity_id', subjectIds))
    .execute();
}

/** The note is empty where voiding the ticket resolved it. */
export function resolutionOf({ sealer }: Scope, row: ExceptionRow): RaisedException['resolution'] {
  if (row.resolved_at === null) return null;
  const note = row.sealed ? sealer.open<{ note: string }>('exceptions', row.id, row.sealed).note : '';
  return { userId: row.resolved_by, at: toInstant(row.resolved_at), note };
}

export function markResolved(
  scope: Scope,
  rows: ExceptionRow[],
  { userId, at, note }: { userId: string; at: number; note: string },
): Promise<void> {
  const resolved = rows.map(({ org_id, id }) => ({
    org_id,
    id,
    resolved_at: at,
    resolved_by: userId,
    sealed: scope.sealer.seal('exceptions', id, { note }),
  }));
  return updateRows(scope, 'exceptions', ['org_id', 'id'], resolved);
}
