import {
  carKey,
  countTally,
  isOpenHold,
  tallyDifference,
  type Incident,
  type Scan,
  type Tally,
} from '@port-tally/domain';
import { groupBy } from '../../collections';
import { findOpenHolds } from '../../repositories/cargo/incidents';
import { codeHash } from '../../repositories/code-hashes';
import { addToStoredTally } from '../../repositories/stored-tally';
import type { TallyBook } from './tally-book';

const HOLD_FLAGS = ['recorded-despite-hold', 'loaded-before-hold-arrived'];

function byVoyage<Item extends { voyageId: string | null }>(items: readonly Item[]): Map<string, Item[]> {
  return groupBy(items, ({ voyageId }) => voyageId);
}

/** Reads every other record that bears on the count of a car or lift that the batch touched. */
async function loadRelatedRecords(book: TallyBook): Promise<void> {
  const linking = [...book.corrections.changed(), ...book.incidents.changed(), ...book.tickets.changed()];
  await book.scans.load(
    'id',
    linking.map(({ scanId }) => scanId),
  );
  const touched = book.scans.changed().concat(linking.flatMap(({ scanId }) => book.scans.get(scanId) ?? []));

  const lineIds = book.incidents
    .changed()
    .filter(isOpenHold)
    .map(({ manifestLineId }) => manifestLineId);
  const codeHashes: string[] = [];
  for (const scan of touched) {
    const manifest = book.manifest(scan.voyageId);
    const car = carKey(scan, manifest.byId);
    if (car === null) continue;
    if (car === scan.manifestLineId) {
      lineIds.push(car);
    } else {
      codeHashes.push(codeHash(book.tx, scan.value));
      for (const line of manifest.linesFor(scan.value)) lineIds.push(line.id);
    }
  }
  await book.scans.load('manifest_line_id', lineIds);
  await book.scans.load('code_hash', codeHashes);

  const storedScanIds = book.scans.before().map(({ id }) => id);
  await book.corrections.load('scan_id', storedScanIds);
  await book.incidents.load('scan_id', storedScanIds);
}

function tallyByVoyage(book: TallyBook, moment: 'before' | 'now'): (voyageId: string) => Tally {
  const scans = byVoyage(book.scans[moment]());
  const corrections = byVoyage(book.corrections[moment]());
  const incidents = byVoyage(book.incidents[moment]());
  const tickets = byVoyage(book.tickets[moment]());
  return (voyageId) =>
    countTally({
      lines: book.manifest(voyageId).byId,
      scans: scans.get(voyageId) ?? [],
      corrections: corrections.get(voyageId) ?? [],
      incidents: incidents.get(voyageId) ?? [],
      tickets: tickets.get(voyageId) ?? [],
    });
}

/** Records that were read but not touched count the same on both sides, and so cancel out. */
async function storeTallyChanges(book: TallyBook, voyageIds: ReadonlySet<string>): Promise<void> {
  const [before, now] = [tallyByVoyage(book, 'before'), tallyByVoyage(book, 'now')];
  for (const id of voyageIds) await addToStoredTally(book.tx, id, tallyDifference(now(id), before(id)));
}

/** A hold covers its line, or the car or label that its scan read. */
function cargoKey({ voyageId, manifestLineId, value }: Scan): string {
  return manifestLineId ?? `${voyageId}/${value}`;
}

/** Flags cargo scanned after a hold was placed, by a handheld that had not heard. Either may arrive first. */
async function flagCargoUnderHold(book: TallyBook): Promise<void> {
  for (const siteId of new Set(book.scans.changed().map((scan) => scan.siteId))) {
    book.incidents.include(await findOpenHolds(book.tx, siteId));
  }
  const holds = book.incidents.now().filter(isOpenHold);
  if (holds.length === 0) return;
  await book.scans.load(
    'id',
    holds.map(({ scanId }) => scanId),
  );

  const earliestHold = new Map<string | null, Incident>();
  for (const hold of holds.sort((a, b) => b.capturedAt.localeCompare(a.capturedAt))) {
    const scan = book.scans.get(hold.scanId);
    earliestHold.set(scan ? cargoKey(scan) : hold.manifestLineId, hold);
  }
  for (const scan of book.scans.now()) {
    const hold = earliestHold.get(cargoKey(scan));
    if (!hold || scan.capturedAt <= hold.capturedAt || scan.id === hold.scanId || scan.codeType === 'licence')
      continue;
    if (scan.flags.some((flag) => HOLD_FLAGS.includes(flag))) continue;
    const { id: entityId, siteId, voyageId } = scan;
    const detail = { flags: ['loaded-before-hold-arrived'], incidentId: hold.id };
    const seq = book.tx.audit({
      action: 'scan.flagged',
      entityType: 'scan',
      entityId,
      siteId,
      voyageId,
      detail,
      author: scan,
    });
    book.scans.put({ ...scan, flags: [...scan.flags, ...detail.flags] }, seq);
    book.raiseException('loaded-before-hold-arrived', scan);
  }
}

/** Brings the stored totals level with the book's changes, then saves them all. */
export async function closeBook(book: TallyBook): Promise<void> {
  const { scans, corrections, incidents, tickets } = book;
  const changed = [
    ...scans.changed(),
    ...corrections.changed(),
    ...incidents.changed(),
    ...tickets.changed(),
  ];
  const voyageIds = new Set(byVoyage(changed).keys());
  await book.loadManifests(voyageIds);
  await loadRelatedRecords(book);
  await storeTallyChanges(book, voyageIds);
  await flagCargoUnderHold(book);
  await book.save();
}
