// The backups that stay on the phone, in `backups/` under the document directory.
import type { Device } from '../../device/device';
import type { SharedFile } from '../../device/documents';
import { type FileSystem, joinUri } from '../../device/fileSystem';
import {
  type BackupIdentity,
  type BackupKind,
  formatBackupFileName,
  parseBackupFileName,
} from '../../domain/backup/backupFileName';
import { compareDates } from '../../domain/dates';
import { reserveUniqueFileName } from '../../domain/fileNames';

// With a zip type, some Android apps append ".zip" to the name.
const BACKUP_MIME_TYPE = 'application/octet-stream';

export interface KeptBackup extends BackupIdentity {
  file: SharedFile;
  byteCount: number;
}

function getBackupDirectoryUri(fileSystem: FileSystem): string {
  return joinUri(fileSystem.documentDirectoryUri, 'backups');
}

function getBackupFile(fileSystem: FileSystem, name: string): SharedFile {
  const uri = joinUri(getBackupDirectoryUri(fileSystem), name);
  return { uri, name, mimeType: BACKUP_MIME_TYPE };
}

async function listBackupFileNames(fileSystem: FileSystem): Promise<string[]> {
  const directoryUri = getBackupDirectoryUri(fileSystem);
  await fileSystem.createDirectory(directoryUri);
  return fileSystem.listFileNames(directoryUri);
}

/** Newest first. */
export async function listKeptBackups(fileSystem: FileSystem): Promise<KeptBackup[]> {
  const backups: KeptBackup[] = [];
  for (const name of await listBackupFileNames(fileSystem)) {
    const identity = parseBackupFileName(name);
    const file = getBackupFile(fileSystem, name);
    const byteCount = await fileSystem.getFileSize(file.uri);
    if (identity && byteCount !== null) backups.push({ ...identity, file, byteCount });
  }
  return backups.sort((first, second) => compareDates(second.createdAt, first.createdAt));
}

/** Moves a finished archive to its final name. */
export async function keepBackup(
  fileSystem: FileSystem,
  archiveUri: string,
  identity: BackupIdentity,
): Promise<SharedFile> {
  const usedNames = new Set(await listBackupFileNames(fileSystem));
  const name = reserveUniqueFileName(formatBackupFileName(identity), usedNames);
  const file = getBackupFile(fileSystem, name);
  await fileSystem.moveFile(archiveUri, file.uri);
  return file;
}

/** Deletes the other backups of this kind. Never rejects: one that remains is still listed. */
export async function deleteReplacedBackups(
  { fileSystem, system }: Device,
  kind: BackupKind,
  newestFile: SharedFile,
): Promise<void> {
  try {
    for (const backup of await listKeptBackups(fileSystem)) {
      if (backup.kind === kind && backup.file.name !== newestFile.name) {
        await fileSystem.deleteFile(backup.file.uri);
      }
    }
  } catch (error) {
    system.logError(`Failed to delete replaced backups: kind=${kind}`, error);
  }
}
