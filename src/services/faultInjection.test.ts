import { buildInspection, buildPhoto } from '../../dev/builders';
import {
  createControl,
  freezeDate,
  makeBackup,
  makeBackupBytes,
  readState,
  seedServices,
} from '../../test/backupActions';
import { buildBackupRecords } from '../../test/backupRecords';
import { FaultInjector, FAULTS } from '../../test/faultInjection';
import { isStorageFullError } from '../domain/errors';

import { addAttachment } from './attachments';
import { readBackup } from './backup/readBackup';
import { restoreBackup } from './backup/restoreBackup';
import { deleteRecord } from './deleteRecord';
import { launchServices } from './launch';
import { addPhotos } from './photos';
import { openServices } from './services';

const PICKED_BYTES = new TextEncoder().encode('picked content');

// Each scenario prepares a device, and returns the work to be interrupted.
const SCENARIOS = {
  'photo save': async ({ device }) => {
    const images = [1, 2].map(() => ({
      uri: device.fileSystem.addCacheFile('jpg', PICKED_BYTES),
      width: 800,
      height: 600,
    }));
    return (services) =>
      addPhotos(services, { inspectionId: 'inspection-1', itemId: 'item-1', images });
  },

  'attachment save': async ({ device }) => {
    const attachment = {
      id: 'attachment-2',
      uri: device.fileSystem.addCacheFile('pdf', PICKED_BYTES),
      displayName: 'eicr.pdf',
      mimeType: 'application/pdf',
      byteCount: PICKED_BYTES.length,
    };
    return (services) => addAttachment(services, { inspectionId: 'inspection-1', attachment });
  },

  'property delete': async () => (services) =>
    deleteRecord(services, { kind: 'property', id: 'property-1' }),

  backup: async ({ device }) => {
    await device.fileSystem.createDirectory('file:///documents/backups');
    const previousUri = 'file:///documents/backups/certday-full-2026-12-01-090000.certday';
    await device.fileSystem.writeText(previousUri, 'previous backup');
    return (services) => makeBackup(services);
  },

  restore: async ({ device }) => {
    const uri = device.fileSystem.addCacheFile('zip', otherBackupBytes);
    return async (services) => {
      const backup = await readBackup(services.device, uri);
      await restoreBackup(services, { backup, control: createControl() });
    };
  },
};

let otherBackupBytes;

// Against the phone's files: photo-1 differs, photo-2 is gone, photo-3 is new, and the attachment
// is the same.
beforeAll(async () => {
  freezeDate();
  const photos = [buildPhoto(), buildPhoto({ id: 'photo-3' })];
  const services = await seedServices({ ...buildBackupRecords(), photos }, (file) =>
    new TextEncoder().encode(
      `${file.directory === 'photos' ? 'copy' : 'content'} of ${file.fileName}`,
    ),
  );
  otherBackupBytes = await makeBackupBytes(services);
});

function seedServicesWithDraft() {
  const inspections = [buildInspection({ unitId: 'unit-1', state: 'draft' })];
  return seedServices({ ...buildBackupRecords(), inspections });
}

/** A replaced backup may remain beside the newest, so only the newest is compared. */
async function readDeviceState(services) {
  const { fileSystem } = services.device;
  const newestBackupUri = fileSystem.listFileUris('file:///documents/backups').sort().at(-1);
  return {
    ...(await readState(services)),
    newestBackup: newestBackupUri && [
      newestBackupUri,
      await fileSystem.readBase64(newestBackupUri),
    ],
    temporaryFileUris: fileSystem.listFileUris('file:///cache/temporary'),
  };
}

async function restartServices(device) {
  // SQLite rolls back the open transaction of a process that has ended.
  await Promise.allSettled([device.sqlConnection.executeSql('ROLLBACK', [])]);
  const services = await launchServices(device);
  await services.fileQueue.run(() => Promise.resolve());
  return services;
}

async function runWithFault(prepareWork, injector: FaultInjector) {
  const services = await seedServicesWithDraft();
  const runWork = await prepareWork(services);
  const oldState = await readDeviceState(services);
  const faultyServices = await openServices(injector.wrapDevice(services.device));

  injector.isArmed = true;
  const result = await Promise.race([
    runWork(faultyServices).then(
      () => ({ outcome: 'resolved' }),
      (error) => ({ outcome: 'rejected', error }),
    ),
    injector.crashed.then(() => ({ outcome: 'crashed' })),
  ]);

  const stateBeforeRestart = await readDeviceState(services);
  const state = await readDeviceState(await restartServices(services.device));
  return { ...result, oldState, stateBeforeRestart, state };
}

describe.each(Object.entries(SCENARIOS))('%s', (scenarioName, prepareWork) => {
  let newState;

  beforeAll(async () => {
    const run = await runWithFault(prepareWork, new FaultInjector('error', Infinity));
    expect(run.state).not.toEqual(run.oldState);
    newState = run.state;
  });

  // A delete writes no file.
  const faults = FAULTS.filter(
    (fault) => fault !== 'short write' || scenarioName !== 'property delete',
  );

  test.each(faults)('leaves the old or the new state after each possible %s', async (fault) => {
    let operationIndex = 0;
    for (; ; operationIndex += 1) {
      const injector = new FaultInjector(fault, operationIndex);
      const { outcome, error, oldState, stateBeforeRestart, state } = await runWithFault(
        prepareWork,
        injector,
      );
      if (!injector.hasFired) break;

      if (outcome === 'crashed') {
        expect([oldState, newState]).toContainEqual(state);
      } else if (outcome === 'resolved') {
        expect({ operationIndex, ...state }).toEqual({ operationIndex, ...newState });
      } else {
        expect({ operationIndex, ...stateBeforeRestart }).toEqual({ operationIndex, ...oldState });
        if (fault === 'full disk') expect(isStorageFullError(error)).toBe(true);
      }
    }
    expect(operationIndex).toBeGreaterThan(0);
  });
});
