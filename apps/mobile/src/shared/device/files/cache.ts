import { Directory, Paths, type File } from 'expo-file-system';

export const SHARED_FOLDER = 'Shared';

/** Ours, then those where Expo's modules write readable copies. */
const FOLDERS = [SHARED_FOLDER, 'Camera', 'ImageManipulator', 'Print', 'DocumentPicker'];

export function readOnce(file: File): Promise<Uint8Array> {
  return file.bytes().finally(() => file.delete());
}

/** Removes what a launch that was killed halfway through a photo or a share left behind. */
export async function sweepCache(): Promise<void> {
  const folders = FOLDERS.map((name) => new Directory(Paths.cache, name));
  // One that cannot be removed must not stop the launch.
  await Promise.allSettled(folders.map(async (folder) => folder.exists && folder.delete()));
}
