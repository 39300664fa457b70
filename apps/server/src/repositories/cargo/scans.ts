import type { Correction, Scan } from '@port-tally/domain';
import { toBit, type Scope } from '../../db/connection';
import type { ScanRow } from '../../db/schema/cargo-records';
import { codeHash, endingHash } from '../code-hashes';
import type { RecordTable } from './record-table';
import { captureFromRow, captureToRow, toList } from './row-parts';

function toScan({ sealer }: Scope, row: ScanRow): Scan {
  const { value, holdPosition } = sealer.open<Pick<Scan, 'value' | 'holdPosition'>>(
    'scans',
    row.id,
    row.sealed,
  );
  return Object.assign(captureFromRow(row), {
    shiftId: row.shift_id,
    voyageId: row.voyage_id,
    codeType: row.code_type,
    value,
    entry: row.entry,
    manifestLineId: row.manifest_line_id,
    unmanifested: row.code_type !== 'licence' && row.manifest_line_id === null,
    holdPosition,
    quantity: row.quantity,
    driverId: row.driver_id,
    photoIds: toList(row.photo_ids),
  });
}

function toRow(scope: Scope, scan: Scan, changedSeq: number, asSent = false): ScanRow {
  const { value, holdPosition } = scan;
  const hashed = value !== '' && (scan.codeType !== 'vin' || scan.unmanifested);
  return Object.assign(captureToRow(scope, scan, changedSeq), {
    voyage_id: scan.voyageId,
    shift_id: scan.shiftId,
    code_type: scan.codeType,
    entry: scan.entry,
    code_hash: hashed ? codeHash(scope, value) : null,
    tail_hash: hashed ? endingHash(scope, value) : null,
    manifest_line_id: scan.manifestLineId,
    quantity: scan.quantity,
    driver_id: scan.driverId,
    photo_ids: scan.photoIds.join(' '),
    as_sent: toBit(asSent),
    sealed: scope.sealer.seal('scans', scan.id, { value, holdPosition }),
  });
}

export const SCANS: RecordTable<'scans', Scan> = { name: 'scans', fromRow: toScan, toRow };

/** As `SCANS`, marking the scans in `asSent`. Any change makes a new object, which is not in the set. */
export function scansMarking(asSent: ReadonlySet<Scan>): RecordTable<'scans', Scan> {
  return { ...SCANS, toRow: (scope, scan, changedSeq) => toRow(scope, scan, changedSeq, asSent.has(scan)) };
}

export const CORRECTIONS: RecordTable<'corrections', Correction> = {
  name: 'corrections',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<Pick<Correction, 'reason' | 'holdPosition'>>('corrections', row.id, row.sealed),
    voyageId: row.voyage_id,
    scanId: row.scan_id,
    action: row.action,
    quantity: row.quantity,
  }),
  toRow: (scope, { reason, holdPosition, ...correction }, changedSeq) => ({
    ...captureToRow(scope, correction, changedSeq),
    voyage_id: correction.voyageId,
    scan_id: correction.scanId,
    action: correction.action,
    quantity: correction.quantity,
    sealed: scope.sealer.seal('corrections', correction.id, { reason, holdPosition }),
  }),
};
