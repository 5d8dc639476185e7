// The inputs of docs/backup-format.md. JSZip is the second zip implementation.
import { buildProperty } from '../../../dev/builders';
import {
  makeBackupBytes,
  readState,
  restoreBytes,
  seedServices,
  unzipEntries,
  zipEntries,
} from '../../../test/backupActions';
import { BACKUP_RECORD_FILES, buildBackupRecords } from '../../../test/backupRecords';
import { describeError } from '../../i18n/describeError';

const DEFLATED = { compression: 'DEFLATE' };
const MEBIBYTE = 1024 * 1024;

let original: Uint8Array;
let entries: Record<string, Uint8Array>;

beforeAll(async () => {
  original = await makeBackupBytes(await seedServices());
  entries = await unzipEntries(original);
});

function readJson(name: string) {
  return JSON.parse(Buffer.from(entries[name]).toString());
}

function renameEntries(rename: (name: string) => string) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

function zipWithJsonFormat(format: (value: unknown) => string) {
  return zipEntries({
    ...entries,
    'manifest.json': format(readJson('manifest.json')),
    'data.json': format(readJson('data.json')),
  });
}

function zipWithEdit(name: string, edit: (value) => unknown) {
  const value = readJson(name);
  edit(value);
  return zipEntries({ ...entries, [name]: JSON.stringify(value) });
}

function zipWithout(name: string) {
  const { [name]: _removed, ...otherEntries } = entries;
  return zipEntries(otherEntries);
}

/** Overwrites a field of the entry's central directory header. */
function patchHeader(bytes: Uint8Array, name: string, offset: number, size: number, value: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUIntLE(value, buffer.lastIndexOf(name) - 46 + offset, size);
  return new Uint8Array(buffer);
}

function patchSize(bytes: Uint8Array, name: string, byteCount: number) {
  return patchHeader(bytes, name, 24, 4, byteCount);
}

function patchFromEnd(distance: number, size: number, value: number) {
  const buffer = Buffer.from(original);
  buffer.writeUIntLE(value, buffer.length - distance, size);
  return new Uint8Array(buffer);
}

function replaceText(text: string, replacement: string) {
  const content = Buffer.from(original).toString('latin1').replaceAll(text, replacement);
  return new Uint8Array(Buffer.from(content, 'latin1'));
}

async function restoreOnEmptyPhone(bytes: Uint8Array) {
  const services = await seedServices({});
  await restoreBytes(services, bytes);
  return readState(services);
}

describe('restores', () => {
  test.each([
    ['as written', () => original],
    ['zipped again with directory entries', () => zipEntries(entries)],
    ['deflated', () => zipEntries(entries, DEFLATED)],
    ['with data descriptors', () => zipEntries(entries, { ...DEFLATED, streamFiles: true })],
    ['with an archive comment', () => zipEntries(entries, { comment: 'From the old phone' })],
    ['reordered', () => zipEntries(Object.fromEntries(Object.entries(entries).reverse()))],
    ['inside one top directory', () => zipEntries(renameEntries((name) => `Kopia ż/${name}`))],
    ['with backslashes', () => zipEntries(renameEntries((name) => name.replace('/', '\\')))],
    [
      'with __MACOSX and .DS_Store',
      () =>
        zipEntries({
          ...renameEntries((name) => `backup/${name}`),
          'backup/photos/.DS_Store': 'Bud1',
          '__MACOSX/backup/._manifest.json': 'resource fork',
        }),
    ],
    ['with indented JSON', () => zipWithJsonFormat((value) => JSON.stringify(value, null, 2))],
    [
      'with CRLF line ends',
      () => zipWithJsonFormat((value) => JSON.stringify(value, null, 2).replaceAll('\n', '\r\n')),
    ],
    ['with a UTF-8 BOM', () => zipWithJsonFormat((value) => `\uFEFF${JSON.stringify(value)}`)],
    [
      'with null fields left out',
      () => zipWithJsonFormat((value) => JSON.stringify(value, (_key, item) => item ?? undefined)),
    ],
  ])('a backup %s', async (_name, createBytes) => {
    const state = await restoreOnEmptyPhone(await createBytes());

    expect(state).toEqual({ records: buildBackupRecords(), files: BACKUP_RECORD_FILES });
  });

  test.each([
    ['data descriptor', 'PK\x07\x08'],
    ['local header', 'PK\x03\x04'],
    ['central directory', 'PK\x01\x02'],
    ['end record', 'PK\x05\x06'],
  ])('a photo that contains the %s signature', async (_name, signature) => {
    const content = `before${signature}${'\0'.repeat(40)}after`;
    const source = await seedServices(undefined, () => new TextEncoder().encode(content));

    const { files } = await restoreOnEmptyPhone(await makeBackupBytes(source));

    expect(files['photos/photo-1.jpg']).toBe(content);
  });

  test('a deflated photo of many chunks', async () => {
    const content = Array.from({ length: 40_000 }, (_, index) => index * 7919).join();
    const bytes = await zipEntries({ ...entries, 'photos/photo-1.jpg': content }, DEFLATED);

    const { files } = await restoreOnEmptyPhone(bytes);

    expect(files['photos/photo-1.jpg']).toBe(content);
  });

  test('text in any script, with emoji', async () => {
    const name = 'Żółć · شقة · 公寓 · 👩🏽‍🔧';
    const source = await seedServices({ properties: [buildProperty({ name })] });

    const { records } = await restoreOnEmptyPhone(await makeBackupBytes(source));

    expect(records.properties).toMatchObject([{ name }]);
  });
});

