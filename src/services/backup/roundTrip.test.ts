import fc from 'fast-check';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEmptyRecords } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { createNodeFileSystem } from '../../../dev/nodeFileSystem';
import { createLongTextPortfolio } from '../../../dev/sample/longTextPortfolio';
import { createSamplePortfolio } from '../../../dev/sample/samplePortfolio';
import { seedDevice } from '../../../dev/seedDevice';
import { arbitraryRecords } from '../../../test/arbitraryRecords';
import {
  makeBackupBytes,
  readState,
  restoreBytes,
  seedServices,
  unzipEntries,
  zipEntries,
} from '../../../test/backupActions';
import { BACKUP_RECORD_FILES, buildBackupRecords } from '../../../test/backupRecords';
import { readSettings, updateSettings } from '../../storage/settingsStore';
import { openServices } from '../services';

const SEED = 20270109;

describe('on a temporary directory', () => {
  let rootPath: string;

  beforeEach(() => {
    rootPath = mkdtempSync(join(tmpdir(), 'certday-test-'));
  });
  afterEach(() => rmSync(rootPath, { recursive: true }));

  function createDevice(directoryName: string) {
    const fileSystem = createNodeFileSystem(join(rootPath, directoryName));
    return Object.assign(new FakeDevice(), { fileSystem });
  }

  async function restoreOnFreshInstall(source, kind: string) {
    const target = await openServices(createDevice('new phone'));
    await restoreBytes(target, await makeBackupBytes(source, kind));
    return target;
  }

  test.each([
    ['sample', createSamplePortfolio],
    ['long text', createLongTextPortfolio],
  ])('a full backup moves the %s portfolio with its files', async (_name, createRecords) => {
    const source = await seedDevice(createDevice('old phone'), createRecords('2027-01-09'));

    const target = await restoreOnFreshInstall(source, 'full');

    expect(await readState(target)).toEqual(await readState(source));
  });

  test('a light backup moves the records alone', async () => {
    const source = await seedDevice(createDevice('old phone'), buildBackupRecords());

    const target = await restoreOnFreshInstall(source, 'light');

    expect(await readState(target)).toEqual({ records: buildBackupRecords(), files: {} });
  });

  test('a backup moves every preference', async () => {
    const settings = {
      region: 'US',
      remindersEnabled: false,
      schemaVersion: 1,
      appearance: 'dark',
    } as const;
    const source = await seedDevice(createDevice('old phone'));
    await updateSettings(source.device, settings);

    const target = await restoreOnFreshInstall(source, 'full');

    expect(await readSettings(target.device)).toMatchObject(settings);
  });
});

test('any portfolio survives the round trip', async () => {
  const arbitraryContents = fc.array(fc.uint8Array({ maxLength: 300 }), { minLength: 1 });
  const property = fc.asyncProperty(
    arbitraryRecords,
    arbitraryContents,
    async (records, contents) => {
      const source = await seedServices(
        records,
        (_file, index) => contents[index % contents.length],
      );
      const target = await seedServices({});

      await restoreBytes(target, await makeBackupBytes(source));

      expect(await readState(target)).toEqual({ records, files: (await readState(source)).files });
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

describe.each(['stored', 'deflated'])('a %s backup', (method) => {
  const RESTORED_STATE = { records: buildBackupRecords(), files: BACKUP_RECORD_FILES };
  const EMPTY_STATE = { records: createEmptyRecords(), files: {} };
  let bytes: Uint8Array;

  beforeAll(async () => {
    bytes = await makeBackupBytes(await seedServices());
    if (method === 'deflated') {
      bytes = await zipEntries(await unzipEntries(bytes), { compression: 'DEFLATE' });
    }
  });

  test('is refused after any truncation', async () => {
    const services = await seedServices({});
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
      const result = restoreBytes(services, bytes.slice(0, length));

      await expect(result).rejects.toMatchObject({ code: 'backupUnreadable' });
    });

    await fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  test('is refused or restores the same data after any flipped bit', async () => {
    // Half of the flips fall in the central directory, where no checksum protects the bytes.
    const arbitraryOffset = fc.oneof(
      fc.nat(bytes.length - 1),
      fc.integer({ min: Buffer.from(bytes).indexOf('PK\x01\x02'), max: bytes.length - 1 }),
    );
    const property = fc.asyncProperty(arbitraryOffset, fc.nat(7), async (offset, bitIndex) => {
      const damagedBytes = bytes.slice();
      damagedBytes[offset] ^= 1 << bitIndex;
      const services = await seedServices({});

      const outcome = await restoreBytes(services, damagedBytes).then(
        () => 'restored',
        (error) => error.code,
      );

      expect([
        ['restored', RESTORED_STATE],
        ['backupUnreadable', EMPTY_STATE],
      ]).toContainEqual([outcome, await readState(services)]);
    });

    await fc.assert(property, { seed: SEED, numRuns: 100, unbiased: true });
  });
});
