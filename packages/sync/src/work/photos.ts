import { LIMITS } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { Photos } from '../api/scanning';
import { postOf, type Core, type Post } from '../core';
import { notSaved } from '../runtime/runtime';
import { found, takeTurn } from './capture';
import { draftsAt } from './incidents';

/** Puts a photo in the locker, before anything names it. Call during a turn. */
export async function sealPhoto(
  core: Core,
  parent: { photoIds: string[] },
  jpeg: Uint8Array,
): Promise<string> {
  if (parent.photoIds.length >= LIMITS.photosPerRecord) throw new DeviceRefusal('too-many-photos');
  if (jpeg.length > LIMITS.photoBytes) throw new DeviceRefusal('photo-too-large');
  const { photos } = core.runtime.ports;
  const id = core.runtime.newRecordId();
  await photos.put(id, jpeg).catch(notSaved);
  return id;
}

/** The locker also holds other sites' photos, which this clerk may not see. */
function isOfVoyage(post: Post, photoId: string): boolean {
  const { shelf } = post.book;
  const parents = [
    ...draftsAt(post),
    ...shelf.incidents.values(),
    ...shelf.tickets.values(),
    ...shelf.scans.values(),
  ];
  return parents.some(({ photoIds }) => photoIds.includes(photoId));
}

export function createPhotos(core: Core): Photos {
  return {
    add: (parent, jpeg) =>
      takeTurn(core, async ({ book, capture }) => {
        const { parentType, parentId } = parent;
        const record = found(book.shelf[`${parentType}s`].get(parentId));
        const id = await sealPhoto(core, record, jpeg);
        const label =
          'truckPlate' in record ? record.truckPlate : book.labelOf({ scanId: parentId, ...record });
        await capture({
          writes: [{ kind: 'photo', record: { id, parentType, parentId } }],
          partOf: parentId,
          label,
        });
        return id;
      }),
    async read(photoId) {
      const post = postOf(core);
      const kept =
        post && isOfVoyage(post, photoId)
          ? await core.runtime.ports.photos.get(photoId).catch(() => null)
          : null;
      return (
        kept ?? core.client.requestBytes({ path: `/photos/${encodeURIComponent(photoId)}` }).catch(() => null)
      );
    },
  };
}
