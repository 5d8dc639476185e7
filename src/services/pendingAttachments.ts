// Turns a picked document or a camera image into a validated file that is ready to be stored.
import type { Device } from '../device/device';
import { joinUri, withFileReader } from '../device/fileSystem';
import type { ImageFile } from '../device/images';
import {
  ATTACHMENT_MIME_TYPES,
  type AttachmentMetadata,
  FILE_HEADER_BYTE_COUNT,
  MAX_ATTACHMENT_PHOTO_WIDTH,
  parseAttachmentFile,
  type PendingAttachment,
} from '../domain/attachment';
import { getToday } from '../domain/dates';
import { t } from '../i18n/translate';
import { writePickerTarget } from '../storage/pickerTargetStore';

import { deleteCacheFiles } from './cacheFiles';
import { createTemporaryDirectory } from './temporaryFiles';

interface CacheFile {
  uri: string;
  name: string;
}

function readMetadata(device: Device, file: CacheFile): Promise<AttachmentMetadata> {
  return withFileReader(device.fileSystem, file.uri, async (reader) => {
    const header = await reader.read(0, FILE_HEADER_BYTE_COUNT);
    return parseAttachmentFile(file.name, reader.byteCount, header);
  });
}

/** Moves the file to a temporary directory, so that an abandoned form leaves nothing for good. */
async function createPendingAttachment(
  device: Device,
  file: CacheFile,
): Promise<PendingAttachment> {
  try {
    const metadata = await readMetadata(device, file);
    const id = device.system.createId();
    const uri = joinUri(await createTemporaryDirectory(device), id);
    await device.fileSystem.moveFile(file.uri, uri);
    return { ...metadata, id, uri };
  } catch (error) {
    await deleteCacheFiles(device, [file]);
    throw error;
  }
}

/** Resizes the camera's `image`, and deletes it from the cache. */
export async function createPhotoAttachment(
  device: Device,
  image: ImageFile,
): Promise<PendingAttachment> {
  try {
    const { uri } = await device.imageResizer.resizeImage(image, MAX_ATTACHMENT_PHOTO_WIDTH);
    const name = t('attachments.photoFileName', { date: getToday() });
    return await createPendingAttachment(device, { uri, name });
  } finally {
    await deleteCacheFiles(device, [image]);
  }
}

/** Returns null on cancel. */
export async function pickDocumentAttachment(device: Device): Promise<PendingAttachment | null> {
  const file = await device.documentPicker.pickDocument(ATTACHMENT_MIME_TYPES);
  return file && createPendingAttachment(device, file);
}

/** Returns null on cancel. `inspectionId` is null when the inspection has not been saved. */
export async function takePhotoAttachment(
  device: Device,
  inspectionId: string | null,
): Promise<PendingAttachment | null> {
  await writePickerTarget(device, { kind: 'attachment', inspectionId });
  const image = await device.imagePicker.takePhoto();
  return image && createPhotoAttachment(device, image);
}
