import {
  buildAttachment,
  buildChecklistItem,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildSignature,
  buildUnit,
} from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedDevice } from '../../../dev/seedDevice';

import { createReportFile } from './createReportFile';

function seedRecords(device, records = {}, createFileBytes?) {
  const defaults = { properties: [buildProperty()], inspections: [buildInspection()] };
  return seedDevice(device, { ...defaults, ...records }, createFileBytes);
}

async function printReport(records = {}, createFileBytes?) {
  const device = new FakeDevice();
  const services = await seedRecords(device, records, createFileBytes);
  const file = await createReportFile(services, 'inspection-1');
  return { file, ...device.pdfPrinter.jobs[0] };
}

async function printInspection(overrides) {
  return (await printReport({ inspections: [buildInspection(overrides)] })).html;
}

test.each([
  ['Flat 2', 'Gas safety - Alder House Flat 2 - 2026-06-01.pdf'],
  ['Flat 1/2 [rear]', 'Gas safety - Alder House Flat 1 2 rear - 2026-06-01.pdf'],
])('names the file for %s', async (label, expectedName) => {
  const { file } = await printReport({
    units: [buildUnit({ label })],
    inspections: [buildInspection({ unitId: 'unit-1' })],
  });

  expect(file.name).toBe(expectedName);
});

test.each([
  ['UK', { pageWidth: 595, pageHeight: 842 }],
  ['US', { pageWidth: 612, pageHeight: 792 }],
])('prints on the paper size of a %s property', async (region, expectedSize) => {
  expect(await printReport({ properties: [buildProperty({ region })] })).toMatchObject(
    expectedSize,
  );
});

test('escapes every field that the user types', async () => {
  const text = '<script>"x"</script>';
  const createFields = (...names) => Object.fromEntries(names.map((name) => [name, text]));

  const { html } = await printReport({
    properties: [buildProperty(createFields('name', 'addressLine2', 'city', 'postcode'))],
    units: [buildUnit({ label: text })],
    inspections: [
      buildInspection({
        ...createFields('customTypeName', 'certificateRef', 'notes'),
        ...createFields('inspectorName', 'inspectorCompany', 'inspectorRegNo'),
        type: 'custom',
        unitId: 'unit-1',
        signature: buildSignature(),
      }),
    ],
    checklistItems: [buildChecklistItem({ text, note: text, result: 'fail' })],
    attachments: [buildAttachment({ displayName: text })],
    landlord: createFields('name', 'address', 'phone', 'email'),
  });

  expect(html).toContain('&#60;script&#62;&#34;x&#34;');
  expect(html).not.toMatch(/<script|"x"/);
});

test('is at most 1.4 times the bytes of its photos, plus the text', async () => {
  const checklistItems = [buildChecklistItem({ result: 'fail' })];
  const photos = [1, 2, 3, 4, 5].map((number) => buildPhoto({ id: `photo-${number}` }));
  const textOnly = await printReport({ checklistItems });

  const { html } = await printReport({ checklistItems, photos }, () => new Uint8Array(60_000));

  const ratio = (html.length - textOnly.html.length) / 300_000;
  expect(ratio).toBeGreaterThan(1);
  expect(ratio).toBeLessThanOrEqual(1.4);
});

test('prints a placeholder for a photo whose file is missing', async () => {
  const device = new FakeDevice();
  const services = await seedRecords(device, {
    checklistItems: [buildChecklistItem()],
    photos: [buildPhoto()],
  });
  await device.fileSystem.deleteFile('file:///documents/photos/photo-1.jpg');

  await createReportFile(services, 'inspection-1');

  expect(device.pdfPrinter.jobs[0].html).toContain('Photo not available');
});

test('has no details of the tenant', async () => {
  const { html } = await printReport({
    units: [buildUnit({ tenantName: 'Priya Nair', tenantEmail: 'priya@example.com' })],
    inspections: [buildInspection({ unitId: 'unit-1' })],
  });

  expect(html).not.toMatch(/priya/i);
});

test('has the full address', async () => {
  const property = buildProperty({ addressLine1: '14 Alder Road', postcode: 'LS6 2QF' });

  const { html } = await printReport({ properties: [property] });

  expect(html).toContain('Alder House, 14 Alder Road, LS6 2QF');
});

test('has the landlord’s name and address', async () => {
  const landlord = { name: 'Siân O’Brien', address: '3 Mill Lane', phone: null, email: null };

  expect((await printReport({ landlord })).html).toContain('Siân O’Brien\n3 Mill Lane');
});

test.each([
  ['Not signed', { signature: null }],
  ['This inspection isn’t complete', { state: 'draft' }],
  ['Shared areas, Alder House', { isCommonAreaOnly: true }],
  ['no longer needed on 1 July 2026', { archivedAt: '2026-07-01T12:00:00Z' }],
  [
    'Edited after signing',
    { signature: buildSignature(), editedAfterSigningAt: '2026-07-01T12:00:00Z' },
  ],
])('says "%s"', async (expectedText, overrides) => {
  expect(await printInspection(overrides)).toContain(expectedText);
});

test.each([
  ['gas', true],
  ['eicr', true],
  ['alarm', false],
])('a %s report defers to the engineer’s certificate: %s', async (type, isExpected) => {
  expect((await printInspection({ type })).includes('does not replace')).toBe(isExpected);
});

test.each([
  ['complete', true],
  ['draft', false],
])('with a %s renewal, says that it was replaced: %s', async (state, isExpected) => {
  const renewal = buildInspection({
    id: 'renewal',
    state,
    inspectionDate: '2026-12-01',
    supersedesInspectionId: 'inspection-1',
  });

  const { html } = await printReport({ inspections: [buildInspection(), renewal] });

  expect(html.includes('A later inspection on 1 December 2026')).toBe(isExpected);
});

test('prints no repair once the result has been changed to a pass', async () => {
  const { html } = await printReport({
    inspections: [buildInspection({ overallResult: 'pass', remediatedDate: '2026-06-20' })],
  });

  expect(html).not.toContain('20 June 2026');
});

test('prints the repair and the attachments after the signature', async () => {
  const { html } = await printReport({
    inspections: [
      buildInspection({
        signature: buildSignature(),
        overallResult: 'fail',
        remediatedDate: '2026-06-20',
      }),
    ],
    attachments: [buildAttachment()],
  });

  expect(html).toMatch(/<\/svg>.*Added by the landlord.*20 June 2026.*gas-record\.pdf/s);
});
