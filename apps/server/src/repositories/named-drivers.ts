import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import { licenceDigest, STORED_DRIVERS, type StoredDriver } from './cargo/drivers';
import { findHeldWrites } from './cargo/held-writes';

type NamedDriver = Pick<StoredDriver, 'id' | 'name' | 'siteId' | 'licenceDigest'>;

async function listHeldDrivers(scope: Scope): Promise<NamedDriver[]> {
  const rows = await scope.db
    .selectFrom('held_writes')
    .select('id')
    .where('org_id', '=', scope.orgId)
    .where('kind', '=', 'driver')
    .execute();
  const held = await findHeldWrites(
    scope,
    'id',
    rows.map(({ id }) => id),
  );
  return held.flatMap(({ write, siteId }) => {
    if (write.kind !== 'driver' || write.record.licenceIdHash === '') return [];
    const { id, name, licenceIdHash } = write.record;
    return { id, name, siteId, licenceDigest: licenceDigest(scope, licenceIdHash) };
  });
}

/** Every driver not erased, held ones included, oldest first. Names are sealed, so a search opens them all. */
export async function listNamedDrivers(scope: Scope): Promise<NamedDriver[]> {
  const rows = await scope.db
    .selectFrom('drivers')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('licence_digest', 'is not', null)
    .orderBy('changed_seq')
    .execute();
  return [...rows.map((row) => STORED_DRIVERS.fromRow(scope, row)), ...(await listHeldDrivers(scope))];
}

export async function timesAdded(scope: Scope, driverIds: string[]): Promise<Map<string, number>> {
  const events = await scope.db
    .selectFrom('audit_events')
    .select(['entity_id', 'at'])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'entity_id', driverIds))
    .where('action', '=', 'driver.added')
    .execute();
  return new Map(events.map(({ entity_id, at }) => [entity_id, at]));
}
