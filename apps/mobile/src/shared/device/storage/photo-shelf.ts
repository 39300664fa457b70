import type { PhotoLocker } from '@port-tally/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { ruggedHandheld } from '../rugged-handheld';

// Not the cache folder, which Android empties when storage runs low.
const folder = new Directory(Paths.document, 'photos');

export const photoShelf: PhotoLocker = {
  async put(photoId, bytes) {
    folder.create({ idempotent: true });
    const file = new File(folder, photoId);
    file.write(bytes);
    // The record that names this photo is committed next, and a pulled battery must not part them.
    await ruggedHandheld?.flushFile(file.uri);
  },
  async get(photoId) {
    const file = new File(folder, photoId);
    return file.exists ? file.bytes() : null;
  },
  async remove(photoId) {
    const file = new File(folder, photoId);
    if (file.exists) file.delete();
  },
  list: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
};
