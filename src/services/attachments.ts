import type { Device } from '../device/device';
import type { SharedFile } from '../device/documents';
import {
  assertAttachmentLimit,
  type Attachment,
  getAttachmentExportName,
  getFileExtension,
  type PendingAttachment,
} from '../domain/attachment';
import { createTimestamp } from '../domain/dates';
import { AppError } from '../domain/errors';
import {
  deleteAttachmentRow,
  insertAttachments,
  listAttachments,
} from '../storage/attachmentRepository';
import type { Db } from '../storage/database';
import { getInspection, updateInspection } from '../storage/inspectionRepository';
import { getStoredFileUri } from '../storage/storedFiles';

import { deleteCacheFiles } from './cacheFiles';
import { deleteWithFiles, type IncomingFile, writeWithFiles } from './recordFiles';
import type { Services } from './services';
import { reserveExportFile, verifyFileSize } from './temporaryFiles';

/**
 * Runs `writeInspection` and stores the attachments in one transaction. After a failure nothing is
 * stored, and the same pending attachments can be saved again.
 */
export async function writeWithAttachments(
  services: Services,
  inspectionId: string,
  pendingAttachments: readonly PendingAttachment[],
  writeInspection: (db: Db) => Promise<void>,
): Promise<void> {
  const rows: Attachment[] = [];
  const files: IncomingFile[] = [];
  for (const { uri, ...metadata } of pendingAttachments) {
    const fileName = `${metadata.id}.${getFileExtension(metadata.mimeType)}`;
    rows.push({ ...metadata, inspectionId, fileName, createdAt: createTimestamp() });
    files.push({ directory: 'attachments', fileName, sourceUri: uri });
  }

  await writeWithFiles(services, files, async (db) => {
    await writeInspection(db);
    assertAttachmentLimit((await listAttachments(db, inspectionId)).length + rows.length);
    await insertAttachments(db, rows);
  });
  await deleteCacheFiles(services.device, pendingAttachments);
}

/** An attachment is not signed content: it changes `updatedAt`, but not `editedAfterSigningAt`. */
async function markAttachmentsChanged(db: Db, inspectionId: string): Promise<void> {
  const { id } = await getInspection(db, inspectionId);
  await updateInspection(db, id, {});
}

/** Adds to a draft or a complete inspection. The pending file is deleted, also on failure. */
export async function addAttachment(
  services: Services,
  { inspectionId, attachment }: { inspectionId: string; attachment: PendingAttachment },
): Promise<void> {
  try {
    await writeWithAttachments(services, inspectionId, [attachment], (db) =>
      markAttachmentsChanged(db, inspectionId),
    );
  } catch (error) {
    await deleteCacheFiles(services.device, [attachment]);
    throw error;
  }
}

export function deleteAttachment(services: Services, attachment: Attachment): Promise<void> {
  return deleteWithFiles(services, async (db) => {
    await markAttachmentsChanged(db, attachment.inspectionId);
    await deleteAttachmentRow(db, attachment.id);
    return [{ directory: 'attachments', fileName: attachment.fileName }];
  });
}

function getAttachmentUri({ fileSystem }: Device, { fileName }: Attachment): string {
  return getStoredFileUri(fileSystem, { directory: 'attachments', fileName });
}

/** A light backup restores the row without its file. */
export async function isAttachmentMissing(
  device: Device,
  attachment: Attachment,
): Promise<boolean> {
  return (await device.fileSystem.getFileSize(getAttachmentUri(device, attachment))) === null;
}

/** Returns a copy under the display name, to view, share or mail. Rejects with `fileMissing`. */
export async function exportAttachment(
  device: Device,
  attachment: Attachment,
): Promise<SharedFile> {
  const uri = getAttachmentUri(device, attachment);
  const byteCount = await device.fileSystem.getFileSize(uri);
  if (byteCount === null) {
    const values = { name: attachment.displayName };
    throw new AppError('fileMissing', `Attachment file not found: uri=${uri}`, { values });
  }

  const name = getAttachmentExportName(attachment);
  const file = await reserveExportFile(device, name, attachment.mimeType);
  await device.fileSystem.copyFile(uri, file.uri);
  await verifyFileSize(device, file.uri, byteCount);
  return file;
}
