import type { Page, Shift } from '@port-tally/domain';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { found } from '../failure';
import { DRIVERS } from '../repositories/cargo/drivers';
import { INCIDENTS } from '../repositories/cargo/incidents';
import { PHOTOS } from '../repositories/cargo/photos';
import { listRecords, type RecordFilter } from '../repositories/cargo/record-lists';
import type { ReadableTable, SyncedTable } from '../repositories/cargo/record-table';
import { CORRECTIONS, SCANS } from '../repositories/cargo/scans';
import { nameShifts, SHIFTS } from '../repositories/cargo/shifts';
import { TICKETS, WEIGHINGS } from '../repositories/cargo/weights';
import { findVoyage } from '../repositories/voyages';
import { requireSite, sitesToRead, type Caller } from './access';

export type WorkQuery = RecordFilter & { siteId?: string | undefined };
export type WorkList<Item> = (
  context: ServerContext,
  caller: Caller,
  query: WorkQuery,
) => Promise<Page<Item>>;

async function sitesAsked(scope: Scope, caller: Caller, { siteId, voyageId }: WorkQuery): Promise<string[]> {
  const siteIds = sitesToRead(caller, siteId);
  if (voyageId) requireSite(caller, found(await findVoyage(scope, voyageId)).siteId, 'read');
  return siteIds;
}

function listOf<Name extends SyncedTable, Item>(table: ReadableTable<Name, Item>): WorkList<Item> {
  return async (context, caller, query) => {
    const scope = await scopeOf(context, caller);
    return listRecords(scope, table, await sitesAsked(scope, caller, query), query);
  };
}

const listShifts: WorkList<Shift> = async (context, caller, query) => {
  const { items, next } = await listOf(SHIFTS)(context, caller, query);
  return { items: items.map(await nameShifts(await scopeOf(context, caller), items)), next };
};

/** A paged list of each kind of captured record, within the caller's sites. */
export const CAPTURED_WORK = {
  shifts: listShifts,
  scans: listOf(SCANS),
  corrections: listOf(CORRECTIONS),
  weighings: listOf(WEIGHINGS),
  tickets: listOf(TICKETS),
  incidents: listOf(INCIDENTS),
  drivers: listOf(DRIVERS),
  photos: listOf(PHOTOS),
};
