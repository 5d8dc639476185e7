import { buildAttachment, buildSignature } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { buildMediaRecords, listCacheFileUris, listStoredFileUris } from '../../test/mediaRecords';
import { PDF_BYTES, selectDocument, selectImages } from '../../test/pickedFiles';
import { readAllRecords } from '../storage/allRecords';

import { addAttachment, exportAttachment, writeWithAttachments } from './attachments';
import { pickDocumentAttachment, takePhotoAttachment } from './pendingAttachments';

const inspectionId = 'inspection-1';

async function seedAndPickPdf(options = {}) {
  const device = new FakeDevice();
  const services = await seedDevice(device, buildMediaRecords(options));
  selectDocument(device, 'Gas record.pdf');
  return { device, services, attachment: await pickDocumentAttachment(device) };
}

test('exports the original bytes under the display name', async () => {
  const { device, services, attachment } = await seedAndPickPdf();
  await addAttachment(services, { inspectionId, attachment });
  const { attachments } = await services.database.read(readAllRecords);

  const file = await exportAttachment(device, attachments[0]);

  expect(file).toMatchObject({ name: 'Gas record.pdf', mimeType: 'application/pdf' });
  expect([...(await device.fileSystem.readBytes(file.uri))]).toEqual([...PDF_BYTES]);
});

test('names a missing file instead of exporting it', async () => {
  const result = exportAttachment(new FakeDevice(), buildAttachment());

  await expect(result).rejects.toMatchObject({
    code: 'fileMissing',
    values: { name: 'gas-record.pdf' },
  });
});

test('leaves no copy in the cache after adding', async () => {
  const { device, services, attachment } = await seedAndPickPdf();

  await addAttachment(services, { inspectionId, attachment });

  expect(listCacheFileUris(device)).toEqual([]);
});

test('deletes a refused file from the cache', async () => {
  const device = new FakeDevice();
  selectDocument(device, 'notes.pdf', new TextEncoder().encode('plain text'));

  await expect(pickDocumentAttachment(device)).rejects.toThrow('Unknown file type');

  expect(listCacheFileUris(device)).toEqual([]);
});

test('does not mark a signed inspection as edited', async () => {
  const { services, attachment } = await seedAndPickPdf({ signature: buildSignature() });

  await addAttachment(services, { inspectionId, attachment });

  const { inspections } = await services.database.read(readAllRecords);
  expect(inspections[0].editedAfterSigningAt).toBeNull();
});

test('refuses an eleventh attachment on insert', async () => {
  const { device, services, attachment } = await seedAndPickPdf({ attachmentCount: 10 });

  const result = addAttachment(services, { inspectionId, attachment });

  await expect(result).rejects.toMatchObject({ code: 'attachmentLimitReached' });
  expect(listStoredFileUris(device)).toHaveLength(10);
});

test('can save the same pending attachment after a failed write', async () => {
  const { device, services, attachment } = await seedAndPickPdf();
  const save = () => writeWithAttachments(services, inspectionId, [attachment], async () => {});
  device.fileSystem.isDiskFull = true;
  await expect(save()).rejects.toThrow('ENOSPC');
  device.fileSystem.isDiskFull = false;

  await save();

  expect(listStoredFileUris(device)).toHaveLength(1);
});

test('resizes a photo of a certificate to 2,000 pixels', async () => {
  const device = new FakeDevice();
  const resizeImage = jest.spyOn(device.imageResizer, 'resizeImage');
  selectImages(device, 1);

  await takePhotoAttachment(device, inspectionId);

  await expect(resizeImage.mock.results[0].value).resolves.toMatchObject({ width: 2000 });
});

test('keeps only the pending file of a photo in the cache', async () => {
  const device = new FakeDevice();
  selectImages(device, 1);

  const attachment = await takePhotoAttachment(device, inspectionId);

  expect(listCacheFileUris(device)).toEqual([attachment.uri]);
});
