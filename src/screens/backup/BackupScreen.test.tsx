import { screen } from '@testing-library/react-native';

import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { FakeDirectoryExporter } from '../../../dev/fakes/fakeSharing';
import { buildBackupRecords } from '../../../test/backupRecords';
import {
  createBackupInSettings,
  holdNextCall,
  listKeptFileNames,
  openBackupScreen,
} from '../../../test/backupScreens';
import { renderApp } from '../../../test/renderApp';
import { doublePressButton, openTab, pressButton } from '../../../test/userActions';

const FILE_NAME = 'certday-full-2027-01-09-120000.certday';
const SAVED_QUESTION = 'Did you save it off this phone?';

function renderAndroidApp() {
  const device = new FakeDevice();
  device.directoryExporter = new FakeDirectoryExporter();
  return renderApp(buildBackupRecords(), device);
}

describe('creating', () => {
  test('makes one backup on a double tap', async () => {
    const device = await renderApp(buildBackupRecords());
    await openBackupScreen();

    await doublePressButton('Create backup');

    expect(await listKeptFileNames(device)).toEqual([FILE_NAME]);
  });

  test('shows the progress', async () => {
    const device = await renderApp(buildBackupRecords());
    holdNextCall(device.fileSystem, 'readBytes');

    await createBackupInSettings();

    expect(screen.getByText('Packing the files')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5')).toBeOnTheScreen();
  });

  test.each(['Cancel', 'Back'])('leaves no file after %s', async (label) => {
    const device = await renderApp(buildBackupRecords());
    const releaseCall = holdNextCall(device.fileSystem, 'readBytes');
    await createBackupInSettings();

    await pressButton(label);
    await releaseCall();

    expect(await listKeptFileNames(device)).toEqual([]);
    expect(device.fileSystem.listFileUris('file:///cache')).toEqual([]);
  });

  test('explains a full disk', async () => {
    const device = await renderApp(buildBackupRecords());
    device.fileSystem.isDiskFull = true;

    await createBackupInSettings();

    expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
  });

  test('says how many files were not on the phone', async () => {
    const device = await renderApp(buildBackupRecords());
    await device.fileSystem.deleteFile('file:///documents/photos/photo-1.jpg');

    await createBackupInSettings();

    expect(screen.getByText('1 file isn’t in this backup')).toBeOnTheScreen();
  });
});

describe('saving off the phone', () => {
  test.each([
    ['full', 'Yes, it’s saved', 'With photos · last saved 9 Jan 2027'],
    ['full', 'Not yet', 'With photos · none saved yet'],
    ['light', 'Yes, it’s saved', 'With photos · none saved yet'],
  ])('after a %s backup and "%s", Settings shows "%s"', async (kind, answer, expectedText) => {
    await renderApp(buildBackupRecords());
    await createBackupInSettings(kind);

    await pressButton('Share');
    await pressButton(answer);
    await pressButton('Back');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no folder where the share sheet has one', async () => {
    await renderApp(buildBackupRecords());

    await createBackupInSettings();

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save to folder' })).toBeNull();
  });

  test('asks after saving to a folder, which may be on the phone', async () => {
    const device = await renderAndroidApp();
    await createBackupInSettings();

    await pressButton('Save to folder');

    expect(device.directoryExporter.exportedFiles).toMatchObject([{ name: FILE_NAME }]);
    expect(screen.getByText(SAVED_QUESTION)).toBeOnTheScreen();
  });

  test('asks nothing when the folder picker is cancelled', async () => {
    const device = await renderAndroidApp();
    device.directoryExporter.isCancelling = true;
    await createBackupInSettings();

    await pressButton('Save to folder');

    expect(screen.queryByText(SAVED_QUESTION)).toBeNull();
  });

  test('a backup from the Dashboard’s reminder removes the reminder', async () => {
    await renderApp(buildBackupRecords());

    await pressButton(/^Time for a backup/);
    await pressButton('Create backup');
    await pressButton('Share');
    await pressButton('Yes, it’s saved');
    await pressButton('Done');
    await openTab('Dashboard');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('a kept backup', () => {
  async function openKeptBackupActions() {
    const device = await renderApp(buildBackupRecords());
    await createBackupInSettings();
    await pressButton('Back');
    await pressButton(/^Full backup/);
    return device;
  }

  test('counts as saved once it has been shared', async () => {
    await openKeptBackupActions();

    await pressButton('Share');
    await pressButton('Yes, it’s saved');

    expect(screen.getByText('With photos · last saved 9 Jan 2027')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    const device = await openKeptBackupActions();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await listKeptFileNames(device)).toEqual([]);
    expect(screen.queryByText('Backups on this phone')).toBeNull();
  });
});
