// Backup and restore through the services.
import JSZip from 'jszip';

import { FakeDevice } from '../dev/fakes/fakeDevice';
import { seedDevice } from '../dev/seedDevice';
import { joinUri } from '../src/device/fileSystem';
import { createBackup } from '../src/services/backup/createBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import type { Services } from '../src/services/services';
import { withTemporaryDirectory, writeFileBytes } from '../src/services/temporaryFiles';
import { readAllRecords } from '../src/storage/allRecords';
import { STORED_FILE_DIRECTORIES } from '../src/storage/storedFiles';

import { buildBackupRecords } from './backupRecords';

export function createControl() {
  return { signal: new AbortController().signal, onProgress: jest.fn() };
}

/** Cancels as soon as the task reports this stage. */
export function createCancellingControl(stage: string) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress.stage === stage && controller.abort(),
  };
}

/** Fixes the date, and leaves the timers real, because long tasks yield through them. */
export function freezeDate(now = '2027-01-09T14:30:05') {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export function seedServices(records = buildBackupRecords(), createFileBytes?) {
  return seedDevice(new FakeDevice(), records, createFileBytes);
}

export function makeBackup(services: Services, options = {}) {
  const defaults = { kind: 'full', canDeletePrevious: true, control: createControl() } as const;
  return createBackup(services, { ...defaults, ...options });
}

export async function makeBackupBytes(services: Services, kind = 'full') {
  const { file } = await makeBackup(services, { kind });
  return services.device.fileSystem.readBytes(file.uri);
}

export function restoreBytes(services: Services, bytes: Uint8Array, control = createControl()) {
  const { device } = services;
  return withTemporaryDirectory(device, async (directoryUri) => {
    const uri = joinUri(directoryUri, 'picked.zip');
    await writeFileBytes(device, uri, bytes);
    return restoreBackup(services, { backup: await readBackup(device, uri), control });
  });
}

/** Maps each stored file's path to its content, one character a byte. */
export async function readStoredFiles({ fileSystem }) {
  const contents = {};
  for (const directory of STORED_FILE_DIRECTORIES) {
    const directoryUri = joinUri(fileSystem.documentDirectoryUri, directory);
    await fileSystem.createDirectory(directoryUri);
    for (const fileName of await fileSystem.listFileNames(directoryUri)) {
      const bytes = await fileSystem.readBytes(joinUri(directoryUri, fileName));
      contents[`${directory}/${fileName}`] = Buffer.from(bytes).toString('latin1');
    }
  }
  return contents;
}

/** The records and their files, without the reminder ids, which differ between phones. */
export async function readState({ device, database }: Services) {
  const records = await database.read(readAllRecords);
  const inspections = records.inspections.map((row) => ({ ...row, reminderIds: [] }));
  return { records: { ...records, inspections }, files: await readStoredFiles(device) };
}

/** Maps each entry's name to its bytes, as JSZip reads and verifies them. */
export async function unzipEntries(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = {};
  for (const file of Object.values(zip.files)) entries[file.name] = await file.async('uint8array');
  return entries;
}

/** Writes the entries with JSZip, in their order and with directory entries. */
export function zipEntries(entries, options = {}) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', ...options });
}
