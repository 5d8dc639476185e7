import JSZip from 'jszip';

import {
  buildAttachment,
  buildDelivery,
  buildInspection,
  buildProperty,
  buildUnit,
} from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedDevice } from '../../../dev/seedDevice';
import { CancellationError } from '../longTask';

import { readAuditContent } from './auditContent';
import { createAuditPack } from './createAuditPack';
import { createSummaryTables } from './summaryTables';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-09T12:00'),
    doNotFake: ['setTimeout', 'setImmediate', 'nextTick'],
  });
});

function seedProperty(records = {}) {
  return seedDevice(new FakeDevice(), {
    properties: [buildProperty({ requiredTypes: ['gas'] })],
    units: [buildUnit()],
    inspections: [buildInspection({ unitId: 'unit-1' })],
    ...records,
  });
}

async function packProperty(services, signal = new AbortController().signal) {
  const content = await readAuditContent(services, 'property-1');
  return createAuditPack(services, content, { signal, onProgress: () => undefined });
}

/** Reads the pack back with another library than the one that wrote it. */
async function packAndUnzip(services) {
  const { file } = await packProperty(services);
  return JSZip.loadAsync(await services.device.fileSystem.readBytes(file.uri), {
    checkCRC32: true,
  });
}

async function getSummaryRows(services, title) {
  const tables = createSummaryTables(await readAuditContent(services, 'property-1'));
  return tables.find((table) => table.title === title).rows;
}

test('gives every entry a readable, unique name', async () => {
  const services = await seedProperty({
    properties: [buildProperty({ name: 'Tŷ Siân; Café, Łódź' })],
    units: [buildUnit({ label: 'Flat 1/2 [rear]' })],
    inspections: [
      buildInspection({ unitId: 'unit-1', createdAt: '2026-06-01T11:00:00.000Z' }),
      buildInspection({ id: 'second-boiler', unitId: 'unit-1' }),
    ],
    attachments: [buildAttachment(), buildAttachment({ id: 'attachment-2' })],
  });

  const zip = await packAndUnzip(services);

  const baseName = 'Gas safety - Tŷ Siân; Café, Łódź Flat 1 2 rear - 2026-06-01';
  expect(Object.keys(zip.files)).toEqual([
    'Summary.pdf',
    'Inspections.csv',
    `Reports/${baseName}.pdf`,
    `Certificates/${baseName}/gas-record.pdf`,
    `Certificates/${baseName}/gas-record (2).pdf`,
    `Reports/${baseName} (2).pdf`,
  ]);
});

test('holds the original bytes of an attachment', async () => {
  const zip = await packAndUnzip(await seedProperty({ attachments: [buildAttachment()] }));

  expect(await zip.file(/gas-record/)[0].async('string')).toBe('content of attachment-1.pdf');
});

test('has no report for a draft', async () => {
  const zip = await packAndUnzip(
    await seedProperty({ inspections: [buildInspection({ state: 'draft' })] }),
  );

  expect(Object.keys(zip.files)).toEqual(['Summary.pdf', 'Inspections.csv']);
});

test('has nothing of other properties in its CSV', async () => {
  const services = await seedProperty({
    properties: [buildProperty(), buildProperty({ id: 'other', name: 'Canal View' })],
    inspections: [buildInspection(), buildInspection({ id: 'other-gas', propertyId: 'other' })],
  });

  const csv = await (await packAndUnzip(services)).file('Inspections.csv').async('string');

  expect(
    csv
      .trim()
      .split('\r\n')
      .map((line) => line.split(',')[0]),
  ).toEqual(['property', 'Alder House']);
});

test('prints markup in a name as text', async () => {
  const services = await seedProperty({ units: [buildUnit({ label: '<script>x</script>' })] });

  await packProperty(services);

  expect(services.device.pdfPrinter.jobs[0].html).toContain('&#60;script&#62;x');
});

