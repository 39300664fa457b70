import { countTally, type ShiftCounts } from '@port-tally/domain';
import type { HandoverSummary } from '../api/quay';
import type { Post } from '../core';
import { draftsAt } from './incidents';
import { openIncidents, openWeighings, ticketsWhere, viewTally } from './views';

/** One shift's own share of the tally, by the same rule as the whole. */
export function countShift({ book, store, shift }: Post): ShiftCounts {
  const { shelf, index } = book;
  const counted = <Each extends { id: string }>(records: Map<string, Each>): Each[] =>
    [...records.values()].filter(({ id }) => book.isCounted(id));
  const ofShift = ({ shiftId }: { shiftId: string | null }): boolean => shiftId === shift.id;

  const scans = counted(shelf.scans).filter(ofShift);
  const standing = scans.flatMap(({ id }) => index.standing.get(id) ?? []);
  const incidents = counted(shelf.incidents).filter(ofShift);
  const tickets = counted(shelf.tickets).filter((ticket) => ofShift(ticket) && ticket.status !== 'void');
  const none = { lines: shelf.lines, corrections: [], incidents: [], tickets: [] };
  const cargo = countTally({ ...none, scans: standing, incidents: counted(shelf.incidents) }).totals;
  const weighed = tickets.flatMap(({ scanId }) => shelf.scans.get(scanId ?? '') ?? []);
  const driverIds = scans.flatMap(({ driverId }) => driverId ?? []);
  const { queued, failed, refused } = store.outbox.counts;

  return {
    scans: standing.length,
    vehicles: cargo.talliedUnits,
    pieces: cargo.talliedPieces,
    unmanifested: cargo.unmanifestedCount,
    voided: scans.filter(({ codeType }) => codeType !== 'licence').length - standing.length,
    drivers: new Set(driverIds.map((id) => shelf.drivers.get(id)?.licenceIdHash || id)).size,
    photos: [...scans, ...incidents, ...tickets].reduce((sum, { photoIds }) => sum + photoIds.length, 0),
    tickets: tickets.length,
    netKg: countTally({ ...none, scans: weighed, tickets }).totals.talliedKg,
    incidents: incidents.length,
    unsynced: queued + failed + refused,
  };
}

/** A closed shift shows the counts that it was handed over with, beside what is open now. */
export function summarise(post: Post): HandoverSummary {
  const { site, voyage, store } = post;
  const shift = store.directory.shifts.get(post.shift.id) ?? post.shift;
  return {
    shift,
    site,
    voyage,
    counts: shift.counts ?? countShift(post),
    tally: viewTally(post),
    openIncidents: openIncidents(post),
    openWeighings: openWeighings(post),
    tickets: ticketsWhere(post, ({ shiftId, status }) => shiftId === shift.id && status !== 'void'),
    drafts: draftsAt(post),
    asOf: store.notes.pulls[voyage.id]?.asOf ?? null,
  };
}
