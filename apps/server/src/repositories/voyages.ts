import { randomUUID } from 'node:crypto';
import { matchKey, type StoredVoyage, type VoyagePlan, type VoyageTotals } from '@port-tally/domain';
import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { VoyageRow } from '../db/schema/desk';
import { toInstant } from '../db/times';

type VoyageText = Pick<StoredVoyage, 'voyageNo' | 'vesselName'>;
type VoyageCall = VoyageText & Pick<StoredVoyage, 'siteId' | 'direction'>;

/** What a manager decides about a voyage; the rest follows from its manifest and its tally. */
type VoyageDecisions = VoyageCall & Pick<StoredVoyage, 'id' | 'status' | 'typedTotals' | 'closedAt'>;

function toVoyage({ sealer }: Scope, row: VoyageRow): StoredVoyage {
  return {
    id: row.id,
    siteId: row.site_id,
    ...sealer.open<VoyageText>('voyages', row.id, row.sealed),
    direction: row.direction,
    status: row.status,
    expectedUnits: row.typed_units ?? row.manifest_units,
    expectedPieces: row.typed_pieces ?? row.manifest_pieces,
    expectedTonnes: row.typed_tonnes ?? row.manifest_tonnes,
    talliedUnits: row.tallied_units,
    talliedPieces: row.tallied_pieces,
    talliedKg: row.tallied_kg,
    unmanifestedCount: row.unmanifested_count,
    typedTotals: {
      expectedUnits: row.typed_units,
      expectedPieces: row.typed_pieces,
      expectedTonnes: row.typed_tonnes,
    },
    manifestVersion: row.manifest_version,
    closedAt: toInstant(row.closed_at),
  };
}

export async function findVoyages(scope: Scope, ids: Iterable<string>): Promise<Map<string, StoredVoyage>> {
  const rows = await scope.db
    .selectFrom('voyages')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, toVoyage(scope, row)]));
}

export async function findVoyage(scope: Scope, id: string): Promise<StoredVoyage | undefined> {
  return (await findVoyages(scope, [id])).get(id);
}

/** Newest first, each with the number to page by. */
export async function listVoyagesBefore(
  scope: Scope,
  filter: { siteIds: string[]; status?: StoredVoyage['status']; beforeSeq?: number; limit: number },
): Promise<{ voyage: StoredVoyage; seq: number }[]> {
  let query = scope.db
    .selectFrom('voyages')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'site_id', filter.siteIds));
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.beforeSeq) query = query.where('created_seq', '<', filter.beforeSeq);
  const rows = await query.orderBy('created_seq', 'desc').limit(filter.limit).execute();
  return rows.map((row) => ({ voyage: toVoyage(scope, row), seq: row.created_seq }));
}

export async function listVoyagesClosedBetween(
  scope: Scope,
  siteIds: string[],
  from: number,
  to: number,
): Promise<StoredVoyage[]> {
  const rows = await scope.db
    .selectFrom('voyages')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where((voyage) => voyage.between('closed_at', from, to))
    .where(isOneOf(scope, 'site_id', siteIds))
    .execute();
  return rows.map((row) => toVoyage(scope, row));
}

function callHash({ sealer }: Scope, { siteId, vesselName, voyageNo, direction }: VoyageCall): string {
  return sealer.lookup(
    'voyage',
    JSON.stringify([siteId, matchKey(vesselName), matchKey(voyageNo), direction]),
  );
}

export async function findVoyageIdOfCall(scope: Scope, call: VoyageCall): Promise<string | undefined> {
  const row = await scope.db
    .selectFrom('voyages')
    .select('id')
    .where('org_id', '=', scope.orgId)
    .where('call_hash', '=', callHash(scope, call))
    .executeTakeFirst();
  return row?.id;
}

/** The site's voyages whose plan was edited after `afterSeq`. From nothing, closed ones are left out. */
export async function voyagePlansChangedSince(
  scope: Scope,
  siteId: string,
  afterSeq: number,
): Promise<VoyagePlan[]> {
  const rows = await scope.db
    .selectFrom('voyages')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('site_id', '=', siteId)
    .where('changed_seq', '>', afterSeq)
    .$if(afterSeq === 0, (query) => query.where('status', '!=', 'closed'))
    .execute();
  return rows.map((row) => planOf(toVoyage(scope, row)));
}

export function planOf(voyage: StoredVoyage): VoyagePlan {
  const {
    talliedUnits,
    talliedPieces,
    talliedKg,
    unmanifestedCount,
    typedTotals,
    manifestVersion,
    closedAt,
    ...plan
  } = voyage;
  return plan;
}

/** Creates the voyage, or replaces what was decided about it. `seq` is the edit's audit event. */
export async function saveVoyage(scope: Scope, voyage: VoyageDecisions, seq: number): Promise<void> {
  const { id, voyageNo, vesselName, typedTotals } = voyage;
  const decided = {
    direction: voyage.direction,
    status: voyage.status,
    call_hash: callHash(scope, voyage),
    typed_units: typedTotals.expectedUnits,
    typed_pieces: typedTotals.expectedPieces,
    typed_tonnes: typedTotals.expectedTonnes,
    changed_seq: seq,
    closed_at: voyage.closedAt === null ? null : Date.parse(voyage.closedAt),
    sealed: scope.sealer.seal('voyages', id, { voyageNo, vesselName }),
  };
  await scope.db
    .insertInto('voyages')
    .values({
      ...decided,
      org_id: scope.orgId,
      id,
      site_id: voyage.siteId,
      manifest_units: 0,
      manifest_pieces: 0,
      manifest_tonnes: 0,
      tallied_units: 0,
      tallied_pieces: 0,
      tallied_kg: 0,
      unmanifested_count: 0,
      manifest_version: randomUUID(),
      created_seq: seq,
    })
    .onConflict((conflict) => conflict.columns(['org_id', 'id']).doUpdateSet(decided))
    .execute();
}

/** Each figure of `change` may be negative. */
export async function addToVoyageTotals(scope: Scope, voyageId: string, change: VoyageTotals): Promise<void> {
  await scope.db
    .updateTable('voyages')
    .set((column) => ({
      tallied_units: column('tallied_units', '+', change.talliedUnits),
      tallied_pieces: column('tallied_pieces', '+', change.talliedPieces),
      tallied_kg: column('tallied_kg', '+', change.talliedKg),
      unmanifested_count: column('unmanifested_count', '+', change.unmanifestedCount),
    }))
    .where('org_id', '=', scope.orgId)
    .where('id', '=', voyageId)
    .execute();
}
