import {
  byCaptureTime,
  hasValidCheckDigit,
  type Incident,
  inLineUnits,
  type LinePlan,
  lineProgress,
  type Scan,
  voyageProgress,
} from '@port-tally/domain';
import type { Live } from '../api/live';
import type { IncidentView, TicketView, WeighingView } from '../api/quay';
import type { SyncState } from '../api/queue';
import type { LineView, ScanView, VoyageTally } from '../api/scanning';
import { postOf, type Core, type Post } from '../core';

/** A live value of the open shift, which is `otherwise` while there is none. */
export function liveAtPost<Value>(
  core: Core,
  otherwise: NoInfer<Value>,
  compute: (post: Post) => Value,
): Live<Value> {
  return core.runtime.pulse.live(() => {
    const post = postOf(core);
    return post ? compute(post) : otherwise;
  });
}

/** Only a VIN has a check digit to fail. */
export function passesCheckDigit({ codeType, value }: Pick<Scan, 'codeType' | 'value'>): boolean {
  return codeType !== 'vin' || hasValidCheckDigit(value);
}

// An unchanged record keeps its view, so that a long list redraws only the rows that changed.
const scanViews = new WeakMap<Scan, ScanView>();
const lineViews = new WeakMap<LinePlan, LineView>();

export function viewScan({ book, store }: Post, stored: Scan): ScanView {
  const standing = book.index.standing.get(stored.id);
  const scan = standing ?? book.shelf.scans.get(stored.id) ?? stored;
  const line = book.shelf.lines.get(scan.manifestLineId ?? '') ?? null;
  const driverName = book.shelf.drivers.get(scan.driverId ?? '')?.name ?? null;
  const voided = !standing && book.isCounted(scan.id);
  const syncState = store.outbox.stateOf(scan.id);

  const known = scanViews.get(scan);
  if (
    known?.line === line &&
    known.driverName === driverName &&
    known.voided === voided &&
    known.syncState === syncState
  ) {
    return known;
  }
  const checkDigitOk = passesCheckDigit(scan);
  const view = { ...scan, line, driverName, voided, checkDigitOk, syncState };
  scanViews.set(scan, view);
  return view;
}

export function viewScans(post: Post, ids: readonly string[]): ScanView[] {
  return ids.flatMap((id) => post.book.shelf.scans.get(id) ?? []).map((scan) => viewScan(post, scan));
}

export function viewLine({ book }: Post, line: LinePlan): LineView {
  const tallied = inLineUnits(line.cargoType, book.index.tally.byLine.get(line.id) ?? 0);
  const held = book.holdOn(line.id) !== undefined;
  const known = lineViews.get(line);
  if (known?.progress.tallied === tallied && known.held === held) return known;
  const view = { ...line, progress: lineProgress({ ...line, tallied }), held };
  lineViews.set(line, view);
  return view;
}

export function viewTally({ book, voyage }: Post): VoyageTally {
  const totals = { ...book.index.tally.totals };
  return { totals, progress: voyageProgress({ ...voyage, ...totals }) };
}

export function withSyncState<Each extends { id: string }>(
  post: Post,
  record: Each,
): Each & { syncState: SyncState } {
  return { ...record, syncState: post.store.outbox.stateOf(record.id) };
}

export function viewIncident(post: Post, incident: Incident): IncidentView {
  const { shifts, voyages } = post.store.directory;
  const authorName = shifts.get(incident.shiftId ?? '')?.userName ?? null;
  const vesselName = voyages.get(incident.voyageId ?? '')?.vesselName ?? null;
  return { ...withSyncState(post, incident), authorName, vesselName, label: post.book.labelOf(incident) };
}

/** Newest first. */
export function openIncidents(post: Post): IncidentView[] {
  const open = [...post.book.shelf.incidents.values()].filter(({ status }) => status === 'open');
  return open
    .sort(byCaptureTime)
    .reverse()
    .map((incident) => viewIncident(post, incident));
}

/** Oldest first. */
export function openWeighings(post: Post): WeighingView[] {
  const open = [...post.book.shelf.weighings.values()].filter(({ status }) => status === 'open');
  return open.sort(byCaptureTime).map((weighing) => withSyncState(post, weighing));
}

/** Newest first. */
export function ticketsWhere(
  post: Post,
  wanted: (ticket: Omit<TicketView, 'syncState'>) => boolean,
): TicketView[] {
  const tickets = [...post.book.shelf.tickets.values()].filter(wanted);
  return tickets
    .sort(byCaptureTime)
    .reverse()
    .map((ticket) => withSyncState(post, ticket));
}
