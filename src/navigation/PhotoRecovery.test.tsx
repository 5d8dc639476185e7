import { screen } from '@testing-library/react-native';

import { addPhoto, openChecklist, openAttachments } from '../../test/mediaActions';
import { buildMediaRecords } from '../../test/mediaRecords';
import { createCameraImage, UNREADABLE_IMAGE_BYTES } from '../../test/pickedFiles';
import { readRecords, renderApp, restartApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { writePickerTarget } from '../storage/pickerTargetStore';

/** The camera never returns to this run of the app. Its result waits for the next launch. */
async function killAppDuring(device, openCamera, imageBytes?: Uint8Array) {
  device.imagePicker.selectPhotos = () => new Promise(() => {});
  await openCamera();
  device.imagePicker.pendingPhotos = [createCameraImage(device, imageBytes)];
  await restartApp(device);
}

test('adds a pending photo to its item and reopens the checklist', async () => {
  const device = await openChecklist();

  await killAppDuring(device, () => addPhoto('Take a photo'));

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test('adds a pending photo only once', async () => {
  const device = await openChecklist();
  await killAppDuring(device, () => addPhoto('Take a photo'));

  await restartApp(device);

  expect((await readRecords(device)).photos).toHaveLength(1);
});

test('explains a pending photo that is unreadable', async () => {
  const device = await openChecklist();

  await killAppDuring(device, () => addPhoto('Take a photo'), UNREADABLE_IMAGE_BYTES);

  expect(screen.getByText('That photo can’t be read')).toBeOnTheScreen();
});

test('attaches a pending certificate photo and reopens its inspection', async () => {
  const device = await openAttachments({ state: 'complete' });

  await killAppDuring(device, async () => {
    await pressButton(/Attach the certificate/);
    await pressButton(/Take a photo/);
  });

  expect(screen.getByText('Certificate photo 2027-01-09.jpg')).toBeOnTheScreen();
});

test('offers a pending certificate photo again in the form that was lost', async () => {
  const device = await renderApp(buildMediaRecords());
  await writePickerTarget(device, { kind: 'attachment', inspectionId: null });
  device.imagePicker.pendingPhotos = [createCameraImage(device)];
  await restartApp(device);

  await pressButton('OK');
  await pressButton(/Attach the certificate/);
  await pressButton(/Use the photo you just took/);

  expect(screen.getByText('Certificate photo 2027-01-09.jpg')).toBeOnTheScreen();
});
