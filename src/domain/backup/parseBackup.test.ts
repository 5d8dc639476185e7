import { buildInspection, buildProperty, createEmptyRecords } from '../../../dev/builders';
import { buildBackupRecords } from '../../../test/backupRecords';
import { createDefaultSettings } from '../settings';

import { createManifest } from './backupFormat';
import { parseBackupData, parseManifest } from './parseBackup';

const IDENTITY = { kind: 'full', createdAt: '2027-01-09T12:00:00.000Z' } as const;

function buildData() {
  return { settings: createDefaultSettings('UK'), ...buildBackupRecords() };
}

function parseData(data, countedRecords = data) {
  const manifest = createManifest(IDENTITY, { ...createEmptyRecords(), ...countedRecords }, []);
  return parseBackupData(JSON.stringify(data), manifest);
}

function getRefusalCause(parse: () => unknown) {
  try {
    parse();
    return null;
  } catch (error) {
    return error.values.cause;
  }
}

test('names a newer version whatever else its manifest holds', () => {
  const cause = getRefusalCause(() => parseManifest('{"format":2,"schemaVersion":1,"kind":"x"}'));

  expect(cause).toBe('It was made by a newer version of Certday. Update the app, then try again.');
});

test('refuses the manifest of another app', () => {
  const cause = getRefusalCause(() => parseManifest('{"name":"Browser extension"}'));

  expect(cause).toBe('manifest.json in it isn’t in Certday’s format.');
});

test('ignores the reminder ids of the other phone', () => {
  const data = buildData();
  data.inspections[0].reminderIds = ['reminder-7'];

  expect(parseData(data).inspections[0].reminderIds).toEqual([]);
});

test('refuses data with fewer rows than the manifest counts', () => {
  const cause = getRefusalCause(() => parseData({ ...buildData(), deliveries: [] }, buildData()));

  expect(cause).toBe('It doesn’t hold the number of records that it lists.');
});

test.each([
  ['a blank name', (data) => (data.properties[0].name = ' '), 'Property 1', 'name'],
  ['an unknown region', (data) => (data.settings.region = 'FR'), 'The settings section', 'region'],
  [
    'an expiry before its inspection',
    (data) => (data.inspections[1].expiryDate = '2020-01-01'),
    'Inspection 2',
    'expiryDate',
  ],
])('names the record and field of %s', (_name, edit, record, field) => {
  const data = buildData();
  edit(data);

  const cause = getRefusalCause(() => parseData(data));

  expect(cause).toBe(`${record} in it has a missing or invalid “${field}”.`);
});

test.each([
  ['inspections', 'unitId', 'Inspection 1'],
  ['inspections', 'propertyId', 'Inspection 1'],
  ['checklistItems', 'inspectionId', 'Checklist item 1'],
  ['photos', 'itemId', 'Photo 1'],
  ['attachments', 'inspectionId', 'Attachment 1'],
  ['deliveries', 'inspectionId', 'Tenant copy 1'],
  ['deliveries', 'unitId', 'Tenant copy 1'],
])('refuses a dangling %s.%s', (tableName, field, record) => {
  const data = buildData();
  data[tableName][0][field] = 'unknown';

  const cause = getRefusalCause(() => parseData(data));

  expect(cause).toBe(`${record} in it belongs to a record that is missing.`);
});

test('refuses an inspection whose unit is in another property', () => {
  const data = buildData();
  data.properties.push(buildProperty({ id: 'property-2' }));
  data.units[0].propertyId = 'property-2';

  const cause = getRefusalCause(() => parseData(data));

  expect(cause).toBe('Inspection 1 in it belongs to a record that is missing.');
});

test.each([
  ['file name', (data) => (data.photos[1].fileName = 'photo-1.jpg'), 'Photo 2'],
  ['template', (data) => data.templates.push({ ...data.templates[0], id: 'other' }), 'Template 2'],
])('refuses a repeated %s', (_name, edit, record) => {
  const data = buildData();
  edit(data);

  expect(getRefusalCause(() => parseData(data))).toBe(`${record} in it repeats an earlier one.`);
});

test.each([
  ['a missing predecessor', (rows) => (rows[0].supersedesInspectionId = 'unknown'), 1],
  ['another target', (rows) => (rows[1].unitId = null), 1],
  ['a cycle', (rows) => (rows[1].supersedesInspectionId = 'inspection-1'), 1],
  ['a record that renews itself', (rows) => (rows[0].supersedesInspectionId = 'inspection-1'), 1],
  ['two successors', (rows) => rows.push(buildInspection({ ...rows[0], id: 'inspection-2' })), 3],
])('refuses a renewal chain with %s', (_name, edit, rowNumber) => {
  const data = buildData();
  edit(data.inspections);

  const cause = getRefusalCause(() => parseData(data));

  expect(cause).toBe(`Inspection ${rowNumber} in it has a renewal history that doesn’t add up.`);
});
