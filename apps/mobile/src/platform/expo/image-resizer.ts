import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageResizer } from '../media-adapters';

// Decoding applies the EXIF orientation, and the saved JPEG has none of the source's metadata, such as its position.
export const imageResizer: ImageResizer = {
  async convertToJpeg(sourceUri, { calculateSize, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let source: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      source = await context.renderAsync();
      resized = await context.resize(calculateSize(source)).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      new File(sourceUri).delete();
      return uri;
    } finally {
      // The garbage collector would free these bitmaps too late for the next photo.
      source?.release();
      resized?.release();
      context.release();
    }
  },
};
