import type { Correction, Scan } from '@port-tally/domain';
import type { RecordTable } from './record-table';
import { captureFromRow, captureToRow, codeHash, tailHash, toList } from './row-parts';

export const SCANS: RecordTable<'scans', Scan> = {
  name: 'scans',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<Pick<Scan, 'value' | 'holdPosition'>>('scans', row.id, row.sealed),
    shiftId: row.shift_id,
    voyageId: row.voyage_id,
    codeType: row.code_type,
    entry: row.entry,
    manifestLineId: row.manifest_line_id,
    unmanifested: row.code_type !== 'licence' && row.manifest_line_id === null,
    quantity: row.quantity,
    driverId: row.driver_id,
    photoIds: toList(row.photo_ids),
  }),
  toRow(keys, scan, changedSeq) {
    const { value, holdPosition } = scan;
    const hashed = value !== '' && (scan.codeType !== 'vin' || scan.unmanifested);
    return {
      ...captureToRow(keys, scan, changedSeq),
      voyage_id: scan.voyageId,
      shift_id: scan.shiftId,
      code_type: scan.codeType,
      entry: scan.entry,
      code_hash: hashed ? codeHash(keys, value) : null,
      tail_hash: hashed ? tailHash(keys, value) : null,
      manifest_line_id: scan.manifestLineId,
      quantity: scan.quantity,
      driver_id: scan.driverId,
      photo_ids: scan.photoIds.join(' '),
      sealed: keys.sealer.seal('scans', scan.id, { value, holdPosition }),
    };
  },
};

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
  toRow: (keys, { reason, holdPosition, ...correction }, changedSeq) => ({
    ...captureToRow(keys, correction, changedSeq),
    voyage_id: correction.voyageId,
    scan_id: correction.scanId,
    action: correction.action,
    quantity: correction.quantity,
    sealed: keys.sealer.seal('corrections', correction.id, { reason, holdPosition }),
  }),
};
