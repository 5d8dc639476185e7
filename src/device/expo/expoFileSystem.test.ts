import { Directory, File } from 'expo-file-system';

import { mockFullDiskOnce } from '../../../test/nativeModules';
import { joinUri } from '../fileSystem';

import { expoFileSystem as fileSystem } from './expoFileSystem';

const directoryUri = joinUri(fileSystem.cacheDirectoryUri, 'exports');
const uri = joinUri(directoryUri, 'first.txt');
const otherUri = joinUri(directoryUri, 'second.txt');

function failNextWrite(message: string) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(async () => {
  await fileSystem.deleteDirectory(directoryUri);
  await fileSystem.createDirectory(directoryUri);
});

describe('directories', () => {
  test('creates missing parents', async () => {
    const nestedUri = joinUri(directoryUri, 'a', 'b');

    await fileSystem.createDirectory(nestedUri);

    expect(await fileSystem.listFileNames(nestedUri)).toEqual([]);
  });

  test('keeps the contents of a directory that is created again', async () => {
    await fileSystem.writeText(uri, 'gas');

    await fileSystem.createDirectory(directoryUri);

    expect(await fileSystem.readText(uri)).toBe('gas');
  });

  test('rejects listing a missing directory', async () => {
    await expect(fileSystem.listFileNames(joinUri(directoryUri, 'missing'))).rejects.toThrow(
      'Directory does not exist',
    );
  });

  test.each(['Gas safety - Flat 2.pdf', 'Siân’s café.pdf', 'A&B, 100% #1?.pdf', '公寓.pdf'])(
    'passes the URI of %s on without encoding it again',
    async (name) => {
      await fileSystem.writeText(joinUri(directoryUri, name), 'gas');

      expect(new Directory(directoryUri).list().map((file) => file.name)).toEqual([name]);
    },
  );

  test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (method) => {
    await expect(fileSystem[method](joinUri(directoryUri, 'missing'))).resolves.toBeUndefined();
  });
});

describe('files', () => {
  test.each([
    ['readText', 'é!'],
    ['readBase64', 'w6kh'],
    ['readBytes', Uint8Array.of(0xc3, 0xa9, 0x21)],
    ['getFileSize', 3],
  ])('%s reads text that was written as UTF-8', async (method, expected) => {
    await fileSystem.writeText(uri, 'é!');

    expect(await fileSystem[method](uri)).toEqual(expected);
  });

  test('reports no size for a missing file', async () => {
    expect(await fileSystem.getFileSize(uri)).toBeNull();
  });

  test('appends each write of a writer', async () => {
    const writer = await fileSystem.openWriter(uri);

    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));
    await writer.close();

    expect(await fileSystem.readBytes(uri)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('reads ranges in any order', async () => {
    await fileSystem.writeText(uri, 'abcd');
    const reader = await fileSystem.openReader(uri);

    const ranges = [await reader.read(reader.byteCount - 1, 10), await reader.read(0, 2)];

    expect(ranges).toEqual([Uint8Array.of(100), Uint8Array.of(97, 98)]);
  });

  test.each([
    ['copyFile', ['first.txt', 'second.txt']],
    ['moveFile', ['second.txt']],
  ])('%s leaves %j', async (method, expectedNames) => {
    await fileSystem.writeText(uri, 'gas');

    await fileSystem[method](uri, otherUri);

    expect(await fileSystem.listFileNames(directoryUri)).toEqual(expectedNames);
  });

  test.each([
    ['writeText', () => fileSystem.writeText(uri, 'new')],
    ['openWriter', () => fileSystem.openWriter(uri)],
    ['copyFile', () => fileSystem.copyFile(otherUri, uri)],
    ['moveFile', () => fileSystem.moveFile(otherUri, uri)],
  ])('%s does not overwrite', async (_method, write) => {
    await fileSystem.writeText(uri, 'old');
    await fileSystem.writeText(otherUri, 'new');

    await expect(write()).rejects.toThrow('already exists');

    expect(await fileSystem.readText(uri)).toBe('old');
  });
});

describe('write errors', () => {
  test.each([
    'write failed: ENOSPC (No space left on device)',
    'You can’t save the file “first.txt” because the volume “User” is out of space.',
  ])('classifies "%s" as storageFull', async (message) => {
    failNextWrite(message);

    await expect(fileSystem.writeText(uri, 'gas')).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('classifies any write error as storageFull when free space is low', async () => {
    failNextWrite('The file couldn’t be saved.');
    mockFullDiskOnce();

    await expect(fileSystem.writeText(uri, 'gas')).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('passes other errors on', async () => {
    failNextWrite('Permission denied');

    await expect(fileSystem.writeText(uri, 'gas')).rejects.toThrow('Permission denied');
  });

  test('classifies the asynchronous rejection of a copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));

    await expect(fileSystem.copyFile(uri, otherUri)).rejects.toMatchObject({ code: 'storageFull' });
  });
});
