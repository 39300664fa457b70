import { insertRows } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { AuditCounterRow, AuditEventRow } from '../db/schema/audit';

type ChainEnd = Omit<AuditCounterRow, 'org_id'>;

export async function insertCounter({ db, orgId }: Scope, end: ChainEnd): Promise<void> {
  await db
    .insertInto('audit_counters')
    .values({ org_id: orgId, ...end })
    .execute();
}

/** Waits for the organisation's other writers, in any process, and keeps them out until commit. */
export function takeCounter({ db, engine, orgId }: Scope): Promise<ChainEnd> {
  const query = db.selectFrom('audit_counters').selectAll().where('org_id', '=', orgId);
  // A SQLite transaction already holds the whole file.
  return (engine === 'postgres' ? query.forUpdate() : query).executeTakeFirstOrThrow();
}

export function findCounter({ db, orgId }: Scope): Promise<ChainEnd | undefined> {
  return db.selectFrom('audit_counters').selectAll().where('org_id', '=', orgId).executeTakeFirst();
}

/** Everything numbered up to this is committed, and nothing later is. */
export async function latestSeq(scope: Scope): Promise<number> {
  return (await findCounter(scope))?.last_seq ?? 0;
}

export async function appendEvents(scope: Scope, events: AuditEventRow[], end: ChainEnd): Promise<void> {
  await insertRows(scope, 'audit_events', events);
  await scope.db.updateTable('audit_counters').set(end).where('org_id', '=', scope.orgId).execute();
}

export function readChain({ db, orgId }: Scope, afterSeq: number, limit: number): Promise<AuditEventRow[]> {
  return db
    .selectFrom('audit_events')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .limit(limit)
    .execute();
}
