import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { buildProperty } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import {
  confirmRestore,
  createBackupInSettings,
  holdNextCall,
  listKeptFileNames,
} from '../../../test/backupScreens';
import { selectDocument } from '../../../test/pickedFiles';
import {
  advanceTime,
  launchApp,
  readRecords,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/userActions';

const FIXTURE_BYTES = new Uint8Array(readFileSync('test/fixtures/format-1.certday'));
const PHONE_RECORDS = { properties: [buildProperty({ id: 'mill', name: 'Mill Cottage' })] };

async function chooseFile(name = 'backup.certday', bytes = FIXTURE_BYTES) {
  const device = await renderApp(PHONE_RECORDS);
  selectDocument(device, name, bytes);
  await openTab('Settings');
  await pressButton(/^Restore from file/);
  await pressButton('Choose file');
  return device;
}

async function readPropertyNames(device: FakeDevice) {
  return (await readRecords(device)).properties.map((property) => property.name);
}

describe('a picked file', () => {
  test('is summarized beside what is on the phone', async () => {
    await chooseFile();

    expect(screen.getByText('Made 9 Jan 2027, 14:30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 2 in the backup, 0 on this phone')).toBeOnTheScreen();
  });

  test.each(['backup.zip', 'backup (1).certday'])('restores when named %s', async (name) => {
    await chooseFile(name);

    await confirmRestore();

    await openTab('Properties');
    expect(screen.getByText('Alder House')).toBeOnTheScreen();
  });

  test('changes nothing when the confirmation is declined', async () => {
    const device = await chooseFile();

    await confirmRestore('Cancel');

    expect(await readPropertyNames(device)).toEqual(['Mill Cottage']);
  });

  test('is refused with the cause', async () => {
    await chooseFile('backup.certday', FIXTURE_BYTES.slice(0, 1000));

    expect(screen.getByText("This backup can't be read")).toBeOnTheScreen();
    expect(screen.getByText(/only part of it was copied/)).toBeOnTheScreen();
  });

  test('can follow a refused one', async () => {
    const device = await chooseFile('notes.txt', new Uint8Array());
    selectDocument(device, 'backup.certday', FIXTURE_BYTES);

    await pressButton('Choose another file');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  test('leaves no copy once the screen is closed', async () => {
    const device = await chooseFile();

    await pressButton('Back');

    expect(device.fileSystem.listFileUris('file:///cache')).toEqual([]);
  });
});

describe('while restoring', () => {
  test.each(['Cancel', 'Back'])('%s stops it and changes nothing', async (label) => {
    const device = await chooseFile();
    const releaseCall = holdNextCall(device.fileSystem, 'moveFile');
    await confirmRestore();

    await pressButton(label);
    await releaseCall();

    expect(screen.getByText('Restore cancelled. Nothing has changed.')).toBeOnTheScreen();
    expect(await readPropertyNames(device)).toEqual(['Mill Cottage']);
  });

  test('the screen cannot be left once the records are being replaced', async () => {
    const device = await chooseFile();
    holdNextCall(device.keyValueStore, 'setItem');
    await confirmRestore();

    await pressButton('Back');

    expect(screen.getByText('Restoring your records')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('a full disk is explained', async () => {
    const device = await chooseFile();
    device.fileSystem.isDiskFull = true;

    await confirmRestore();

    expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
  });

  test('a failure to write the settings is reported', async () => {
    const device = await chooseFile();
    jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValue(new Error('Write failed'));

    await confirmRestore();

    expect(screen.getByText(/^Records restored, but not your settings/)).toBeOnTheScreen();
  });
});

test('backing up first keeps the kept backup that is being restored', async () => {
  const device = await renderApp(PHONE_RECORDS);
  await createBackupInSettings();
  await pressButton('Back');
  await advanceTime(60_000);
  await pressButton(/^Full backup/);
  await pressButton('Restore');

  await pressButton('Back up this phone first');
  await pressButton('Create backup');
  await pressButton('Back');
  await confirmRestore();

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await listKeptFileNames(device)).toEqual([
    'certday-full-2027-01-09-120000.certday',
    'certday-full-2027-01-09-120100.certday',
  ]);
});

describe('on first launch', () => {
  async function restoreOnFirstLaunch(permission = 'granted') {
    const device = new FakeDevice();
    device.reminderScheduler.permission = permission;
    selectDocument(device, 'backup.certday', FIXTURE_BYTES);
    await launchApp(device);
    await pressButton('Restore from a backup');
    await pressButton('Choose file');
    await confirmRestore('Restore backup');
    return device;
  }

  test('leads to the tabs', async () => {
    await restoreOnFirstLaunch();

    await openTab('Properties');

    expect(screen.getByText('Alder House')).toBeOnTheScreen();
    expect(screen.queryByText('Restore a backup')).toBeNull();
  });

  test('does not suggest another backup', async () => {
    await restoreOnFirstLaunch();

    await openTab('Dashboard');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('completes onboarding', async () => {
    const device = await restoreOnFirstLaunch();

    await restartApp(device);

    expect(screen.getByLabelText('Dashboard')).toBeOnTheScreen();
  });

  test('asks for the permission that the reminders need', async () => {
    const device = await restoreOnFirstLaunch('askable');

    await pressButton('Turn on reminders');

    expect(device.reminderScheduler.pending).toHaveLength(3);
  });
});
