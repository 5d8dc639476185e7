import type { Device } from '../device/device';
import type { SharedFile } from '../device/documents';
import { joinUri } from '../device/fileSystem';
import { AppError } from '../domain/errors';

function getTemporaryRootUri({ fileSystem }: Device): string {
  return joinUri(fileSystem.cacheDirectoryUri, 'temporary');
}

/**
 * Creates an empty directory that lasts until the next launch. Exports go there, because the
 * receiving app may read a file after the share sheet has closed.
 */
export async function createTemporaryDirectory(device: Device): Promise<string> {
  const directoryUri = joinUri(getTemporaryRootUri(device), device.system.createId());
  await device.fileSystem.createDirectory(directoryUri);
  return directoryUri;
}

/** Returns the location for a file to be shared, which the caller then writes. */
export async function reserveExportFile(
  device: Device,
  name: string,
  mimeType: string,
): Promise<SharedFile> {
  return { uri: joinUri(await createTemporaryDirectory(device), name), name, mimeType };
}

/** Detects a short write, which Android does not report. */
export async function verifyFileSize(
  { fileSystem }: Pick<Device, 'fileSystem'>,
  uri: string,
  expectedByteCount: number,
): Promise<void> {
  const byteCount = await fileSystem.getFileSize(uri);
  if (byteCount !== expectedByteCount) {
    throw new AppError(
      'storageFull',
      `Short write: uri=${uri}, byteCount=${byteCount ?? 0}, expected=${expectedByteCount}`,
    );
  }
}

/** Creates a file with this content, and rejects after a short write. */
export async function writeFileBytes(
  device: Device,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await device.fileSystem.openWriter(uri);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
  await verifyFileSize(device, uri, bytes.length);
}

/** Never rejects: files that remain are deleted at the next launch. */
export async function deleteTemporaryDirectory(device: Device, uri: string): Promise<void> {
  try {
    await device.fileSystem.deleteDirectory(uri);
  } catch (error) {
    device.system.logError(`Failed to delete temporary files: uri=${uri}`, error);
  }
}

/** Gives `task` an empty directory, and deletes it however the task ends. */
export async function withTemporaryDirectory<Result>(
  device: Device,
  task: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(device);
  try {
    return await task(directoryUri);
  } finally {
    await deleteTemporaryDirectory(device, directoryUri);
  }
}

/** Never rejects. */
export function deleteTemporaryFiles(device: Device): Promise<void> {
  return deleteTemporaryDirectory(device, getTemporaryRootUri(device));
}