test('leaves no file behind when it is cancelled', async () => {
  const services = await seedProperty();
  const controller = new AbortController();
  controller.abort();

  await expect(packProperty(services, controller.signal)).rejects.toThrow(CancellationError);

  expect(services.device.fileSystem.listFileUris('file:///cache')).toEqual([]);
});

test('leaves no file behind when a report cannot be printed', async () => {
  const services = await seedProperty();
  const { pdfPrinter, fileSystem } = services.device;
  const content = await readAuditContent(services, 'property-1');
  const control = {
    signal: new AbortController().signal,
    onProgress: () => (pdfPrinter.isFailing = true),
  };

  const result = createAuditPack(services, content, control);

  await expect(result).rejects.toMatchObject({ code: 'printFailed' });
  expect(fileSystem.listFileUris('file:///cache')).toEqual([]);
});

test('deletes each generated file before it prints the next', async () => {
  const services = await seedProperty({
    inspections: [buildInspection(), buildInspection({ id: 'second-boiler' })],
  });
  const { pdfPrinter, fileSystem } = services.device;
  const printToFile = pdfPrinter.printToFile.bind(pdfPrinter);
  const fileCounts: number[] = [];
  jest.spyOn(pdfPrinter, 'printToFile').mockImplementation((job) => {
    fileCounts.push(fileSystem.listFileUris('file:///cache').length);
    return printToFile(job);
  });

  await packProperty(services);

  // The one file is the archive.
  expect(fileCounts).toEqual([1, 1, 1]);
});

describe('the summary', () => {
  test('lists missing and overdue records as gaps', async () => {
    const services = await seedProperty({
      units: [buildUnit(), buildUnit({ id: 'unit-2', label: 'Flat 2' })],
      inspections: [buildInspection({ unitId: 'unit-1', expiryDate: '2027-01-05' })],
    });

    expect(await getSummaryRows(services, 'Gaps')).toEqual([
      ['Gas safety\nFlat 2', 'No complete record'],
      ['Gas safety\nFlat 1', 'Expired 5 Jan 2027'],
    ]);
  });

  test('lists a renewed record as history', async () => {
    const renewal = buildInspection({
      id: 'renewal',
      inspectionDate: '2027-01-02',
      supersedesInspectionId: 'inspection-1',
    });
    const services = await seedProperty({ inspections: [buildInspection(), renewal] });

    expect(await getSummaryRows(services, 'History')).toEqual([
      ['Gas safety\nWhole property', '1 Jun 2026', '1 Jun 2027', 'Pass', 'Renewed'],
    ]);
  });

  test.each([
    ['2026-06-10', 'Repaired 10 Jun 2026'],
    [null, 'No repair recorded\nRepairs due by 29 Jun 2026'],
  ])('describes a failed EICR with the repair date %s', async (remediatedDate, expectedText) => {
    const services = await seedProperty({
      inspections: [buildInspection({ type: 'eicr', overallResult: 'fail', remediatedDate })],
    });

    expect(await getSummaryRows(services, 'Repairs')).toEqual([
      ['EICR\nWhole property', '1 Jun 2026', expectedText],
    ]);
  });

  test('lists who got a copy, and when', async () => {
    const delivery = buildDelivery({
      deliveredDate: '2026-06-03',
      recipientName: 'Tom Ellis',
      recipientEmails: ['tom@example.com'],
    });
    const services = await seedProperty({ deliveries: [delivery] });

    expect(await getSummaryRows(services, 'Tenant copies')).toEqual([
      [
        'Gas safety\nFlat 1',
        '1 Jun 2026',
        '3 Jun 2026',
        'By email',
        'Flat 1 · Tom Ellis\ntom@example.com',
      ],
    ]);
  });

  test('names an attachment whose file is missing', async () => {
    const services = await seedProperty({ attachments: [buildAttachment()] });
    await services.device.fileSystem.deleteFile('file:///documents/attachments/attachment-1.pdf');

    expect(await getSummaryRows(services, 'Attachments not included')).toEqual([
      ['Gas safety\nFlat 1', '1 Jun 2026', 'gas-record.pdf'],
    ]);
  });
});
