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
  { fileSystem }: Device,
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

/** Never rejects: files that remain are deleted at the next launch. */
export async function deleteTemporaryFiles(device: Device): Promise<void> {
  try {
    await device.fileSystem.deleteDirectory(getTemporaryRootUri(device));
  } catch (error) {
    device.system.logError('Failed to delete temporary files', error);
  }
}
