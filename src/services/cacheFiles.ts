import type { Device } from '../device/device';

/** Deletes what a picker or the resizer left. Never rejects: the system also clears the cache. */
export async function deleteCacheFiles(
  device: Device,
  files: readonly { uri: string }[],
): Promise<void> {
  try {
    for (const { uri } of files) {
      await device.fileSystem.deleteFile(uri);
    }
  } catch (error) {
    device.system.logError(`Failed to delete cache files: fileCount=${files.length}`, error);
  }
}
