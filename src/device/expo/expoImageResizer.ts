import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '../../domain/errors';
import { TaskQueue } from '../../domain/taskQueue';
import type { ImageFile, ImageResizer } from '../images';

import { classifyWriteError } from './nativeErrors';

const JPEG_QUALITY = 0.7;

// A decoded photo can take 200 MB, so only one is in memory at a time.
const resizeQueue = new TaskQueue();

async function renderScaledImage(uri: string, maxWidth: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded width decides: a picker's width may be 0, and `resize` also enlarges.
    const original = await context.renderAsync();
    if (original.width <= maxWidth) return original;
    original.release();
    return await context.resize({ width: maxWidth }).renderAsync();
  } catch (cause) {
    throw new AppError('imageUnreadable', `Decoding failed: uri=${uri}`, { cause });
  } finally {
    context.release();
  }
}

// Encoding the bitmap anew drops the source's metadata, including its GPS position.
async function saveJpeg(image: ImageRef): Promise<ImageFile> {
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } catch (error) {
    throw classifyWriteError(error);
  } finally {
    image.release();
  }
}

export const expoImageResizer: ImageResizer = {
  resizeImage: (source, maxWidth) =>
    resizeQueue.run(async () => saveJpeg(await renderScaledImage(source.uri, maxWidth))),
};
