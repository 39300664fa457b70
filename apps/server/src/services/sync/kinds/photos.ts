import { LIMITS, type Photo } from '@port-tally/domain';
import { toInstant } from '../../../db/times';
import type { TimedWrite } from '../../../repositories/cargo/held-writes';
import { audit, named, Refusal, type Entry, type Place, type Planned } from '../entry';

type Parent = Place & { id: string; photoIds: string[] };
type Announced = Pick<Photo, 'id' | 'parentType' | 'parentId'>;

/** The photos whose bytes will follow this write. */
export function photosOf({ kind, record }: TimedWrite): Announced[] {
  if (kind === 'photo') return [record];
  if (kind !== 'scan' && kind !== 'ticket' && kind !== 'incident') return [];
  return record.photoIds.map((id) => ({ id, parentType: kind, parentId: record.id }));
}

/** Lets the photos of an accepted or held write be uploaded. */
export function expectPhotos({ book, author, write }: Entry, { siteId, voyageId }: Place): void {
  for (const { id, parentType, parentId } of photosOf(write)) {
    if (book.photos.get(id)) continue;
    const { userId, deviceId } = author;
    const awaited = { takenAt: toInstant(write.at), storedAt: null, contentType: null, remotePath: null };
    book.photos.put(
      { id, parentType, parentId, siteId, voyageId, userId, deviceId, ...awaited },
      book.tx.nextSeq(),
    );
  }
}

function planAttachment<Item extends Parent>(
  entry: Entry<'photo'>,
  parents: { get(id: string): Item | undefined; put(item: Item, seq: number): void },
): Planned {
  const { id, parentType, parentId } = entry.write.record;
  const parent = named(entry, parents, parentId);
  if (parent.photoIds.includes(id)) return 'duplicate';
  if (parent.photoIds.length >= LIMITS.photosPerRecord) throw new Refusal('too_many_photos');
  return {
    place: parent,
    apply() {
      const seq = audit(entry, 'photo.attached', { ...parent, id }, { parentType, parentId });
      parents.put({ ...parent, photoIds: [...parent.photoIds, id] }, seq);
    },
  };
}

export function planPhoto(entry: Entry<'photo'>): Planned {
  const { parentType } = entry.write.record;
  if (parentType === 'scan') return planAttachment(entry, entry.book.scans);
  return parentType === 'ticket'
    ? planAttachment(entry, entry.book.tickets)
    : planAttachment(entry, entry.book.incidents);
}
