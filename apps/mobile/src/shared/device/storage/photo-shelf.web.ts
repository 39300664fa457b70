import type { PhotoLocker } from '@port-tally/sync';
import { del, get, keys, set } from 'idb-keyval';
import { durableStore } from './browser-store';

const store = durableStore('port-tally-photos');

export const photoShelf: PhotoLocker = {
  put: (photoId, bytes) => set(photoId, bytes, store),
  get: async (photoId) => (await get<Uint8Array>(photoId, store)) ?? null,
  remove: (photoId) => del(photoId, store),
  list: () => keys<string>(store),
};
