import type { Incident } from '@port-tally/domain';
import type { Scope } from '../../db/connection';
import type { RecordTable } from './record-table';
import { captureFromRow, captureToRow, toList } from './row-parts';

export const INCIDENTS: RecordTable<'incidents', Incident> = {
  name: 'incidents',
  fromRow: ({ sealer }, row) => ({
    ...captureFromRow(row),
    ...sealer.open<Pick<Incident, 'note' | 'closingNote'>>('incidents', row.id, row.sealed),
    voyageId: row.voyage_id,
    shiftId: row.shift_id,
    category: row.category,
    scanId: row.scan_id,
    manifestLineId: row.manifest_line_id,
    quantity: row.quantity,
    photoIds: toList(row.photo_ids),
    status: row.status,
    releasedBy: row.released_by,
  }),
  toRow: (scope, { note, closingNote, ...incident }, changedSeq) => ({
    ...captureToRow(scope, incident, changedSeq),
    voyage_id: incident.voyageId,
    shift_id: incident.shiftId,
    category: incident.category,
    status: incident.status,
    scan_id: incident.scanId,
    manifest_line_id: incident.manifestLineId,
    quantity: incident.quantity,
    released_by: incident.releasedBy,
    photo_ids: incident.photoIds.join(' '),
    sealed: scope.sealer.seal('incidents', incident.id, { note, closingNote }),
  }),
};

export async function findOpenHolds(scope: Scope, siteId: string): Promise<Incident[]> {
  const rows = await scope.db
    .selectFrom('incidents')
    .selectAll()
    .where('org_id', '=', scope.orgId)
    .where('site_id', '=', siteId)
    .where('status', '=', 'open')
    .where('category', '=', 'hold')
    .execute();
  return rows.map((row) => INCIDENTS.fromRow(scope, row));
}
