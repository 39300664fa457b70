import { plateKey, type Page, type Truck, type TruckInput, type TruckQuery } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { Failure } from '../failure';
import { findTruck, findTrucksByPlate, listTrucksAfter, saveTruck } from '../repositories/trucks';
import type { Caller } from './access';
import { audited, type AuditedScope } from './audited';
import { describeEdit } from './edits';
import { toPage } from './paging';

export async function truckWithPlate(scope: Scope, plate: string): Promise<Truck | undefined> {
  return (await findTrucksByPlate(scope, [plate])).get(plateKey(plate));
}

export async function listTrucks(
  context: ServerContext,
  caller: Caller,
  { plate, after, limit }: TruckQuery,
): Promise<Page<Truck>> {
  const scope = await scopeOf(context, caller);
  const read = plate
    ? [...(await findTrucksByPlate(scope, [plate])).values()]
    : await listTrucksAfter(scope, after ?? '', limit + 1);
  return toPage(read, limit, ({ id }) => id);
}

/** Adds the truck or replaces its entry. Saying the same again changes nothing. */
export async function registerTruck(tx: AuditedScope, id: string, input: TruckInput): Promise<Truck> {
  if (((await truckWithPlate(tx, input.plate))?.id ?? id) !== id) {
    throw new Failure('conflict', 'This plate is in the registry already.');
  }
  const earlier = await findTruck(tx, id);
  const truck = { id, orgId: tx.orgId, ...input };
  const detail = describeEdit<TruckInput>(earlier, input);
  if (detail) {
    const action = earlier ? 'truck.updated' : 'truck.created';
    await saveTruck(tx, truck, tx.audit({ action, entityType: 'truck', entityId: id, siteId: null, detail }));
  }
  return truck;
}

/** The registry is the whole organisation's. With no id, a retired truck's plate brings that truck back. */
export function putTruck(
  context: ServerContext,
  caller: Caller,
  input: TruckInput,
  id?: string,
): Promise<Truck> {
  if (caller.siteIds.every((siteId) => caller.lapsedSites.has(siteId))) throw new Failure('licence_inactive');
  return audited(context, caller, async (tx) => {
    const holder = id ? undefined : await truckWithPlate(tx, input.plate);
    return registerTruck(tx, id ?? (holder?.retired ? holder.id : context.random.uuid()), input);
  });
}
