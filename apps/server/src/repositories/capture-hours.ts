import { HOUR } from '@port-tally/domain';
import { sql } from 'kysely';
import { insertRows, isOneOf } from '../db/bulk';
import type { Scope } from '../db/connection';
import type { CaptureHourRow } from '../db/schema/desk';

/** A cargo scan or a weigh ticket. It was work done, so it stays in the figures even if voided later. */
export interface CountedCapture {
  kind: 'scans' | 'tickets';
  siteId: string;
  userId: string;
  /** Corrected capture time, in milliseconds. */
  at: number;
}

export function startOfUtcHour(at: number): number {
  return Math.floor(at / HOUR) * HOUR;
}

function keyOf({ hour, site_id, user_id }: Pick<CaptureHourRow, 'hour' | 'site_id' | 'user_id'>): string {
  return `${hour}/${site_id}/${user_id}`;
}

/** Call once for each batch, in its write transaction, with the records it stored for the first time. */
export async function countCaptures(scope: Scope, captures: readonly CountedCapture[]): Promise<void> {
  if (captures.length === 0) return;
  const rows = new Map<string, CaptureHourRow>();
  let row: CaptureHourRow | undefined;
  for (const { kind, siteId, userId, at } of captures) {
    const hour = startOfUtcHour(at);
    // A handheld's captures come in order, so nearly each falls in the same row as the one before.
    if (row?.hour !== hour || row.site_id !== siteId || row.user_id !== userId) {
      const place = { org_id: scope.orgId, hour, site_id: siteId, user_id: userId };
      row = rows.get(keyOf(place)) ?? { ...place, scans: 0, tickets: 0, first_at: at, last_at: at };
      rows.set(keyOf(place), row);
    }
    addInto(row, {
      scans: Number(kind === 'scans'),
      tickets: Number(kind === 'tickets'),
      first_at: at,
      last_at: at,
    });
  }

  const earlier = await scope.db
    .selectFrom('capture_hours')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where(
      isOneOf(
        scope,
        'hour',
        [...rows.values()].map(({ hour }) => hour),
      ),
    )
    .where(isOneOf(scope, 'site_id', new Set(captures.map(({ siteId }) => siteId))))
    .where(isOneOf(scope, 'user_id', new Set(captures.map(({ userId }) => userId))))
    .execute();
  for (const stored of earlier) {
    const added = rows.get(keyOf(stored));
    if (added) addInto(added, stored);
  }
  await insertRows(scope, 'capture_hours', [...rows.values()], {
    key: ['org_id', 'hour', 'site_id', 'user_id'],
    update: ['scans', 'tickets', 'first_at', 'last_at'],
  });
}

function addInto(
  row: CaptureHourRow,
  more: Pick<CaptureHourRow, 'scans' | 'tickets' | 'first_at' | 'last_at'>,
): void {
  row.scans += more.scans;
  row.tickets += more.tickets;
  row.first_at = Math.min(row.first_at, more.first_at);
  row.last_at = Math.max(row.last_at, more.last_at);
}

export interface CaptureSum {
  scans: number;
  tickets: number;
  firstAt: number;
  lastAt: number;
}

export async function sumCaptures<By extends 'hour' | 'user_id'>(
  scope: Scope,
  by: By,
  siteIds: string[],
  hours: number[],
): Promise<Map<CaptureHourRow[By], CaptureSum>> {
  const group = sql.ref<CaptureHourRow[By]>(by);
  const rows = await scope.db
    .selectFrom('capture_hours')
    .select(({ fn }) => [
      fn.sum<number>('scans').as('scans'),
      fn.sum<number>('tickets').as('tickets'),
      fn.min('first_at').as('firstAt'),
      fn.max('last_at').as('lastAt'),
    ])
    .select(group.as('key'))
    .where('org_id', '=', scope.orgId)
    .where(isOneOf(scope, 'hour', hours))
    .where(isOneOf(scope, 'site_id', siteIds))
    .groupBy(group)
    .execute();
  return new Map(rows.map(({ key, ...sum }) => [key as CaptureHourRow[By], sum]));
}
