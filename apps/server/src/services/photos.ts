import { LIMITS, type Photo } from '@port-tally/domain';
import { fileTypeFromBuffer } from 'file-type';
import { scopeOf, type ServerContext } from '../context';
import type { Scope } from '../db/connection';
import { toInstant } from '../db/times';
import { Failure, found } from '../failure';
import { PHOTOS } from '../repositories/cargo/photos';
import { findRecords, saveRecords } from '../repositories/cargo/record-table';
import { requireSite, type Caller, type UserCaller } from './access';
import { audited } from './audited';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const NOT_ANNOUNCED = `No record names this photo. Send its record first; one record takes at most ${LIMITS.photosPerRecord} photos.`;

async function findPhoto(scope: Scope, id: string): Promise<Photo | undefined> {
  return (await findRecords(scope, PHOTOS, 'id', [id]))[0];
}

async function readBytes(
  { photos }: ServerContext,
  { orgId, sealer }: Scope,
  id: string,
): Promise<Buffer | null> {
  const sealed = await photos.get(orgId, id);
  return sealed && sealer.openBytes('photos', id, sealed);
}

/** Goes by the bytes, never by the declared type, since a browser will be shown them. */
async function imageTypeOf(bytes: Buffer): Promise<string> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type && IMAGE_TYPES.includes(type.mime)) return type.mime;
  throw new Failure('unsupported_type', 'A photo must be a JPEG, PNG or WebP image.');
}

function markStored(
  context: ServerContext,
  caller: UserCaller,
  id: string,
  contentType: string,
): Promise<Photo> {
  return audited(context, caller, async (tx) => {
    const photo = found(await findPhoto(tx, id));
    if (photo.storedAt !== null) return photo;
    const { siteId, voyageId, parentType, parentId } = photo;
    const seq = tx.audit({
      action: 'photo.stored',
      entityType: 'photo',
      entityId: id,
      siteId,
      voyageId,
      detail: { parentType, parentId },
    });
    await saveRecords(tx, PHOTOS, [{ item: { ...photo, storedAt: toInstant(tx.now), contentType }, seq }]);
    return found(await findPhoto(tx, id));
  });
}

/** The file is on disk before the record says so, so a crash between the two only asks for a repeat. */
export async function storePhoto(
  context: ServerContext,
  caller: UserCaller,
  id: string,
  bytes: Buffer,
): Promise<Photo> {
  const scope = await scopeOf(context, caller);
  const photo = await findPhoto(scope, id);
  if (!photo) throw new Failure('parent_not_synced', NOT_ANNOUNCED);
  if (photo.userId !== caller.userId)
    throw new Failure('forbidden', 'Only the person who took a photo may send it.');
  const contentType = await imageTypeOf(bytes);

  const kept = photo.storedAt === null ? null : await readBytes(context, scope, id);
  if (kept?.equals(bytes)) return photo;
  if (kept) throw new Failure('conflict', 'A different photo is already stored under this id.');
  await context.photos.put(scope.orgId, id, scope.sealer.sealBytes('photos', id, bytes));
  return markStored(context, caller, id, contentType);
}

export async function readPhoto(
  context: ServerContext,
  caller: Caller,
  id: string,
): Promise<{ contentType: string; bytes: Buffer }> {
  const scope = await scopeOf(context, caller);
  const { siteId, contentType } = found(await findPhoto(scope, id));
  requireSite(caller, siteId, 'read');
  const bytes = contentType === null ? null : await readBytes(context, scope, id);
  if (contentType === null || bytes === null)
    throw new Failure('not_found', 'This photo has not arrived from its handheld yet.');
  return { contentType, bytes };
}
