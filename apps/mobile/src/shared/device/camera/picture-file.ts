import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { readOnce } from '../files/cache';
import type { Picture } from './lens';

// A bitmap is 10 MB or more that the garbage collector cannot see, so each is released by hand.
function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Loads the file that the camera wrote to the cache, and deletes it. */
export async function pictureFrom(uri: string): Promise<Picture> {
  const original = await render(ImageManipulator.manipulate(uri)).finally(() => new File(uri).delete());
  return {
    width: original.width,
    height: original.height,
    async toJpeg(scale, quality) {
      const width = Math.round(original.width * scale);
      const resized = await render(ImageManipulator.manipulate(original).resize({ width }));
      const saved = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release());
      return readOnce(new File(saved.uri));
    },
    discard: () => original.release(),
  };
}
