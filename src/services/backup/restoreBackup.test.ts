import { readFileSync } from 'node:fs';

import {
  buildInspection,
  buildProperty,
  buildUnit,
  createEmptyRecords,
} from '../../../dev/builders';
import {
  createCancellingControl,
  createControl,
  freezeDate,
  makeBackup,
  makeBackupBytes,
  readState,
  restoreBytes,
  seedServices,
  zipEntries,
} from '../../../test/backupActions';
import { BACKUP_RECORD_FILES, buildBackupRecords } from '../../../test/backupRecords';
import { readSettings, updateSettings } from '../../storage/settingsStore';
import { CancellationError } from '../longTask';

import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

let fullBytes: Uint8Array;
let lightBytes: Uint8Array;

beforeAll(async () => {
  const source = await seedServices();
  fullBytes = await makeBackupBytes(source);
  lightBytes = await makeBackupBytes(source, 'light');
});

// The fixture is what release 1.0 wrote. Never regenerate it.
test('opens the backup of the first release', async () => {
  const services = await seedServices({});

  await restoreBytes(services, new Uint8Array(readFileSync('test/fixtures/format-1.certday')));

  expect(await readState(services)).toEqual({
    records: buildBackupRecords(),
    files: BACKUP_RECORD_FILES,
  });
});

test('gives the additions their defaults when a file has only the required fields', async () => {
  const createdAt = '2026-06-01T09:00:00.000Z';
  const times = { createdAt, updatedAt: createdAt };
  const counts = { properties: 1, units: 1, inspections: 1, checklistItems: 0, photos: 0 };
  const manifest = { format: 1, kind: 'light', createdAt, schemaVersion: 1, counts };
  const data = {
    settings: { region: 'UK', remindersEnabled: true, schemaVersion: 1 },
    properties: [{ id: 'property-1', name: 'Alder House', region: 'UK', ...times }],
    units: [{ id: 'unit-1', propertyId: 'property-1', label: 'Flat 1', ...times }],
    inspections: [
      {
        id: 'inspection-1',
        propertyId: 'property-1',
        unitId: null,
        type: 'gas',
        inspectionDate: '2026-06-01',
        expiryDate: '2027-06-01',
        overallResult: 'pass',
        state: 'complete',
        reminderIds: [],
        ...times,
      },
    ],
    checklistItems: [],
    photos: [],
    templates: [],
  };
  const entries = { 'manifest.json': JSON.stringify(manifest), 'data.json': JSON.stringify(data) };
  const services = await seedServices();

  await restoreBytes(services, await zipEntries(entries));

  expect((await readState(services)).records).toEqual({
    ...createEmptyRecords(),
    properties: [buildProperty()],
    units: [buildUnit()],
    inspections: [buildInspection()],
  });
});

test('deletes the files of the replaced records', async () => {
  const services = await seedServices();

  await restoreBytes(services, await makeBackupBytes(await seedServices({})));

  expect((await readState(services)).files).toEqual({});
});

test('keeps the name of a file that is already on the phone', async () => {
  const services = await seedServices();

  await restoreBytes(services, fullBytes);

  expect((await readState(services)).files).toEqual(BACKUP_RECORD_FILES);
});

test('tells apart files that differ only in the byte after their last whole word', async () => {
  const source = await seedServices(undefined, () => new TextEncoder().encode('1234a'));
  const services = await seedServices(undefined, () => new TextEncoder().encode('1234b'));

  await restoreBytes(services, await makeBackupBytes(source));

  expect(new Set(Object.values((await readState(services)).files))).toEqual(new Set(['1234a']));
});

test('renames a file and its row when the name is taken by other content', async () => {
  const services = await seedServices(undefined, ({ fileName }) =>
    new TextEncoder().encode(`CONTENT of ${fileName}`),
  );

  await restoreBytes(services, fullBytes);

  const { records, files } = await readState(services);
  const { fileName } = records.photos[0];
  expect(fileName).toMatch(/^[\d-]{36}\.jpg$/);
  expect(files[`photos/${fileName}`]).toBe('content of photo-1.jpg');
});

test('a light restore keeps the files that its records refer to', async () => {
  const services = await seedServices();

  await restoreBytes(services, lightBytes);

  expect((await readState(services)).files).toEqual(BACKUP_RECORD_FILES);
});

test('a full restore fills in the files that a light restore lacked', async () => {
  const services = await seedServices({});
  await restoreBytes(services, lightBytes);

  await restoreBytes(services, fullBytes);

  expect((await readState(services)).files).toEqual(BACKUP_RECORD_FILES);
});

test('a full backup made after a light restore can be restored', async () => {
  const source = await seedServices({});
  await restoreBytes(source, lightBytes);
  const services = await seedServices({});

  await restoreBytes(services, await makeBackupBytes(source));

  expect(await readState(services)).toEqual({ records: buildBackupRecords(), files: {} });
});

test.each(['Restoring photos and attachments', 'Restoring your records'])(
  'changes nothing when cancelled as "%s" starts',
  async (stage) => {
    const services = await seedServices({});

    const result = restoreBytes(services, fullBytes, createCancellingControl(stage));

    await expect(result).rejects.toThrow(CancellationError);
    expect(await readState(services)).toEqual({ records: createEmptyRecords(), files: {} });
  },
);

describe('lastFullBackupAt', () => {
  beforeEach(() => freezeDate('2027-01-09T14:30:05Z'));
  afterEach(() => jest.useRealTimers());

  async function seedWithEarlierBackup() {
    const services = await seedServices();
    await updateSettings(services.device, { lastFullBackupAt: '2026-12-01T09:00:00.000Z' });
    return services;
  }

  test.each([
    ['full', 'the date of that backup', '2027-01-09T14:30:05.000Z'],
    ['light', 'the value in its settings', '2026-12-01T09:00:00.000Z'],
  ])('after restoring a picked %s backup is %s', async (kind, _description, expected) => {
    const bytes = await makeBackupBytes(await seedWithEarlierBackup(), kind);
    const services = await seedServices({});
    jest.setSystemTime(new Date('2027-03-01T09:00Z'));

    await restoreBytes(services, bytes);

    expect((await readSettings(services.device)).lastFullBackupAt).toBe(expected);
  });

  test('after restoring a kept full backup is the value in its settings', async () => {
    const services = await seedWithEarlierBackup();
    const { file } = await makeBackup(services);
    const backup = await readBackup(services.device, file.uri);

    await restoreBackup(services, { backup, control: createControl() });

    expect((await readSettings(services.device)).lastFullBackupAt).toBe('2026-12-01T09:00:00.000Z');
  });
});
