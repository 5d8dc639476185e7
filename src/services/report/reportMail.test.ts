import { buildAttachment, buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedDevice } from '../../../dev/seedDevice';

import { prepareReportMail } from './reportMail';

async function prepareMailWithTwoReports() {
  const services = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    units: [buildUnit({ tenantEmail: 'priya@example.com' })],
    inspections: [
      buildInspection(),
      buildInspection({ id: 'eicr', type: 'eicr', unitId: 'unit-1' }),
    ],
    attachments: [
      buildAttachment({ displayName: 'scan.pdf' }),
      buildAttachment({ id: 'attachment-2', inspectionId: 'eicr', displayName: 'scan.pdf' }),
    ],
  });
  return prepareReportMail(services, {
    inspectionIds: ['inspection-1', 'eicr'],
    unitIds: ['unit-1'],
  });
}

test('follows each report with its attachments, under distinct names', async () => {
  const { files } = await prepareMailWithTwoReports();

  expect(files.map(({ name }) => name)).toEqual([
    'Gas safety - Alder House - 2026-06-01.pdf',
    'scan.pdf',
    'EICR - Alder House Flat 1 - 2026-06-01.pdf',
    'scan (2).pdf',
  ]);
});

test('lists every inspection in the body', async () => {
  const { body } = await prepareMailWithTwoReports();

  expect(body).toContain('Gas safety, inspected 1 June 2026\nEICR, inspected 1 June 2026');
});
