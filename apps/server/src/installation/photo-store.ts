import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { replacePrivateFile } from './private-file';
import { errorCode } from './setup-error';

/** Keeps photos that the caller has already sealed. */
export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(orgId: string, photoId: string, sealed: Buffer): Promise<void>;
  get(orgId: string, photoId: string): Promise<Buffer | null>;
  remove(orgId: string, photoId: string): Promise<void>;
}

const SAFE_NAME = /^[\w-]+$/;

export function photosInFolder(folder: string): PhotoStore {
  const pathOf = (orgId: string, photoId: string): string => {
    if (!SAFE_NAME.test(orgId) || !SAFE_NAME.test(photoId)) throw new Error('A photo is filed by ids alone');
    // Spread by the id's last two characters, so that years of photos never share one folder.
    return join(folder, orgId, photoId.slice(-2), photoId);
  };
  return {
    put: (orgId, photoId, sealed) => replacePrivateFile(pathOf(orgId, photoId), sealed),
    get: (orgId, photoId) =>
      readFile(pathOf(orgId, photoId)).catch((error: unknown) => {
        if (errorCode(error) === 'ENOENT') return null;
        throw error;
      }),
    remove: (orgId, photoId) => rm(pathOf(orgId, photoId), { force: true }),
  };
}

export function photosInMemory(): PhotoStore {
  const photos = new Map<string, Buffer>();
  return {
    async put(orgId, photoId, sealed) {
      photos.set(`${orgId}/${photoId}`, sealed);
    },
    get: async (orgId, photoId) => photos.get(`${orgId}/${photoId}`) ?? null,
    async remove(orgId, photoId) {
      photos.delete(`${orgId}/${photoId}`);
    },
  };
}
