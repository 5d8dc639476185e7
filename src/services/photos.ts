import type { Device } from '../device/device';
import type { ImageFile } from '../device/images';
import { createTimestamp } from '../domain/dates';
import { AppError } from '../domain/errors';
import { assertPhotoLimit, MAX_PHOTO_WIDTH, type Photo } from '../domain/photo';
import { markContentEdited } from '../storage/inspectionRepository';
import { countItemPhotos, deletePhotoRow, insertPhotos } from '../storage/photoRepository';
import { writePickerTarget } from '../storage/pickerTargetStore';

import { deleteCacheFiles } from './cacheFiles';
import { deleteWithFiles, type IncomingFile, writeWithFiles } from './recordFiles';
import type { Services } from './services';

export interface PhotoTarget {
  inspectionId: string;
  itemId: string;
}

export type PhotoSource = 'camera' | 'library';

/** Returns an empty array on cancel. The library's picker may exceed `maxCount`. */
export async function pickImages(
  device: Device,
  target: PhotoTarget,
  source: PhotoSource,
  maxCount: number,
): Promise<ImageFile[]> {
  await writePickerTarget(device, { kind: 'item', ...target });
  if (source === 'library') return device.imagePicker.pickPhotos(maxCount);
  const image = await device.imagePicker.takePhoto();
  return image ? [image] : [];
}

function storePhotos(
  services: Services,
  { inspectionId, itemId }: PhotoTarget,
  images: readonly ImageFile[],
): Promise<void> {
  const rows: Photo[] = [];
  const files: IncomingFile[] = [];
  for (const { uri, width, height } of images) {
    const id = services.device.system.createId();
    const fileName = `${id}.jpg`;
    rows.push({ id, itemId, fileName, width, height, takenAt: createTimestamp() });
    files.push({ directory: 'photos', fileName, sourceUri: uri });
  }

  return writeWithFiles(services, files, async (db) => {
    const photoCount = await countItemPhotos(db, itemId);
    if (photoCount === null) throw new AppError('recordNotFound', `Item not found: id=${itemId}`);
    assertPhotoLimit(photoCount + rows.length);
    await markContentEdited(db, inspectionId);
    await insertPhotos(db, rows);
  });
}

/** Resizes and stores all of the picked `images` or none, and deletes them from the cache. */
export async function addPhotos(
  services: Services,
  { images, ...target }: PhotoTarget & { images: readonly ImageFile[] },
): Promise<void> {
  const { device } = services;
  const resizedImages: ImageFile[] = [];
  try {
    // One at a time, because a decoded camera image can take 200 MB.
    for (const image of images) {
      resizedImages.push(await device.imageResizer.resizeImage(image, MAX_PHOTO_WIDTH));
    }
    await storePhotos(services, target, resizedImages);
  } finally {
    await deleteCacheFiles(device, [...images, ...resizedImages]);
  }
}

export function deletePhoto(
  services: Services,
  { inspectionId, photo }: { inspectionId: string; photo: Photo },
): Promise<void> {
  return deleteWithFiles(services, async (db) => {
    await markContentEdited(db, inspectionId);
    await deletePhotoRow(db, photo.id);
    return [{ directory: 'photos', fileName: photo.fileName }];
  });
}
