import { plateKey, type Truck } from '@port-tally/domain';
import { insertRows, isOneOf } from '../db/bulk';
import { toBit, type Scope } from '../db/connection';
import type { TruckRow } from '../db/schema/desk';
import { plateHash } from './code-hashes';

function toTruck({ sealer }: Scope, row: TruckRow): Truck {
  return {
    id: row.id,
    orgId: row.org_id,
    ...sealer.open<Pick<Truck, 'plate'>>('trucks', row.id, row.sealed),
    registryTareKg: row.registry_tare_kg,
    retired: row.retired === 1,
  };
}

export async function findTruck(scope: Scope, id: string): Promise<Truck | undefined> {
  const row = await scope.db
    .selectFrom('trucks')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toTruck(scope, row);
}

/** Keyed by `plateKey`. Retired trucks are included. */
export async function findTrucksByPlate(
  scope: Scope,
  plates: readonly string[],
): Promise<Map<string, Truck>> {
  const hashes = plates.map((plate) => plateHash(scope, plate));
  const rows = await scope.db
    .selectFrom('trucks')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'plate_hash', hashes))
    .execute();
  return new Map(rows.map((row) => toTruck(scope, row)).map((truck) => [plateKey(truck.plate), truck]));
}

export async function trucksChangedSince(scope: Scope, afterSeq: number): Promise<Truck[]> {
  const rows = await scope.db
    .selectFrom('trucks')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('changed_seq', '>', afterSeq)
    .execute();
  return rows.map((row) => toTruck(scope, row));
}

/** In id order. */
export async function listTrucksAfter(scope: Scope, afterId: string, limit: number): Promise<Truck[]> {
  const rows = await scope.db
    .selectFrom('trucks')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => toTruck(scope, row));
}

/** `seq` is the edit's audit event. */
export async function saveTruck(
  scope: Scope,
  { id, plate, registryTareKg, retired }: Truck,
  seq: number,
): Promise<void> {
  const row: TruckRow = {
    org_id: scope.orgId,
    id,
    plate_hash: plateHash(scope, plate),
    registry_tare_kg: registryTareKg,
    retired: toBit(retired),
    changed_seq: seq,
    sealed: scope.sealer.seal('trucks', id, { plate }),
  };
  await insertRows(scope, 'trucks', [row], {
    key: ['org_id', 'id'],
    update: ['plate_hash', 'registry_tare_kg', 'retired', 'changed_seq', 'sealed'],
  });
}
