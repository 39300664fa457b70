import type { Flag, HeldCode, Write } from '@port-tally/domain';
import { insertRows, isOneOf } from '../../db/bulk';
import { toBit, type Scope } from '../../db/connection';
import type { HeldWriteRow } from '../../db/schema/cargo';

/** A write that has passed its schema, with its true time and what was noticed on the way in. */
export type TimedWrite = Write & {
  at: number;
  flags: Flag[];
  /** Neither its time nor its code had to be put right. */
  asSent: boolean;
};

export interface HeldWrite {
  write: TimedWrite;
  code: HeldCode;
  siteId: string;
  voyageId: string | null;
  userId: string;
  deviceId: string;
  declined: boolean;
  receivedAt: number;
  seq: number;
}

function toHeldWrite({ sealer }: Scope, row: HeldWriteRow): HeldWrite {
  return {
    write: sealer.open<TimedWrite>('held_writes', row.id, row.sealed),
    code: row.code,
    siteId: row.site_id,
    voyageId: row.voyage_id,
    userId: row.user_id,
    deviceId: row.device_id,
    declined: row.declined === 1,
    receivedAt: row.received_at,
    seq: row.seq,
  };
}

/** Nearly always false, which spares a batch two look-ups for each write. */
export async function isAnythingHeld({ db, orgId }: Scope): Promise<boolean> {
  const row = await db
    .selectFrom('held_writes')
    .select('id')
    .where('org_id', '=', orgId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function heldWriteIdsOf({ db, orgId }: Scope, deviceId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('held_writes')
    .select('id')
    .where('org_id', '=', orgId)
    .where('device_id', '=', deviceId)
    .execute();
  return rows.map(({ id }) => id);
}

/** Oldest first, by write id or by the id of the record written. */
export async function findHeldWrites(
  scope: Scope,
  by: 'id' | 'record_id',
  ids: Iterable<string>,
): Promise<HeldWrite[]> {
  const rows = await scope.db
    .selectFrom('held_writes')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, by, ids))
    .execute();
  return rows.map((row) => toHeldWrite(scope, row)).sort((a, b) => a.seq - b.seq);
}

/** Oldest first. */
export async function listHeldWrites(
  scope: Scope,
  filter: { siteIds: string[]; declined: boolean; afterSeq: number; limit: number },
): Promise<HeldWrite[]> {
  const rows = await scope.db
    .selectFrom('held_writes')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('declined', '=', toBit(filter.declined))
    .where('seq', '>', filter.afterSeq)
    .where(isOneOf(scope, 'site_id', filter.siteIds))
    .orderBy('seq')
    .limit(filter.limit)
    .execute();
  return rows.map((row) => toHeldWrite(scope, row));
}

export function saveHeldWrites(scope: Scope, held: readonly HeldWrite[]): Promise<void> {
  const rows = held.map(({ write, ...each }): HeldWriteRow => ({
    org_id: scope.orgId,
    id: write.writeId,
    record_id: write.record.id,
    kind: write.kind,
    site_id: each.siteId,
    voyage_id: each.voyageId,
    user_id: each.userId,
    device_id: each.deviceId,
    code: each.code,
    declined: toBit(each.declined),
    captured_at: write.at,
    received_at: each.receivedAt,
    seq: each.seq,
    sealed: scope.sealer.seal('held_writes', write.writeId, write),
  }));
  return insertRows(scope, 'held_writes', rows, { key: ['org_id', 'id'], update: ['declined', 'sealed'] });
}

export async function removeHeldWrites(scope: Scope, writeIds: readonly string[]): Promise<void> {
  await scope.db
    .deleteFrom('held_writes')
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'id', writeIds))
    .execute();
}
