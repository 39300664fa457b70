import {
  carKey,
  countTally,
  tallyDifference,
  type Incident,
  type Scan,
  type TallyRecords,
} from '@port-tally/domain';
import { findOpenHolds } from '../../repositories/cargo/incidents';
import { codeHash } from '../../repositories/code-hashes';
import { addToStoredTally } from '../../repositories/stored-tally';
import type { TallyBook } from './tally-book';

const HOLD_FLAGS = ['recorded-despite-hold', 'loaded-before-hold-arrived'];

function voyageIdsOf(records: readonly { voyageId: string | null }[]): Set<string> {
  const ids = new Set<string>();
  for (const { voyageId } of records) if (voyageId !== null) ids.add(voyageId);
  return ids;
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

/** Records that were read but not touched count the same on both sides, and so cancel out. */
async function storeTallyChange(book: TallyBook, voyageId: string): Promise<void> {
  const onVoyage = <Item extends { voyageId: string | null }>(items: Item[]): Item[] =>
    items.filter((item) => item.voyageId === voyageId);
  const recordsAt = (moment: 'before' | 'now'): TallyRecords => ({
    lines: book.manifest(voyageId).byId,
    scans: onVoyage(book.scans[moment]()),
    corrections: onVoyage(book.corrections[moment]()),
    incidents: onVoyage(book.incidents[moment]()),
    tickets: onVoyage(book.tickets[moment]()),
  });
  const change = tallyDifference(countTally(recordsAt('now')), countTally(recordsAt('before')));
  await addToStoredTally(book.tx, voyageId, change);
}

function isOpenHold({ category, status }: Incident): boolean {
  return category === 'hold' && status === 'open';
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
  const voyageIds = voyageIdsOf([
    ...scans.changed(),
    ...corrections.changed(),
    ...incidents.changed(),
    ...tickets.changed(),
  ]);
  await book.loadManifests(voyageIds);
  await loadRelatedRecords(book);
  for (const voyageId of voyageIds) await storeTallyChange(book, voyageId);
  await flagCargoUnderHold(book);
  await book.save();
}
