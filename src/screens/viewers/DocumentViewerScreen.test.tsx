import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildMediaRecords } from '../../../test/mediaRecords';
import { renderApp } from '../../../test/renderApp';
import { pressButton, tapReminder } from '../../../test/userActions';

function FailingDocumentView({ onError }) {
  useEffect(onError, [onError]);
  return null;
}

async function openAttachment(fileViewer?: FakeDevice['fileViewer']) {
  const device = new FakeDevice();
  if (fileViewer) device.fileViewer = fileViewer;
  await renderApp(buildMediaRecords({ attachmentCount: 1 }), device);
  await tapReminder(device);
  await pressButton(/PDF · 1 KB/);
  return device;
}

test('shows the file inside the app', async () => {
  await openAttachment();

  expect(screen.getByText('Showing gas-record.pdf')).toBeOnTheScreen();
});

test('shares the file in view', async () => {
  const device = await openAttachment();

  await pressButton('Share');

  expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'gas-record.pdf' }]);
});

test('offers Share when the file cannot be shown', async () => {
  await openAttachment({ kind: 'inline', DocumentView: FailingDocumentView });

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

test('hands the file to an external viewer', async () => {
  const openFile = jest.fn().mockResolvedValue(true);

  const device = await openAttachment({ kind: 'external', openFile });

  expect(openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'gas-record.pdf' }));
  expect(device.shareSheet.sharedFiles).toEqual([]);
});

test('falls back to the share sheet when no external viewer is installed', async () => {
  const device = await openAttachment({ kind: 'external', openFile: async () => false });

  expect(device.shareSheet.sharedFiles).toMatchObject([{ name: 'gas-record.pdf' }]);
});
