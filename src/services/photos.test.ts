import { buildPhoto, buildSignature } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { buildMediaRecords, listCacheFileUris, listStoredFileUris } from '../../test/mediaRecords';
import { createCameraImage, UNREADABLE_IMAGE_BYTES } from '../../test/pickedFiles';
import { readAllRecords } from '../storage/allRecords';

import { addPhotos, deletePhoto } from './photos';

const TARGET = { inspectionId: 'inspection-1', itemId: 'item-1' };

async function seedInspection(options = {}) {
  const device = new FakeDevice();
  const services = await seedDevice(device, buildMediaRecords(options));
  return { device, services, readRecords: () => services.database.read(readAllRecords) };
}

describe('addPhotos', () => {
  test('stores a photo 600 pixels wide', async () => {
    const { device, services, readRecords } = await seedInspection();

    await addPhotos(services, { ...TARGET, images: [createCameraImage(device)] });

    const { photos } = await readRecords();
    expect(photos).toMatchObject([{ itemId: 'item-1', width: 600, height: 450 }]);
    expect(listStoredFileUris(device)).toEqual([`file:///documents/photos/${photos[0].fileName}`]);
  });

  test('resizes one image at a time', async () => {
    const { device, services } = await seedInspection();
    const resizer = device.imageResizer;
    const events = [];
    device.imageResizer = {
      async resizeImage(image, maxWidth) {
        events.push('start');
        const resizedImage = await resizer.resizeImage(image, maxWidth);
        events.push('end');
        return resizedImage;
      },
    };
    const images = [createCameraImage(device), createCameraImage(device)];

    await addPhotos(services, { ...TARGET, images });

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  test('deletes the picked and the resized file from the cache', async () => {
    const { device, services } = await seedInspection();

    await addPhotos(services, { ...TARGET, images: [createCameraImage(device)] });

    expect(listCacheFileUris(device)).toEqual([]);
  });

  test('accepts only one of two concurrent inserts of a fifth photo', async () => {
    const { device, services } = await seedInspection({ photoCount: 4 });

    const results = await Promise.allSettled([
      addPhotos(services, { ...TARGET, images: [createCameraImage(device)] }),
      addPhotos(services, { ...TARGET, images: [createCameraImage(device)] }),
    ]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'photoLimitReached' } },
    ]);
    expect(listStoredFileUris(device)).toHaveLength(5);
  });

  test('leaves no file when one of the images is unreadable', async () => {
    const { device, services } = await seedInspection();
    const images = [createCameraImage(device), createCameraImage(device, UNREADABLE_IMAGE_BYTES)];

    const result = addPhotos(services, { ...TARGET, images });

    await expect(result).rejects.toMatchObject({ code: 'imageUnreadable' });
    expect([...listStoredFileUris(device), ...listCacheFileUris(device)]).toEqual([]);
  });

  test('refuses a complete inspection', async () => {
    const { device, services } = await seedInspection({ state: 'complete' });

    const result = addPhotos(services, { ...TARGET, images: [createCameraImage(device)] });

    await expect(result).rejects.toMatchObject({ code: 'inspectionReadOnly' });
  });

  test('refuses an item that does not exist', async () => {
    const { device, services } = await seedInspection();
    const images = [createCameraImage(device)];

    const result = addPhotos(services, { ...TARGET, itemId: 'deleted-item', images });

    await expect(result).rejects.toMatchObject({ code: 'recordNotFound' });
  });

  test('marks a signed inspection as edited', async () => {
    const { device, services, readRecords } = await seedInspection({ signature: buildSignature() });

    await addPhotos(services, { ...TARGET, images: [createCameraImage(device)] });

    expect((await readRecords()).inspections[0].editedAfterSigningAt).not.toBeNull();
  });
});

describe('deletePhoto', () => {
  const deletion = { inspectionId: 'inspection-1', photo: buildPhoto() };

  test('deletes the row and the file of that photo only', async () => {
    const { device, services, readRecords } = await seedInspection({ photoCount: 2 });

    await deletePhoto(services, deletion);

    expect((await readRecords()).photos).toMatchObject([{ id: 'photo-2' }]);
    expect(listStoredFileUris(device)).toEqual(['file:///documents/photos/photo-2.jpg']);
  });

  test('refuses a complete inspection', async () => {
    const { services } = await seedInspection({ state: 'complete', photoCount: 1 });

    const result = deletePhoto(services, deletion);

    await expect(result).rejects.toMatchObject({ code: 'inspectionReadOnly' });
  });

  test('marks a signed inspection as edited', async () => {
    const { services, readRecords } = await seedInspection({
      signature: buildSignature(),
      photoCount: 1,
    });

    await deletePhoto(services, deletion);

    expect((await readRecords()).inspections[0].editedAfterSigningAt).not.toBeNull();
  });
});
