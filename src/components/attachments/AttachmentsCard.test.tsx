import { screen } from '@testing-library/react-native';

import { openAttachments } from '../../../test/mediaActions';
import { buildMediaRecords, listStoredFileUris } from '../../../test/mediaRecords';
import { PDF_BYTES, selectDocument, selectImages } from '../../../test/pickedFiles';
import { readRecords, renderApp } from '../../../test/renderApp';
import { pressButton, tapReminder } from '../../../test/userActions';

async function attachFrom(source: RegExp) {
  await pressButton(/Attach the certificate/);
  await pressButton(source);
}

function createOversizedPdf() {
  const bytes = new Uint8Array(25 * 1024 * 1024 + 1);
  bytes.set(PDF_BYTES);
  return bytes;
}

async function openWithMissingFile() {
  const device = await renderApp(buildMediaRecords({ attachmentCount: 1 }));
  await device.fileSystem.deleteFile('file:///documents/attachments/attachment-1.pdf');
  await tapReminder(device);
}

test('attaches a file to a complete inspection', async () => {
  const device = await openAttachments({ state: 'complete' });
  selectDocument(device, 'Gas record.pdf');

  await attachFrom(/Choose a file/);

  expect(screen.getByText('Gas record.pdf')).toBeOnTheScreen();
  expect(screen.getByText('PDF · 1 KB')).toBeOnTheScreen();
});

test('attaches a photo of a paper certificate', async () => {
  const device = await openAttachments();
  selectImages(device, 1);

  await attachFrom(/Take a photo/);

  expect(screen.getByText('Certificate photo 2027-01-09.jpg')).toBeOnTheScreen();
});

test.each([
  ['scan.pdf isn’t a PDF, JPEG or PNG file.', () => new TextEncoder().encode('<html>')],
  ['That file is empty', () => new Uint8Array()],
  ['That file is too large', createOversizedPdf],
])('says "%s" and stores nothing', async (expectedText, createBytes) => {
  const device = await openAttachments();
  selectDocument(device, 'scan.pdf', createBytes());

  await attachFrom(/Choose a file/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(listStoredFileUris(device)).toEqual([]);
});

test('explains a full disk', async () => {
  const device = await openAttachments();
  selectDocument(device, 'scan.pdf');
  device.fileSystem.isDiskFull = true;

  await attachFrom(/Choose a file/);

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('stores nothing when the disk is full', async () => {
  const device = await openAttachments();
  selectDocument(device, 'scan.pdf');
  device.fileSystem.isDiskFull = true;

  await attachFrom(/Choose a file/);

  expect(listStoredFileUris(device)).toEqual([]);
  expect((await readRecords(device)).attachments).toEqual([]);
});

test('refuses an eleventh attachment before asking for its source', async () => {
  await openAttachments({ attachmentCount: 10 });

  await pressButton(/Attach another file/);

  expect(screen.getByText('Maximum 10 attachments per inspection')).toBeOnTheScreen();
});

test('shares a copy under the display name', async () => {
  const device = await openAttachments({ attachmentCount: 1 });

  await pressButton('Actions for gas-record.pdf');
  await pressButton(/Share/);

  expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'gas-record.pdf' }]);
});

test('asks before deleting an attachment', async () => {
  await openAttachments({ attachmentCount: 1 });

  await pressButton('Actions for gas-record.pdf');
  await pressButton(/Delete/);

  expect(screen.getByText('Delete gas-record.pdf?')).toBeOnTheScreen();
});

test('deletes an attachment with its file', async () => {
  const device = await openAttachments({ attachmentCount: 1 });

  await pressButton('Actions for gas-record.pdf');
  await pressButton(/Delete/);

  await pressButton('Delete');

  expect(screen.queryByText('gas-record.pdf')).toBeNull();
  expect(listStoredFileUris(device)).toEqual([]);
});

test('marks an attachment whose file is missing', async () => {
  await openWithMissingFile();

  expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
});

test('names a missing file when it is opened', async () => {
  await openWithMissingFile();

  await pressButton(/Not on this phone/);

  expect(screen.getByText(/^gas-record.pdf wasn’t in the backup/)).toBeOnTheScreen();
});
