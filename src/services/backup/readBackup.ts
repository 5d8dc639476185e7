import type { Device } from '../../device/device';
import { type FileReader, joinUri } from '../../device/fileSystem';
import { withFileReader } from '../../device/fileSystem';
import {
  type BackupData,
  DATA_ENTRY_NAME,
  getMaxEntryBytes,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from '../../domain/backup/backupFormat';
import { parseBackupData, parseManifest } from '../../domain/backup/parseBackup';
import { BackupRefusal } from '../../domain/backup/refusal';
import { formatFileSize } from '../../i18n/format';
import { getStoredFilePath, listFilesOfRows, type StoredFile } from '../../storage/storedFiles';
import { readEntry } from '../archive/archiveReader';
import { type ArchiveEntry, readCentralDirectory } from '../archive/centralDirectory';
import { withTemporaryDirectory, writeFileBytes } from '../temporaryFiles';

export interface ArchivedFile extends StoredFile {
  entry: ArchiveEntry;
}

/** A backup whose records are valid. The content of its files is verified on extraction. */
export interface Backup {
  uri: string;
  manifest: Manifest;
  data: BackupData;
  files: ArchivedFile[];
}

type EntriesByName = Map<string, ArchiveEntry>;

/** Strips the one top directory that a backup gains when it is unzipped and zipped again. */
function getBackupEntries(entries: EntriesByName): EntriesByName {
  if (entries.has(MANIFEST_ENTRY_NAME)) return entries;

  const prefixes = [...entries.keys()]
    .map((name) => name.slice(0, name.indexOf('/') + 1))
    .filter((prefix) => entries.has(prefix + MANIFEST_ENTRY_NAME));
  const [prefix, ...otherPrefixes] = new Set(prefixes);
  if (prefix === undefined || otherPrefixes.length > 0) {
    throw new BackupRefusal('notBackup', `Expected exactly one entry: name=${MANIFEST_ENTRY_NAME}`);
  }
  return new Map(
    [...entries.values()]
      .filter(({ name }) => name.startsWith(prefix))
      .map((entry) => [entry.name.slice(prefix.length), entry]),
  );
}

function getEntry(entries: EntriesByName, name: string): ArchiveEntry {
  const entry = entries.get(name);
  if (!entry) throw new BackupRefusal('missingEntry', `Entry not found: entry=${name}`, { name });

  const maxByteCount = getMaxEntryBytes(name);
  if (entry.byteCount > maxByteCount) {
    const message = `Entry too large: entry=${name}, byteCount=${entry.byteCount}`;
    throw new BackupRefusal('entryTooLarge', message, {
      name,
      limit: formatFileSize(maxByteCount),
    });
  }
  return entry;
}

/** Goes through a file, because decoding megabytes of UTF-8 in JavaScript takes seconds. */
function readEntryText(device: Device, reader: FileReader, entry: ArchiveEntry): Promise<string> {
  return withTemporaryDirectory(device, async (directoryUri) => {
    const uri = joinUri(directoryUri, 'entry.json');
    await writeFileBytes(device, uri, await readEntry(reader, entry));
    return device.fileSystem.readText(uri);
  });
}

function listArchivedFiles(
  entries: EntriesByName,
  manifest: Manifest,
  data: BackupData,
): ArchivedFile[] {
  if (manifest.kind === 'light') return [];
  const missingFileNames = new Set(manifest.missingFileNames);
  return listFilesOfRows(data)
    .filter((file) => entries.has(getStoredFilePath(file)) || !missingFileNames.has(file.fileName))
    .map((file) => ({ ...file, entry: getEntry(entries, getStoredFilePath(file)) }));
}

/** Reads and validates a backup, and changes nothing. Rejects with `BackupRefusal`. */
export function readBackup(device: Device, uri: string): Promise<Backup> {
  return withFileReader(device.fileSystem, uri, async (reader) => {
    const entries = getBackupEntries(await readCentralDirectory(reader));
    const manifestEntry = getEntry(entries, MANIFEST_ENTRY_NAME);
    const manifest = parseManifest(await readEntryText(device, reader, manifestEntry));
    const dataEntry = getEntry(entries, DATA_ENTRY_NAME);
    const data = parseBackupData(await readEntryText(device, reader, dataEntry), manifest);
    return { uri, manifest, data, files: listArchivedFiles(entries, manifest, data) };
  });
}
