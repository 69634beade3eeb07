import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Resolves to a new JPEG File in the cache directory whose longer side is at most `maxSize` pixels.
 * Decoding applies the EXIF rotation to the pixels, and encoding writes none of the source's
 * metadata, so the result is upright and has no GPS position.
 */
export async function encodeJpeg(sourceUri, maxSize) {
  const original = await renderImage(sourceUri);
  let resized = null;
  try {
    const { width, height } = original;
    if (Math.max(width, height) > maxSize) {
      resized = await renderImage(
        original,
        width >= height ? { width: maxSize } : { height: maxSize },
      );
    }
    const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return new File((await (resized ?? original).saveAsync(saveOptions)).uri);
  } finally {
    // A decoded camera photo holds about 48 MB, too much to leave to the garbage collector.
    resized?.release();
    original.release();
  }
}
