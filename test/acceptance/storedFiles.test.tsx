import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { deleteRecord } from '../../src/services/deleteRecord';
import { openChecklist } from '../mediaActions';
import { buildMediaRecords, listStoredFileUris } from '../mediaRecords';
import { pressButton } from '../userActions';

test('deletes the photo files of a deleted item', async () => {
  const device = await openChecklist({ photoCount: 2, attachmentCount: 1 });

  await pressButton('Actions for Ventilation is adequate');
  await pressButton(/Delete/);
  await pressButton('Delete');

  expect(listStoredFileUris(device)).toEqual(['file:///documents/attachments/attachment-1.pdf']);
});

test.each([
  { kind: 'inspection', id: 'inspection-1' },
  { kind: 'unit', id: 'unit-1' },
  { kind: 'property', id: 'property-1' },
] as const)('deletes the photo and attachment files of a deleted $kind', async (scope) => {
  const device = new FakeDevice();
  const records = buildMediaRecords({ photoCount: 2, attachmentCount: 1 });
  const services = await seedDevice(device, records);
  expect(listStoredFileUris(device)).toHaveLength(3);

  await deleteRecord(services, scope);

  expect(listStoredFileUris(device)).toEqual([]);
});
