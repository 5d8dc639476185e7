import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { setPlatform } from '../../../test/nativeModules';

import { expoDocumentPicker } from './expoDocumentPicker';
import { expoFileSystem } from './expoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const COPY_URI = 'file:///mock/cache/picked-uuid';

function selectDocument(uri: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Flat 1/2.pdf' }] });
}

beforeEach(async () => {
  getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  await expoFileSystem.deleteFile(COPY_URI);
});

test('returns null on cancel', async () => {
  expect(await expoDocumentPicker.pickDocument([])).toBeNull();
});

test.each([
  [[], '*/*'],
  [['application/pdf'], ['application/pdf']],
])('filters %j as %j', async (mimeTypes, type) => {
  await expoDocumentPicker.pickDocument(mimeTypes);

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type }));
});

test.each([
  ['ios', true],
  ['android', false],
])('%s: sets copyToCacheDirectory to %s', async (os, copyToCacheDirectory) => {
  setPlatform(os);

  await expoDocumentPicker.pickDocument([]);

  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory }));
});

test.each([
  ['ios', 'file:///mock/cache/DocumentPicker/1.pdf', 'file:///mock/cache/DocumentPicker/1.pdf'],
  ['android', 'content://downloads/document/raw%3A%2F1', COPY_URI],
])('%s: returns a copy in the cache directory', async (os, pickedUri, uri) => {
  setPlatform(os);
  selectDocument(pickedUri);

  const picked = await expoDocumentPicker.pickDocument([]);

  expect(picked).toEqual({ uri, name: 'Flat 1/2.pdf' });
});

test('android: deletes a partial copy when the disk fills', async () => {
  setPlatform('android');
  selectDocument('content://downloads/document/1');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    destination.write('%P');
    throw new Error('write failed: ENOSPC (No space left on device)');
  });

  await expect(expoDocumentPicker.pickDocument([])).rejects.toHaveProperty('code', 'storageFull');

  expect(await expoFileSystem.getFileSize(COPY_URI)).toBeNull();
});
