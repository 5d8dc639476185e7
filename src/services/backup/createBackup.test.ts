import { buildInspection } from '../../../dev/builders';
import {
  createCancellingControl,
  freezeDate,
  makeBackup,
  makeBackupBytes,
  seedServices,
  unzipEntries,
} from '../../../test/backupActions';
import { buildBackupRecords } from '../../../test/backupRecords';
import { CancellationError } from '../longTask';

import { listKeptBackups } from './keptBackups';

beforeEach(() => freezeDate('2027-01-09T14:30:05'));

async function listKeptNames({ device }) {
  return (await listKeptBackups(device.fileSystem)).map((backup) => backup.file.name);
}

async function readManifest(bytes: Uint8Array) {
  return JSON.parse(Buffer.from((await unzipEntries(bytes))['manifest.json']).toString());
}

test.each([
  [
    'full',
    [
      'manifest.json',
      'data.json',
      'photos/photo-1.jpg',
      'photos/photo-2.jpg',
      'attachments/attachment-1.pdf',
    ],
  ],
  ['light', ['manifest.json', 'data.json']],
])('writes the entries of a %s backup', async (kind, expectedNames) => {
  const bytes = await makeBackupBytes(await seedServices(), kind);

  expect(Object.keys(await unzipEntries(bytes))).toEqual(expectedNames);
});

test('writes the manifest', async () => {
  const bytes = await makeBackupBytes(await seedServices());

  expect(await readManifest(bytes)).toEqual({
    format: 1,
    kind: 'full',
    createdAt: '2027-01-09T14:30:05.000Z',
    schemaVersion: 1,
    counts: {
      properties: 1,
      units: 1,
      inspections: 2,
      checklistItems: 1,
      photos: 2,
      templates: 1,
      attachments: 1,
      deliveries: 1,
    },
  });
});

test('lists the files that are not on the phone', async () => {
  const services = await seedServices();
  await services.device.fileSystem.deleteFile('file:///documents/photos/photo-2.jpg');

  const manifest = await readManifest(await makeBackupBytes(services));

  expect(manifest.missingFileNames).toEqual(['photo-2.jpg']);
});

test('keeps the newest backup of each kind', async () => {
  const services = await seedServices();
  await makeBackup(services);
  await makeBackup(services, { kind: 'light' });
  freezeDate('2027-07-01T09:00:00');

  await makeBackup(services);

  expect(await listKeptNames(services)).toEqual([
    'certday-full-2027-07-01-090000.certday',
    'certday-light-2027-01-09-143005.certday',
  ]);
});

test('numbers a second backup of the same second', async () => {
  const services = await seedServices();
  await makeBackup(services);

  await makeBackup(services);

  expect(await listKeptNames(services)).toEqual(['certday-full-2027-01-09-143005 (2).certday']);
});

test.each(['Collecting your records', 'Packing the files', 'Checking the backup'])(
  'leaves only the previous backup when cancelled at "%s"',
  async (stage) => {
    const services = await seedServices();
    await makeBackup(services);

    const result = makeBackup(services, { control: createCancellingControl(stage) });

    await expect(result).rejects.toThrow(CancellationError);
    expect(await listKeptNames(services)).toEqual(['certday-full-2027-01-09-143005.certday']);
    expect(services.device.fileSystem.listFileUris('file:///cache')).toEqual([]);
  },
);

test('stops when the files need more than the free space', async () => {
  const services = await seedServices();
  jest.spyOn(services.device.fileSystem, 'getAvailableBytes').mockResolvedValue(100);

  await expect(makeBackup(services)).rejects.toMatchObject({ code: 'storageFull' });
});

test('refuses a file that a restore would refuse for its size', async () => {
  const services = await seedServices(
    undefined,
    (file) => new Uint8Array(file.directory === 'attachments' ? 25 * 1024 * 1024 + 1 : 1),
  );

  await expect(makeBackup(services)).rejects.toMatchObject({
    values: { cause: 'attachments/attachment-1.pdf is over the limit of 25.0 MB.' },
  });
});

test('keeps no backup whose records a restore would refuse', async () => {
  const inspections = [buildInspection({ inspectionDate: '2026-02-31' })];
  const services = await seedServices({ ...buildBackupRecords(), inspections });

  await expect(makeBackup(services)).rejects.toMatchObject({ code: 'backupUnverified' });
  expect(await listKeptNames(services)).toEqual([]);
});
