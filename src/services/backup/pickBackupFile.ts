import type { Device } from '../../device/device';
import { joinUri } from '../../device/fileSystem';
import { createTemporaryDirectory } from '../temporaryFiles';

export interface BackupFile {
  uri: string;
  name: string;
  /** Holds the copy of a picked file. Absent for a kept backup, which must not be deleted. */
  temporaryDirectoryUri?: string;
}

/** Returns null on cancel. The picker's copy moves to where the next launch deletes it. */
export async function pickBackupFile(device: Device): Promise<BackupFile | null> {
  // Pickers filter by MIME type, and `.certday` has none.
  const picked = await device.documentPicker.pickDocument([]);
  if (!picked) return null;

  try {
    const temporaryDirectoryUri = await createTemporaryDirectory(device);
    const uri = joinUri(temporaryDirectoryUri, 'backup.zip');
    await device.fileSystem.moveFile(picked.uri, uri);
    return { uri, name: picked.name, temporaryDirectoryUri };
  } catch (error) {
    await Promise.allSettled([device.fileSystem.deleteFile(picked.uri)]);
    throw error;
  }
}
