import { screen } from '@testing-library/react-native';

import { buildInspection } from '../../../dev/builders';
import { getTileCounts } from '../../../test/dashboardQueries';
import {
  buildDraft,
  pauseTyping,
  readEditedInspection,
  renderEditor,
  selectEditorTab,
} from '../../../test/editorActions';
import { pickDate, pressButton, pressRadio } from '../../../test/userActions';

async function openDetails(inspections = [buildDraft()]) {
  const device = await renderEditor({ inspections });
  await selectEditorTab('Details');
  return device;
}

function buildRenewal() {
  return [
    buildInspection({ id: 'previous', inspectionDate: '2026-02-01', expiryDate: '2027-02-01' }),
    buildDraft({ supersedesInspectionId: 'previous' }),
  ];
}

test('fills all three inspector fields from a chip', async () => {
  const inspector = {
    inspectorName: 'Rosa Okafor',
    inspectorCompany: 'Okafor Heating',
    inspectorRegNo: '123456',
  };
  const device = await openDetails([buildDraft(), buildInspection({ id: 'other', ...inspector })]);

  await pressRadio('Rosa Okafor');
  await pauseTyping();

  expect(await readEditedInspection(device)).toMatchObject(inspector);
});

test('offers the inspectors of the same type first', async () => {
  await openDetails([
    buildDraft(),
    buildInspection({ id: 'eicr', type: 'eicr', inspectorName: 'Mr Hale' }),
    buildInspection({ id: 'gas', inspectionDate: '2025-06-01', inspectorName: 'Mr Okafor' }),
  ]);

  expect(screen.getAllByRole('radio', { name: /^Mr/ })[0]).toHaveAccessibleName('Mr Okafor');
});

test('sets the expiry from its suggestion', async () => {
  const device = await openDetails();

  await pressButton('9 Jan 2028 · 12 months');

  expect((await readEditedInspection(device)).expiryDate).toBe('2028-01-09');
});

test('moves the suggestion with the inspection date', async () => {
  await openDetails();

  await pickDate('Inspection date', '2027-01-04');

  expect(screen.getByRole('button', { name: '4 Jan 2028 · 12 months' })).toBeOnTheScreen();
});

test('suggests the anniversary on an early gas renewal', async () => {
  await openDetails(buildRenewal());

  expect(screen.getByText('1 Feb 2028 · Keeps the anniversary')).toBeOnTheScreen();
});

test('leaves a typed expiry alone when the inspection date changes', async () => {
  const device = await openDetails([buildDraft({ type: 'eicr', inspectionDate: '2023-12-10' })]);
  await pickDate('Expiry date', '2026-12-10');

  await pickDate('Inspection date', '2023-11-20');

  expect(await readEditedInspection(device)).toMatchObject({
    inspectionDate: '2023-11-20',
    expiryDate: '2026-12-10',
  });
});

test('shows the error of an expiry before the inspection date', async () => {
  await openDetails();

  await pickDate('Expiry date', '2027-01-08');

  expect(
    screen.getByText('The expiry date must be later than the inspection date'),
  ).toBeOnTheScreen();
});

test('does not store an expiry before the inspection date', async () => {
  const device = await openDetails();

  await pickDate('Expiry date', '2027-01-08');

  expect((await readEditedInspection(device)).expiryDate).toBeNull();
});

test('counts a past expiry that was picked before its inspection date as overdue', async () => {
  await openDetails();

  await pickDate('Expiry date', '2027-01-08');
  await pickDate('Inspection date', '2026-01-08');
  await pressButton('Back');
  await pressButton('Back');

  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 1 });
});

test('stores neither date while the pair is out of order', async () => {
  const device = await openDetails([buildDraft({ expiryDate: '2027-02-01' })]);

  await pickDate('Inspection date', '2027-03-01');

  expect(await readEditedInspection(device)).toMatchObject({
    inspectionDate: '2027-01-09',
    expiryDate: '2027-02-01',
  });
});

test('refuses a renewal dated before the record that it renews', async () => {
  const device = await openDetails(buildRenewal());

  await pickDate('Inspection date', '2026-01-31');

  expect(screen.getByText(/^Choose 1 Feb 2026 or later/)).toBeOnTheScreen();
  expect((await readEditedInspection(device)).inspectionDate).toBe('2027-01-09');
});

test('refuses a record dated after its renewal', async () => {
  await openDetails([
    buildDraft({ inspectionDate: '2025-06-01' }),
    buildInspection({ id: 'next', supersedesInspectionId: 'inspection-1' }),
  ]);

  await pickDate('Inspection date', '2026-06-02');

  expect(screen.getByText(/^Choose 1 Jun 2026 or earlier/)).toBeOnTheScreen();
});

test('names the reminder dates under the expiry', async () => {
  await openDetails([buildDraft({ expiryDate: '2028-01-09' })]);

  expect(screen.getByText('Reminders on 10 Dec, 26 Dec and 2 Jan')).toBeOnTheScreen();
});

test('schedules the reminders when an expiry is saved', async () => {
  const device = await openDetails();

  await pickDate('Expiry date', '2027-02-18');

  expect(device.reminderScheduler.pending).toHaveLength(3);
});

test('cancels the reminders when the expiry is cleared', async () => {
  const device = await openDetails([buildDraft({ expiryDate: '2027-02-18' })]);

  await pressButton('Clear Expiry date');

  expect(device.reminderScheduler.pending).toEqual([]);
});
