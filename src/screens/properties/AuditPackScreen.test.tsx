import { screen } from '@testing-library/react-native';

import { buildAttachment, buildInspection, buildProperty } from '../../../dev/builders';
import { flushUpdates, renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const RECORDS = {
  properties: [buildProperty()],
  inspections: [buildInspection()],
  attachments: [buildAttachment()],
};

async function openAuditPack() {
  await openTab('Properties');
  await pressButton(/Alder House/);
  await pressButton('More actions');
  await pressButton(/Audit pack/);
}

test('shares the pack under the name of the property', async () => {
  const device = await renderApp(RECORDS);
  await openAuditPack();

  await pressButton('Create audit pack');
  await pressButton('Share');

  expect(device.shareSheet.sharedFiles).toMatchObject([
    { name: 'Audit pack - Alder House - 2027-01-09.zip', mimeType: 'application/zip' },
  ]);
});

test('names a missing attachment before the pack is made', async () => {
  const device = await renderApp(RECORDS);
  await device.fileSystem.deleteFile('file:///documents/attachments/attachment-1.pdf');

  await openAuditPack();

  expect(screen.getByText('The pack will be without gas-record.pdf.')).toBeOnTheScreen();
});

test('Cancel returns to the start', async () => {
  const device = await renderApp(RECORDS);
  let finishPrinting;
  jest
    .spyOn(device.pdfPrinter, 'printToFile')
    .mockImplementationOnce(() => new Promise((resolve) => (finishPrinting = resolve)));
  await openAuditPack();
  await pressButton('Create audit pack');

  await pressButton('Cancel');
  finishPrinting(device.fileSystem.addCacheFile('pdf', new Uint8Array(1)));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Create audit pack' })).toBeOnTheScreen();
});

test('names the cause when the disk is full', async () => {
  const device = await renderApp(RECORDS);
  await openAuditPack();
  device.fileSystem.isDiskFull = true;

  await pressButton('Create audit pack');

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('offers to add a record when none is complete', async () => {
  await renderApp({ properties: [buildProperty()] });

  await openAuditPack();

  expect(screen.getByRole('button', { name: 'Add a record' })).toBeOnTheScreen();
});
