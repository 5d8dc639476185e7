import { fireEvent, screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import {
  flushUpdates,
  readRecords,
  renderApp,
  restartApp,
  setAppState,
} from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressRadio } from '../../../test/userActions';

async function openSettings(schedulerState = {}) {
  const device = new FakeDevice();
  Object.assign(device.reminderScheduler, schedulerState);
  await renderApp({ properties: [buildProperty()], inspections: [buildInspection()] }, device);
  await openTab('Settings');
  return device;
}

test('turning reminders off cancels them', async () => {
  const device = await openSettings();

  fireEvent(screen.getByRole('switch', { name: 'Reminders' }), 'valueChange', false);
  await flushUpdates();

  expect(device.reminderScheduler.pending).toEqual([]);
});

test('links to the system settings when permission is denied', async () => {
  const device = await openSettings({ permission: 'blocked' });

  await pressButton('Open settings');

  expect(device.system.settingsOpenCount).toBe(1);
});

test('schedules the reminders on return from granting permission', async () => {
  const device = await openSettings({ permission: 'blocked' });

  device.reminderScheduler.permission = 'granted';
  await setAppState('active');

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(device.reminderScheduler.pending).toHaveLength(3);
});

test('asks for the permission that was skipped at first launch', async () => {
  const device = await openSettings({ permission: 'askable' });

  await pressButton('Turn on');

  expect(device.reminderScheduler.pending).toHaveLength(3);
});

test('shows a banner when the scheduler throws', async () => {
  await openSettings({ isFailing: true });

  expect(screen.getByText('Reminders not set')).toBeOnTheScreen();
});

test('Retry schedules the reminders that failed', async () => {
  const device = await openSettings({ isFailing: true });
  device.reminderScheduler.isFailing = false;

  await pressButton('Retry');

  expect(screen.queryByText('Reminders not set')).toBeNull();
  expect(device.reminderScheduler.pending).toHaveLength(3);
});

test('the region becomes the default of new properties', async () => {
  await openSettings();

  await pressButton(/Region/);
  await pressRadio('United States');
  await openTab('Properties');
  await pressButton('Add property');

  expect(screen.getByRole('radio', { name: 'United States' })).toBeChecked();
});

test('the appearance lasts across a restart', async () => {
  const device = await openSettings();
  await pressButton(/Appearance/);
  await pressRadio('Dark');
  device.system.appearance = 'system';

  await restartApp(device);

  expect(device.system.appearance).toBe('dark');
});

test('saves the landlord details', async () => {
  const device = await openSettings();

  await pressButton(/Landlord details/);
  await enterText('Name', 'Siân O’Brien');
  await enterText('Address', '3 Mill Lane');
  await pressButton('Save');

  expect((await readRecords(device)).landlord).toEqual({
    name: 'Siân O’Brien',
    address: '3 Mill Lane',
    phone: null,
    email: null,
  });
});

test('shares the calendar file', async () => {
  const device = await openSettings();

  await pressButton(/Export to calendar/);

  expect(device.shareSheet.sharedFiles).toMatchObject([
    { name: 'Certday expiry dates - 2027-01-09.ics', mimeType: 'text/calendar' },
  ]);
});

test('About has the privacy statement', async () => {
  await openSettings();

  await pressButton(/About/);

  expect(screen.getByText('Everything stays on this phone')).toBeOnTheScreen();
});
