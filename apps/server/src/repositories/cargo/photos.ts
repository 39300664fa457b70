import type { Photo } from '@port-tally/domain';
import { toInstant } from '../../db/times';
import type { RecordTable } from './record-table';

export const PHOTOS: RecordTable<'photos', Photo> = {
  name: 'photos',
  fromRow: (_scope, row) => ({
    id: row.id,
    siteId: row.site_id,
    voyageId: row.voyage_id,
    userId: row.user_id,
    deviceId: row.device_id,
    parentType: row.parent_type,
    parentId: row.parent_id,
    takenAt: toInstant(row.taken_at),
    storedAt: toInstant(row.stored_at),
    contentType: row.content_type,
    remotePath: row.stored_at === null ? null : `/photos/${row.id}`,
  }),
  toRow: ({ orgId }, photo, changedSeq) => ({
    org_id: orgId,
    id: photo.id,
    site_id: photo.siteId,
    voyage_id: photo.voyageId,
    user_id: photo.userId,
    device_id: photo.deviceId,
    parent_type: photo.parentType,
    parent_id: photo.parentId,
    taken_at: Date.parse(photo.takenAt),
    stored_at: photo.storedAt === null ? null : Date.parse(photo.storedAt),
    content_type: photo.contentType,
    changed_seq: changedSeq,
  }),
};
