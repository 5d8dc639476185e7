import { screen } from '@testing-library/react-native';

import { addPhoto, openChecklist } from '../mediaActions';
import { listCacheFileUris, listStoredFileUris } from '../mediaRecords';
import { selectImages, UNREADABLE_IMAGE_BYTES } from '../pickedFiles';
import { readRecords } from '../renderApp';
import { pressButton } from '../userActions';

test('check 5: refuses a sixth photo with the limit message, before a picker opens', async () => {
  const device = await openChecklist({ photoCount: 5 });
  selectImages(device, 1);

  await pressButton('Add photo');

  expect(screen.getByText('Maximum 5 photos per item')).toBeOnTheScreen();
  expect(device.imagePicker.openCount).toBe(0);
  expect((await readRecords(device)).photos).toHaveLength(5);
});

test('shows a photo from the camera on its item', async () => {
  const device = await openChecklist();
  selectImages(device, 1);

  await addPhoto('Take a photo');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('adds several photos from the library at once', async () => {
  const device = await openChecklist({ photoCount: 1 });
  selectImages(device, 3);

  await addPhoto('Choose from library');

  expect(screen.getByText('4 of 5')).toBeOnTheScreen();
});

test('limits the library to the remaining number of photos', async () => {
  const device = await openChecklist({ photoCount: 3 });
  const pickPhotos = jest.spyOn(device.imagePicker, 'pickPhotos');

  await addPhoto('Choose from library');

  expect(pickPhotos).toHaveBeenCalledWith(2);
});

test('keeps the photos that fit when the library returns too many', async () => {
  const device = await openChecklist({ photoCount: 3 });
  selectImages(device, 4);

  await addPhoto('Choose from library');

  expect(screen.getByText('Maximum 5 photos per item')).toBeOnTheScreen();
  expect((await readRecords(device)).photos).toHaveLength(5);
  expect(listCacheFileUris(device)).toEqual([]);
});

test('explains a denied camera permission', async () => {
  const device = await openChecklist();
  device.imagePicker.isCameraDenied = true;

  await addPhoto('Take a photo');

  expect(screen.getByText('Certday can’t use the camera')).toBeOnTheScreen();
});

test('links to the system settings when camera permission is denied', async () => {
  const device = await openChecklist();
  device.imagePicker.isCameraDenied = true;
  await addPhoto('Take a photo');

  await pressButton('Open settings');

  expect(device.system.settingsOpenCount).toBe(1);
});

test('explains an unreadable image', async () => {
  const device = await openChecklist();
  selectImages(device, 1, UNREADABLE_IMAGE_BYTES);

  await addPhoto('Choose from library');

  expect(screen.getByText('That photo can’t be read')).toBeOnTheScreen();
});

test('explains a full disk', async () => {
  const device = await openChecklist({ photoCount: 1 });
  selectImages(device, 1);
  device.fileSystem.isDiskFull = true;

  await addPhoto('Take a photo');

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('keeps the previous photos when the disk is full', async () => {
  const device = await openChecklist({ photoCount: 1 });
  selectImages(device, 1);
  device.fileSystem.isDiskFull = true;

  await addPhoto('Take a photo');

  expect(listStoredFileUris(device)).toEqual(['file:///documents/photos/photo-1.jpg']);
});

test('offers no way to add a photo to a complete inspection', async () => {
  await openChecklist({ state: 'complete', photoCount: 1 });

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});
