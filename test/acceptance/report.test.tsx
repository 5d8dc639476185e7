import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildChecklistItem,
  buildInspection,
  buildPhoto,
  buildSignature,
  buildUnit,
} from '../../dev/builders';
import { openInspectionDetail } from '../recordActions';
import { flushUpdates } from '../renderApp';
import { pressButton } from '../userActions';

const REPORT_NAME = 'Gas safety - Alder House Flat 1 - 2026-06-01.pdf';

function openInspection() {
  return openInspectionDetail({
    units: [buildUnit({ tenantEmail: 'priya@example.com' })],
    inspections: [
      buildInspection({
        unitId: 'unit-1',
        certificateRef: 'LGSR-20417',
        signature: buildSignature(),
      }),
    ],
    checklistItems: [
      buildChecklistItem({ result: 'pass' }),
      buildChecklistItem({ id: 'item-2', order: 1, text: 'Flue is clear', result: 'na' }),
    ],
    photos: [buildPhoto()],
  });
}

// e2e/report.spec.ts makes the same check on a real PDF.
test('check 8: the PDF has the results, photos, reference and a vector signature', async () => {
  const device = await openInspection();

  await pressButton('Generate PDF');

  const [{ html }] = device.pdfPrinter.jobs;
  expect(html).toMatch(/Ventilation is adequate.*>Pass<.*Flue is clear.*>N\/A</s);
  expect(html).toContain(`data:image/jpeg;base64,${btoa('content of photo-1.jpg')}`);
  expect(html).toContain('LGSR-20417');
  expect(html).toMatch(/<path\s+d="M76 128Q/);
});

test('check 9: the composer opens with the tenant as recipient and the PDF attached', async () => {
  const device = await openInspection();

  await pressButton('Email to tenant');

  const [{ recipients, attachmentUris }] = device.mailComposer.drafts;
  expect(recipients).toEqual(['priya@example.com']);
  expect(attachmentUris.map(decodeURIComponent)).toEqual([expect.stringContaining(REPORT_NAME)]);
  expect(await device.fileSystem.readText(attachmentUris[0])).toContain('LGSR-20417');
});

test('Generate PDF shows the report', async () => {
  await openInspection();

  await pressButton('Generate PDF');

  expect(screen.getByText(`Showing ${REPORT_NAME}`)).toBeOnTheScreen();
});

test('Share passes the report to the share sheet', async () => {
  const device = await openInspection();

  await pressButton('Share');

  expect(device.shareSheet.sharedFiles).toMatchObject([
    { name: REPORT_NAME, mimeType: 'application/pdf' },
  ]);
});

test('ignores Share while the report is being generated', async () => {
  const device = await openInspection();

  fireEvent.press(screen.getByRole('button', { name: 'Generate PDF' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await flushUpdates();

  expect(device.pdfPrinter.jobs).toHaveLength(1);
});

test('announces progress while the report is being generated', async () => {
  const device = await openInspection();
  device.pdfPrinter.printToFile = () => new Promise(() => undefined);

  await pressButton('Generate PDF');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Making the PDF');
});

test('marks the action as busy while the report is being generated', async () => {
  const device = await openInspection();
  device.pdfPrinter.printToFile = () => new Promise(() => undefined);

  await pressButton('Generate PDF');

  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeBusy();
});

test('says so when the PDF cannot be made', async () => {
  const device = await openInspection();
  device.pdfPrinter.isFailing = true;

  await pressButton('Generate PDF');

  expect(screen.getByText('The PDF couldn’t be made')).toBeOnTheScreen();
});
