import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { readRecords, renderApp } from '../renderApp';
import { pickDate, pressButton, pressElement, tapReminder } from '../userActions';

async function openDraftDetails(device = new FakeDevice()) {
  const draft = buildInspection({ state: 'draft', inspectionDate: '2027-01-09', expiryDate: null });
  await renderApp({ properties: [buildProperty()], inspections: [draft] }, device);
  await tapReminder(device);
  await pressButton('Edit');
  await pressElement(screen.getByRole('tab', { name: 'Details' }));
  return device;
}

function listPendingReminders(device) {
  return device.reminderScheduler.pending.map(
    ({ fireAt, body }) => `${dayjs(fireAt).format('YYYY-MM-DD HH:mm')} ${body}`,
  );
}

test('check 6: an expiry 40 days ahead schedules three reminders', async () => {
  const device = await openDraftDetails();

  await pickDate('Expiry date', '2027-02-18');

  expect(listPendingReminders(device)).toEqual([
    '2027-01-19 09:00 Gas safety at Alder House expires in 30 days',
    '2027-02-04 09:00 Gas safety at Alder House expires in 14 days',
    '2027-02-11 09:00 Gas safety at Alder House expires in 7 days',
  ]);
});

test('check 6: moving the expiry to 10 days ahead leaves only the 7-day reminder', async () => {
  const device = await openDraftDetails();
  await pickDate('Expiry date', '2027-02-18');

  await pickDate('Expiry date', '2027-01-19');

  expect(listPendingReminders(device)).toEqual([
    '2027-01-12 09:00 Gas safety at Alder House expires in 7 days',
  ]);
});

test('clearing the expiry removes its reminders', async () => {
  const device = await openDraftDetails();
  await pickDate('Expiry date', '2027-02-18');

  await pressButton('Clear Expiry date');

  expect(listPendingReminders(device)).toEqual([]);
});

test('the expiry is saved although the scheduler throws', async () => {
  const device = await openDraftDetails();
  device.reminderScheduler.isFailing = true;

  await pickDate('Expiry date', '2027-02-18');

  expect((await readRecords(device)).inspections).toMatchObject([
    { expiryDate: '2027-02-18', reminderIds: [] },
  ]);
});
