import { Directory, File, Paths } from 'expo-file-system';

import { buildNativeError, setPlatform } from '../../../test/nativeModules';

import { createDirectoryExporter } from './expoDirectoryExporter';
import { expoFileSystem as fileSystem } from './expoFileSystem';

const PICKED_URI = 'content://storage/tree/Documents';
const FILE = {
  uri: 'file:///mock/cache/exports/Audit.zip',
  name: 'Audit.zip',
  mimeType: 'application/zip',
};

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

// Expo's mock rejects an existing destination without Android's error code.
const copyFile = jest.spyOn(File.prototype, 'copy').mockImplementation(async function (directory) {
  const destination = new File(directory, this.name);
  if (destination.exists) throw buildNativeError('ERR_DESTINATION_ALREADY_EXISTS');
  this.copySync(destination);
});

function exportFile() {
  return createDirectoryExporter().exportFile(FILE);
}

beforeEach(async () => {
  setPlatform('android');
  for (const uri of [PICKED_URI, Paths.dirname(FILE.uri)]) {
    await fileSystem.deleteDirectory(uri);
    await fileSystem.createDirectory(uri);
  }
  await fileSystem.writeText(FILE.uri, 'new');
  pickDirectory.mockResolvedValue(new Directory(PICKED_URI));
});

test('ios: has no exporter', () => {
  setPlatform('ios');

  expect(createDirectoryExporter()).toBeNull();
});

test('copies the file to the picked directory', async () => {
  expect(await exportFile()).toBe(true);

  expect(await fileSystem.readText(`${PICKED_URI}/Audit.zip`)).toBe('new');
});

test('returns false on cancel', async () => {
  pickDirectory.mockRejectedValue(buildNativeError('ERR_PICKER_CANCELLED'));

  expect(await exportFile()).toBe(false);
});

test('passes other picker errors on', async () => {
  pickDirectory.mockRejectedValue(buildNativeError('ERR_UNEXPECTED'));

  await expect(exportFile()).rejects.toHaveProperty('code', 'ERR_UNEXPECTED');
});

test('reports a full destination as storageFull', async () => {
  copyFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(exportFile()).rejects.toHaveProperty('code', 'storageFull');
});

describe('when the name exists in the picked directory', () => {
  beforeEach(() => fileSystem.writeText(`${PICKED_URI}/Audit.zip`, 'old'));

  test('numbers the copy and keeps the earlier file', async () => {
    await exportFile();

    expect(await fileSystem.readText(`${PICKED_URI}/Audit.zip`)).toBe('old');
    expect(await fileSystem.readText(`${PICKED_URI}/Audit (2).zip`)).toBe('new');
  });

  test('leaves the source under its own name', async () => {
    await exportFile();

    expect(await fileSystem.listFileNames(Paths.dirname(FILE.uri))).toEqual(['Audit.zip']);
  });
});
