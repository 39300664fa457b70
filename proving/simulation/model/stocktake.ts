import type { AuditEvent, EventPage, HeldWork, ManifestLine, Voyage } from '@port-tally/domain';
import type { Terminal } from '../terminal';
import type { Attempt, List, Making, Records } from './ledger';

export const LISTS: List[] = [
  'shifts',
  'scans',
  'corrections',
  'drivers',
  'weighings',
  'tickets',
  'incidents',
  'photos',
];

/** All that the server holds at the end, read through its API. */
export type Stock = { [Name in List]: Records[Name][] } & {
  voyages: Voyage[];
  lines: ManifestLine[];
  events: AuditEvent[];
  /** What the manager tried to accept, and could not. */
  stillHeld: HeldWork['writes'];
};

export type AnyRecord = Records[List];
/** Each capture that reached the server, with its record there. */
export type Found = Map<Making & Attempt, AnyRecord>;

const MADE_BY = /^(shift\.started|driver\.added|photo\.attached|\w+\.recorded)$/;

/** The record whose making this event tells of. */
export function madeBy({ action, entityId, detail }: AuditEvent): unknown {
  return MADE_BY.test(action) ? entityId : detail?.correctionId;
}

export async function takeStock({ office, port }: Terminal): Promise<Stock> {
  const lists: Record<string, unknown[]> = {};
  for (const list of [...LISTS, 'voyages']) lists[list] = await office.list(`/${list}`);
  const lines: ManifestLine[] = [];
  for (const id of port.voyageIds)
    lines.push(...(await office.list<ManifestLine>(`/manifest-lines?voyageId=${id}`)));
  const { items: events } = await office.call<EventPage>('GET', '/events?limit=10000');
  const stillHeld = (await office.heldWork()).flatMap(({ writes }) => writes);
  return { ...lists, lines, events, stillHeld } as Stock;
}
