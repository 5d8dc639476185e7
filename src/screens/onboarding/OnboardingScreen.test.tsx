import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { launchApp, restartApp } from '../../../test/renderApp';
import { pressButton, pressRadio } from '../../../test/userActions';
import { readSettings } from '../../storage/settingsStore';

async function launchFirstTime(regionCode = 'GB') {
  const device = new FakeDevice();
  device.system.regionCode = regionCode;
  device.reminderScheduler.permission = 'askable';
  await launchApp(device);
  return device;
}

test.each([
  ['GB', /United Kingdom/],
  ['US', /United States/],
  ['FR', /United Kingdom/],
  [null, /United Kingdom/],
])('preselects the region for the locale %s', async (regionCode, expectedName) => {
  await launchFirstTime(regionCode);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedName);
});

test('stores the chosen region', async () => {
  const device = await launchFirstTime();

  await pressRadio(/United States/);
  await pressButton('Continue');
  await pressButton('Not now');

  expect((await readSettings(device)).region).toBe('US');
});

test.each([
  ['Turn on reminders', 'granted'],
  ['Not now', 'askable'],
])('after "%s", notification permission is %s', async (answer, expectedPermission) => {
  const device = await launchFirstTime();
  await pressButton('Continue');

  await pressButton(answer);

  expect(device.reminderScheduler.permission).toBe(expectedPermission);
});

test('opens on the Dashboard at the next launch', async () => {
  const device = await launchFirstTime();
  await pressButton('Continue');
  await pressButton('Not now');

  await restartApp(device);

  expect(screen.getByRole('button', { name: 'Add your first property' })).toBeOnTheScreen();
});

test('explains app hibernation on Android', async () => {
  await launchFirstTime();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Continue');
  platform.restore();

  expect(screen.getByText(/Pause app activity if unused/)).toBeOnTheScreen();
});