describe('refuses', () => {
  const NOT_ZIP = 'The file isn’t a Certday backup, or only part of it was copied.';
  const NEWER = 'It was made by a newer version of Certday. Update the app, then try again.';
  const ZIP64 = 'It has been zipped again as ZIP64. Use the original file.';
  const PHOTO = 'photos/photo-2.jpg';
  const DAMAGED_PHOTO = 'photos/photo-2.jpg in it is damaged.';

  test.each([
    [
      'an empty file',
      () => new Uint8Array(),
      'The file is empty. It may not have finished downloading.',
    ],
    ['a truncated file', () => original.slice(0, -1), NOT_ZIP],
    ['a file that is not a zip', () => new TextEncoder().encode('%PDF-1.7'), NOT_ZIP],
    [
      'a zip without a manifest',
      () => zipWithout('manifest.json'),
      'The file is a zip, but not a Certday backup.',
    ],
    [
      'a zip of two backups',
      () =>
        zipEntries({
          ...renameEntries((name) => `first/${name}`),
          ...renameEntries((name) => `second/${name}`),
        }),
      'The file is a zip, but not a Certday backup.',
    ],
    [
      'two entries of one name',
      () => replaceText(PHOTO, 'photos/photo-1.jpg'),
      'Its list of contents is damaged.',
    ],
    ['a size mismatch', () => patchSize(original, PHOTO, 21), DAMAGED_PHOTO],
    [
      'an entry that inflates past its size',
      async () => patchSize(await zipEntries(entries, DEFLATED), PHOTO, 21),
      DAMAGED_PHOTO,
    ],
    ['a CRC-32 mismatch in a photo', () => replaceText('of photo-2', 'of photo-3'), DAMAGED_PHOTO],
    [
      'a CRC-32 mismatch in the data',
      () => replaceText('Alder', 'Elder'),
      'data.json in it is damaged.',
    ],
    [
      'a full backup without a photo',
      () => zipWithout(PHOTO),
      'photos/photo-2.jpg is missing from it.',
    ],
    ['a backup without its data', () => zipWithout('data.json'), 'data.json is missing from it.'],
    [
      'data that is not JSON',
      () => zipEntries({ ...entries, 'data.json': '{' }),
      'data.json in it isn’t in Certday’s format.',
    ],
    [
      'a newer format',
      () => zipWithEdit('manifest.json', (manifest) => (manifest.format = 2)),
      NEWER,
    ],
    [
      'a newer schema version',
      () => zipWithEdit('manifest.json', (manifest) => (manifest.schemaVersion = 2)),
      NEWER,
    ],
    [
      'an invalid date',
      () => zipWithEdit('data.json', (data) => (data.inspections[1].inspectionDate = '2025-02-31')),
      'Inspection 2 in it has a date that isn’t valid.',
    ],
    [
      'a duplicate id',
      () => zipWithEdit('data.json', (data) => (data.photos[1].id = 'photo-1')),
      'Photo 2 in it repeats an earlier one.',
    ],
    [
      'a dangling reference',
      () => zipWithEdit('data.json', (data) => (data.units[0].propertyId = 'property-9')),
      'Unit 1 in it belongs to a record that is missing.',
    ],
    [
      '../ in a file name',
      () => zipWithEdit('data.json', (data) => (data.photos[0].fileName = '../photo-1.jpg')),
      'Photo 1 in it has a file name that isn’t allowed.',
    ],
    [
      '../ in an entry name',
      () => replaceText(PHOTO, '../tos/photo-2.jpg'),
      'It holds a file with a name that isn’t allowed.',
    ],
    ['65,001 entries', () => patchFromEnd(12, 2, 65_001), 'It holds more than 65,000 files.'],
    [
      'more than 3.5 GB',
      () => patchSize(original, PHOTO, 3584 * MEBIBYTE),
      'It holds more than 3.5 GB.',
    ],
    [
      'more than 100 MB of data',
      () => patchSize(original, 'data.json', 100 * MEBIBYTE + 1),
      'data.json in it is over the limit of 100.0 MB.',
    ],
    [
      'a file of more than 25 MB',
      () => patchSize(original, PHOTO, 25 * MEBIBYTE + 1),
      'photos/photo-2.jpg in it is over the limit of 25.0 MB.',
    ],
    [
      'an encrypted entry',
      () => patchHeader(original, PHOTO, 8, 2, 1),
      'It has been protected with a password. Use the original file.',
    ],
    ['a ZIP64 entry', () => patchSize(original, PHOTO, 0xffffffff), ZIP64],
    ['a ZIP64 end record', () => patchFromEnd(42, 4, 0x07064b50), ZIP64],
    [
      'an LZMA entry',
      () => patchHeader(original, PHOTO, 10, 2, 14),
      'It has been zipped again with unsupported compression. Use the original file.',
    ],
  ])('%s, and changes nothing', async (_name, createBytes, cause) => {
    const services = await seedServices({ properties: [buildProperty({ name: 'Mill Cottage' })] });
    const oldState = await readState(services);

    const description = await restoreBytes(services, await createBytes()).catch(describeError);

    expect(description).toEqual({
      title: "This backup can't be read",
      message: `${cause} Nothing on this phone has changed.`,
    });
    expect(await readState(services)).toEqual(oldState);
  });
});
