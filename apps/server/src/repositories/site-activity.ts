import { isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';

// What is going on at some sites now. None of these reads grows with the sites' history.

export interface OpenShift {
  id: string;
  voyageId: string;
  userId: string;
  deviceId: string;
  startedAt: number;
}

/** Oldest first. */
export async function listOpenShifts(scope: Scope, siteIds: string[]): Promise<OpenShift[]> {
  return scope.db
    .selectFrom('shifts')
    .select([
      'id',
      'voyage_id as voyageId',
      'user_id as userId',
      'device_id as deviceId',
      'started_at as startedAt',
    ])
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'site_id', siteIds))
    .where('ended_at', 'is', null)
    .orderBy('started_at')
    .execute();
}

interface HandheldReport {
  deviceId: string;
  userId: string;
  contactAt: number;
  batteryLevel: number | null;
  queueLength: number;
  refusedCount: number;
}

/** What each handheld last said of itself, the longest silent first. */
export function listHandheldReports(scope: Scope): Promise<HandheldReport[]> {
  return scope.db
    .selectFrom('devices')
    .select(['id as deviceId', 'last_user_id as userId', 'last_seen_at as contactAt'])
    .select(['battery_level as batteryLevel', 'queue_length as queueLength', 'refused_count as refusedCount'])
    .where('org_id', '=', scope.orgId)
    .orderBy('last_seen_at')
    .execute();
}

export async function countWaiting(
  scope: Scope,
  siteIds: string[],
): Promise<{ openIncidents: number; awaitingWitness: number; heldWrites: number }> {
  const count = async (
    table: 'incidents' | 'tickets' | 'held_writes',
    column: 'status' | 'declined',
    value: 'open' | 'awaiting-witness' | 0,
  ): Promise<number> => {
    const { rows } = await scope.db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .where('org_id', '=', scope.orgId)
      .where(isOneOf(scope, 'site_id', siteIds))
      .where(column, '=', value)
      .executeTakeFirstOrThrow();
    return rows;
  };
  return {
    openIncidents: await count('incidents', 'status', 'open'),
    awaitingWitness: await count('tickets', 'status', 'awaiting-witness'),
    heldWrites: await count('held_writes', 'declined', 0),
  };
}
