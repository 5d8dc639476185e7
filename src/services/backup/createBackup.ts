import type { Device } from '../../device/device';
import { type FileSystem, joinUri } from '../../device/fileSystem';
import type { BackupIdentity, BackupKind } from '../../domain/backup/backupFileName';
import {
  createManifest,
  DATA_ENTRY_NAME,
  getMaxEntryBytes,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from '../../domain/backup/backupFormat';
import { type BackupSummary, summarizeManifest } from '../../domain/backup/backupSummary';
import { BackupRefusal } from '../../domain/backup/refusal';
import { createTimestamp } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { formatFileSize } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { readAllRecords } from '../../storage/allRecords';
import { readSettings } from '../../storage/settingsStore';
import {
  getStoredFilePath,
  getStoredFileUri,
  listFilesOfRows,
  type StoredFile,
} from '../../storage/storedFiles';
import { type ArchiveSource, writeArchive } from '../archive/archiveWriter';
import { runSteps, startStage, type TaskControl, throwIfAborted } from '../longTask';
import type { Services } from '../services';
import { withTemporaryDirectory } from '../temporaryFiles';

import { deleteReplacedBackups, keepBackup, type KeptBackup } from './keptBackups';
import { readBackup } from './readBackup';

export interface BackupRequest {
  kind: BackupKind;
  /** False while a restore is under way, whose source may be a kept backup. */
  canDeletePrevious: boolean;
  control: TaskControl;
}

export interface CreatedBackup extends KeptBackup, BackupSummary {}

interface MeasuredSource extends ArchiveSource {
  byteCount: number;
}

async function measureStoredFiles(
  fileSystem: FileSystem,
  files: readonly StoredFile[],
  control: TaskControl,
): Promise<{ sources: MeasuredSource[]; missingFileNames: string[] }> {
  const sources: MeasuredSource[] = [];
  const missingFileNames: string[] = [];
  await runSteps(control, t('backup.stages.collecting'), files, async (file) => {
    const sourceUri = getStoredFileUri(fileSystem, file);
    const byteCount = await fileSystem.getFileSize(sourceUri);
    if (byteCount === null) missingFileNames.push(file.fileName);
    else sources.push({ name: getStoredFilePath(file), sourceUri, byteCount });
  });
  return { sources, missingFileNames };
}

/** Goes through a file, because encoding megabytes of UTF-8 in JavaScript takes seconds. */
async function writeJsonSource(
  fileSystem: FileSystem,
  directoryUri: string,
  name: string,
  value: object,
): Promise<MeasuredSource> {
  const sourceUri = joinUri(directoryUri, name);
  await fileSystem.writeText(sourceUri, JSON.stringify(value));
  return { name, sourceUri, byteCount: (await fileSystem.getFileSize(sourceUri)) ?? 0 };
}

async function collectSources(
  { device, database }: Services,
  identity: BackupIdentity,
  directoryUri: string,
  control: TaskControl,
): Promise<{ manifest: Manifest; sources: MeasuredSource[] }> {
  const { fileSystem } = device;
  await startStage(control, t('backup.stages.collecting'));
  const records = await database.read(readAllRecords);
  const data = { settings: await readSettings(device), ...records };
  const files = identity.kind === 'full' ? listFilesOfRows(records) : [];
  const { sources, missingFileNames } = await measureStoredFiles(fileSystem, files, control);
  const manifest = createManifest(identity, records, missingFileNames);

  const jsonSources = [
    await writeJsonSource(fileSystem, directoryUri, MANIFEST_ENTRY_NAME, manifest),
    await writeJsonSource(fileSystem, directoryUri, DATA_ENTRY_NAME, data),
  ];
  return { manifest, sources: [...jsonSources, ...sources] };
}

async function validateSizes(fileSystem: FileSystem, sources: MeasuredSource[]): Promise<void> {
  const oversized = sources.find(({ name, byteCount }) => byteCount > getMaxEntryBytes(name));
  if (oversized) {
    const { name, byteCount } = oversized;
    const limit = formatFileSize(getMaxEntryBytes(name));
    throw new AppError('archiveTooLarge', `File too large: name=${name}, byteCount=${byteCount}`, {
      values: { cause: t('backup.limits.fileSize', { name, limit }) },
    });
  }

  const requiredBytes = sources.reduce((sum, source) => sum + source.byteCount, 0);
  const availableBytes = await fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    const message = `Insufficient space: required=${requiredBytes}, available=${availableBytes}`;
    throw new AppError('storageFull', message);
  }
}

/** Reads the archive as a restore would, so that the app keeps no backup that it would refuse. */
async function verifyBackup(device: Device, archiveUri: string): Promise<void> {
  try {
    await readBackup(device, archiveUri);
  } catch (error) {
    if (!(error instanceof BackupRefusal)) throw error;
    throw new AppError('backupUnverified', error.message, { cause: error, values: error.values });
  }
}

/** Writes a backup to `backups/`. A failure or cancellation leaves the kept backups as they were. */
export function createBackup(services: Services, request: BackupRequest): Promise<CreatedBackup> {
  const { device, fileQueue } = services;
  const { kind, canDeletePrevious, control } = request;

  async function writeBackup(directoryUri: string): Promise<CreatedBackup> {
    const identity = { kind, createdAt: createTimestamp() };
    const { manifest, sources } = await collectSources(services, identity, directoryUri, control);
    await validateSizes(device.fileSystem, sources);

    const archiveUri = joinUri(directoryUri, 'backup.zip');
    const byteCount = await writeArchive(device.fileSystem, archiveUri, sources, control);
    await startStage(control, t('backup.stages.checking'));
    await verifyBackup(device, archiveUri);
    throwIfAborted(control.signal);

    const file = await keepBackup(device.fileSystem, archiveUri, identity);
    if (canDeletePrevious) await deleteReplacedBackups(device, kind, file);
    return { ...summarizeManifest(manifest), file, byteCount };
  }

  // In the file queue, so that no file is deleted between reading its row and packing it.
  return fileQueue.run(() => withTemporaryDirectory(device, writeBackup));
}
