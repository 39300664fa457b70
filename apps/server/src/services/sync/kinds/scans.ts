import { settleLine, type Scan } from '@port-tally/domain';
import { toInstant } from '../../../db/times';
import { licenceDigest } from '../../../repositories/cargo/drivers';
import {
  audit,
  begunAt,
  named,
  namedVoyage,
  checkRightToAlter,
  shiftOf,
  stampOf,
  type Entry,
  type Planned,
} from '../entry';

const CORRECTION_EVENTS = {
  mistake: 'scan.voided',
  'taken-off': 'scan.taken-off',
  amend: 'scan.amended',
} as const;

function recordScan(entry: Entry<'scan'>): void {
  const { book, author, write } = entry;
  const { record, flags } = write;
  const line = settleLine(book.manifest(record.voyageId), record);
  if (record.confirmed) flags.push(record.confirmed === 'hold' ? 'recorded-despite-hold' : 'rescan');
  const scan: Scan = {
    id: record.id,
    siteId: record.siteId,
    userId: author.userId,
    deviceId: author.deviceId,
    capturedAt: toInstant(write.at),
    flags,
    shiftId: record.shiftId,
    voyageId: record.voyageId,
    codeType: record.codeType,
    value: record.value,
    entry: record.entry,
    manifestLineId: line?.id ?? null,
    unmanifested: record.codeType !== 'licence' && !line,
    holdPosition: record.holdPosition,
    quantity: record.quantity,
    // The driver may still be in a colleague's queue, and a car is never left untallied for that.
    driverId: record.driverId,
    photoIds: record.photoIds,
  };
  book.scans.put(scan, audit(entry, 'scan.recorded', scan));

  const isLineAsSent = record.manifestLineId === null || record.manifestLineId === scan.manifestLineId;
  if (write.asSent && isLineAsSent && flags.length === 0) book.scansAsSent.add(scan);
  if (record.confirmed === 'hold') book.raiseException('recorded-despite-hold', scan);
  if (scan.codeType !== 'licence') {
    book.captures.push({ kind: 'scans', siteId: scan.siteId, userId: scan.userId, at: write.at });
  }
}

export function planScan(entry: Entry<'scan'>): Planned {
  const { record } = entry.write;
  namedVoyage(entry, record.voyageId, record.siteId);
  const shift = shiftOf(entry, record, record.shiftId);
  return { place: record, begunAt: begunAt(entry, shift), apply: () => recordScan(entry) };
}

export function planScanDriver(entry: Entry<'scan-driver'>): Planned {
  const { scans } = entry.book;
  const { id, driverId } = entry.write.record;
  const scan = named(entry, scans, id);
  if (scan.driverId === driverId) return 'duplicate';
  const detail = { driverId, previousDriverId: scan.driverId };
  return {
    place: scan,
    apply: () => scans.put({ ...scan, driverId }, audit(entry, 'scan.driver-assigned', scan, detail)),
  };
}

export function planCorrection(entry: Entry<'correction'>): Planned {
  const { record } = entry.write;
  const scan = named(entry, entry.book.scans, record.scanId);
  const doubt = checkRightToAlter(entry, scan);
  return {
    place: scan,
    doubt,
    apply() {
      const seq = audit(entry, CORRECTION_EVENTS[record.action], scan, { correctionId: record.id });
      entry.book.corrections.put(
        { ...record, ...stampOf(entry), siteId: scan.siteId, voyageId: scan.voyageId },
        seq,
      );
    },
  };
}

export function planDriver(entry: Entry<'driver'>): Planned {
  const { book, write } = entry;
  const { id, siteId, voyageId, licenceIdHash, name } = write.record;
  namedVoyage(entry, voyageId, siteId);
  return {
    place: write.record,
    apply() {
      // A late copy of someone who has been erased comes here without name or hash.
      const digest = licenceIdHash === '' ? null : licenceDigest(book.tx, licenceIdHash);
      const driver = { orgId: book.tx.orgId, licenceIdHash, name, licenceDigest: digest };
      book.drivers.put({ ...driver, id, siteId }, audit(entry, 'driver.added', write.record));
    },
  };
}
