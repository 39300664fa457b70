import type { DescribedEvent } from '@port-tally/domain';

/**
 * Moves each photo onto the event that captured its record, so that a scan with six photos is one entry
 * and not thirteen. A photo whose record is not among the events keeps an entry of its own.
 */
export function foldPhotos(events: readonly DescribedEvent[]): DescribedEvent[] {
  const folded: DescribedEvent[] = [];
  const placeOfRecord = new Map<unknown, number>();

  for (const event of events) {
    const isPhoto = event.entityType === 'photo';
    const recordId = isPhoto ? event.detail?.parentId : event.entityId;
    const place = placeOfRecord.get(recordId) ?? folded.length;
    const holder = folded[place];

    if (!holder) {
      placeOfRecord.set(recordId, place);
      folded.push(event);
      continue;
    }
    const photos = [...holder.context.photos, ...event.context.photos];
    folded[place] = withPhotos(holder, [...new Map(photos.map((photo) => [photo.id, photo])).values()]);
    if (!isPhoto) folded.push(withPhotos(event, []));
  }
  return folded;
}

function withPhotos(event: DescribedEvent, photos: DescribedEvent['context']['photos']): DescribedEvent {
  return { ...event, context: { ...event.context, photos } };
}
