import { FakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createControl, freezeDate, unzipEntries } from '../../../test/backupActions';

import { writeArchive } from './archiveWriter';

const ARCHIVE_URI = 'file:///cache/archive.zip';

function createSources(fileSystem: FakeFileSystem, names: string[]) {
  return names.map((name) => ({
    name,
    sourceUri: fileSystem.addCacheFile('pdf', new Uint8Array([1, 2, 3])),
  }));
}

test('writes entry names in UTF-8', async () => {
  const fileSystem = new FakeFileSystem();
  const sources = createSources(fileSystem, ['Café, 公寓/report.pdf']);

  await writeArchive(fileSystem, ARCHIVE_URI, sources, createControl());

  const entries = await unzipEntries(await fileSystem.readBytes(ARCHIVE_URI));
  expect(Object.keys(entries)).toEqual(['Café, 公寓/report.pdf']);
});

test('reports progress between slow entries', async () => {
  freezeDate();
  const fileSystem = new FakeFileSystem();
  jest.spyOn(fileSystem, 'openWriter').mockImplementation(async (uri) => {
    const writer = await FakeFileSystem.prototype.openWriter.call(fileSystem, uri);
    const write = (bytes) => writer.write(bytes).then(() => jest.setSystemTime(Date.now() + 100));
    return { ...writer, write };
  });
  const control = createControl();

  await writeArchive(fileSystem, ARCHIVE_URI, createSources(fileSystem, ['a', 'b']), control);

  const counts = control.onProgress.mock.calls.map(([{ steps }]) => steps.completedCount);
  expect(counts).toEqual([0, 1, 2]);
});

test('leaves no file when a source is missing', async () => {
  const fileSystem = new FakeFileSystem();
  const sources = [{ name: 'a', sourceUri: 'file:///cache/missing.pdf' }];

  const result = writeArchive(fileSystem, ARCHIVE_URI, sources, createControl());

  await expect(result).rejects.toThrow('File does not exist');
  expect(await fileSystem.getFileSize(ARCHIVE_URI)).toBeNull();
});

test('refuses more entries than the reader accepts', async () => {
  const sources = Array.from({ length: 65_001 }, () => ({ name: 'a', sourceUri: '' }));

  const result = writeArchive(new FakeFileSystem(), ARCHIVE_URI, sources, createControl());

  await expect(result).rejects.toMatchObject({ code: 'archiveTooLarge' });
});
