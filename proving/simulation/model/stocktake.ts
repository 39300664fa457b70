import type { AuditEvent, EventPage, ManifestLine, Voyage } from '@port-tally/domain';
import type { Terminal } from '../terminal';
import type { List, Records } from './ledger';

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
};

export async function takeStock({ office, port }: Terminal): Promise<Stock> {
  const lists: Record<string, unknown[]> = {};
  for (const list of [...LISTS, 'voyages']) lists[list] = await office.list(`/${list}`);
  const lines: ManifestLine[] = [];
  for (const id of port.voyageIds)
    lines.push(...(await office.list<ManifestLine>(`/manifest-lines?voyageId=${id}`)));
  const { items: events } = await office.call<EventPage>('GET', '/events?limit=10000');
  return { ...(lists as Omit<Stock, 'lines' | 'events'>), lines, events };
}
