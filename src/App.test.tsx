import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../dev/builders';
import { FakeDevice } from '../dev/fakes/fakeDevice';
import { seedDevice } from '../dev/seedDevice';
import { listStoredFileUris } from '../test/mediaRecords';
import { advanceTime, launchApp, renderApp } from '../test/renderApp';
import { openTab, pressButton, tapReminder } from '../test/userActions';

const RECORDS = {
  properties: [buildProperty()],
  inspections: [buildInspection({ certificateRef: 'LGSR-20417' })],
};

async function createSeededDevice() {
  const device = new FakeDevice();
  await seedDevice(device, RECORDS);
  return device;
}

describe('when the launch fails', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

  test('Retry opens the records that could not be opened', async () => {
    const device = await createSeededDevice();
    jest.spyOn(device, 'openSqlConnection').mockRejectedValueOnce(new Error('database is locked'));
    await launchApp(device);

    await pressButton('Retry');
    await openTab('Properties');

    expect(screen.getByText('Alder House')).toBeOnTheScreen();
  });

  test('a database from a newer version is refused and left whole', async () => {
    const device = await createSeededDevice();
    await device.sqlConnection.executeSql('PRAGMA user_version = 99', []);

    await launchApp(device);

    expect(screen.getByText('Update Certday to open your records')).toBeOnTheScreen();
    expect(await device.sqlConnection.executeSql('SELECT name FROM properties', [])).toEqual([
      ['Alder House'],
    ]);
  });

  test('the splash screen does not cover the error', async () => {
    const device = new FakeDevice();
    jest.spyOn(device, 'openSqlConnection').mockRejectedValue(new Error('database is locked'));

    await launchApp(device);

    expect(device.system.isSplashScreenVisible).toBe(false);
  });
});

describe('an orphan file', () => {
  const ORPHAN_URI = 'file:///documents/photos/orphan.jpg';

  async function launchWithOrphanFile() {
    const device = await createSeededDevice();
    await device.fileSystem.createDirectory('file:///documents/photos');
    await device.fileSystem.writeText(ORPHAN_URI, 'content');
    await launchApp(device);
    return device;
  }

  test('is deleted after the launch', async () => {
    const device = await launchWithOrphanFile();

    await advanceTime(2000);

    expect(listStoredFileUris(device)).toEqual([]);
  });

  test('stays when the app is unmounted before the cleanup', async () => {
    const device = await launchWithOrphanFile();

    screen.unmount();
    await advanceTime(2000);

    expect(listStoredFileUris(device)).toEqual([ORPHAN_URI]);
  });
});

test('a reminder tap that launches the app opens its inspection', async () => {
  const device = await createSeededDevice();
  device.reminderScheduler.tapReminder('inspection-1');

  await launchApp(device);

  expect(screen.getByText('LGSR-20417')).toBeOnTheScreen();
});

test('a reminder tap for a deleted inspection says that it is gone', async () => {
  const device = await renderApp(RECORDS);

  await tapReminder(device, 'deleted-inspection');

  expect(screen.getByText('This record is gone')).toBeOnTheScreen();
});

test('a reminder tap dismisses a sheet that was open', async () => {
  const device = await renderApp(RECORDS);
  await openTab('Settings');
  await pressButton(/Appearance/);

  await tapReminder(device);

  expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
});
