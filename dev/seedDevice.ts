import type { Device } from '../src/device/device';
import type { Records } from '../src/domain/records';
import { openServices, type Services } from '../src/services/services';
import { replaceAllRecords } from '../src/storage/allRecords';
import { markOnboardingComplete } from '../src/storage/settingsStore';
import {
  getStoredDirectoryUri,
  getStoredFileUri,
  listStoredFiles,
  type StoredFile,
} from '../src/storage/storedFiles';

import { createEmptyRecords } from './builders';

function encodeFileName(file: StoredFile): Uint8Array {
  return new TextEncoder().encode(`content of ${file.fileName}`);
}

/** Puts the device past first launch, with these records and a file for each row that has one. */
export async function seedDevice(
  device: Device,
  records: Partial<Records> = {},
  createFileBytes: (file: StoredFile, fileIndex: number) => Uint8Array = encodeFileName,
): Promise<Services> {
  const { fileSystem } = device;
  const services = await openServices(device);
  await services.database.write((db) =>
    replaceAllRecords(db, { ...createEmptyRecords(), ...records }),
  );

  const files = await services.database.read((db) => listStoredFiles(db));
  for (const [fileIndex, file] of files.entries()) {
    await fileSystem.createDirectory(getStoredDirectoryUri(fileSystem, file.directory));
    const writer = await fileSystem.openWriter(getStoredFileUri(fileSystem, file));
    await writer.write(createFileBytes(file, fileIndex));
    await writer.close();
  }

  await markOnboardingComplete(device);
  return services;
}
