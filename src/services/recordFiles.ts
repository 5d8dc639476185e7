// Keeps stored files in step with their rows. A file is written before its row and deleted after
// it, so an interruption can leave only an orphan file, which the next launch deletes.
import type { Device } from '../device/device';
import type { Db } from '../storage/database';
import {
  getStoredDirectoryUri,
  getStoredFilePath,
  getStoredFileUri,
  listStoredFiles,
  STORED_FILE_DIRECTORIES,
  type StoredFile,
} from '../storage/storedFiles';

import type { Services } from './services';
import { verifyFileSize } from './temporaryFiles';

export interface IncomingFile extends StoredFile {
  /** Copied, not moved, so that a failed save can be retried. */
  sourceUri: string;
}

/** Never rejects: a file that remains is an orphan. */
export async function deleteStoredFiles(
  device: Device,
  files: readonly StoredFile[],
): Promise<void> {
  for (const file of files) {
    try {
      await device.fileSystem.deleteFile(getStoredFileUri(device.fileSystem, file));
    } catch (error) {
      device.system.logError(`Failed to delete file: path=${getStoredFilePath(file)}`, error);
    }
  }
}

async function copyIntoStorage(device: Device, file: IncomingFile): Promise<void> {
  const { fileSystem } = device;
  const uri = getStoredFileUri(fileSystem, file);
  await fileSystem.createDirectory(getStoredDirectoryUri(fileSystem, file.directory));
  await fileSystem.copyFile(file.sourceUri, uri);
  await verifyFileSize(device, uri, (await fileSystem.getFileSize(file.sourceUri)) ?? 0);
}

/** Stores the files, then runs `insertRows` in a transaction. On failure, nothing remains. */
export function writeWithFiles<Result>(
  { device, database, fileQueue }: Services,
  files: readonly IncomingFile[],
  insertRows: (db: Db) => Promise<Result>,
): Promise<Result> {
  return fileQueue.run(async () => {
    try {
      for (const file of files) {
        await copyIntoStorage(device, file);
      }
      return await database.write(insertRows);
    } catch (error) {
      await deleteStoredFiles(device, files);
      throw error;
    }
  });
}

/** Runs `deleteRows` in a transaction, then deletes the files that it returns. */
export function deleteWithFiles(
  { device, database, fileQueue }: Services,
  deleteRows: (db: Db) => Promise<StoredFile[]>,
): Promise<void> {
  return fileQueue.run(async () => {
    await deleteStoredFiles(device, await database.write(deleteRows));
  });
}

async function findOrphanFiles({ device, database }: Services): Promise<StoredFile[]> {
  const referencedFiles = await database.read((db) => listStoredFiles(db));
  const referencedPaths = new Set(referencedFiles.map(getStoredFilePath));
  const orphanFiles: StoredFile[] = [];
  for (const directory of STORED_FILE_DIRECTORIES) {
    const directoryUri = getStoredDirectoryUri(device.fileSystem, directory);
    await device.fileSystem.createDirectory(directoryUri);
    for (const fileName of await device.fileSystem.listFileNames(directoryUri)) {
      const file = { directory, fileName };
      if (!referencedPaths.has(getStoredFilePath(file))) orphanFiles.push(file);
    }
  }
  return orphanFiles;
}

/** Never rejects. Deletes nothing unless the database was read. */
export function deleteOrphanFiles(services: Services): Promise<void> {
  return services.fileQueue.run(async () => {
    try {
      await deleteStoredFiles(services.device, await findOrphanFiles(services));
    } catch (error) {
      services.device.system.logError('Failed to list orphan files', error);
    }
  });
}
