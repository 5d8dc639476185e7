import { screen } from '@testing-library/react-native';

import { readRecords, renderApp } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
} from '../../../test/userActions';

async function openPropertyForm() {
  const device = await renderApp();
  await openTab('Properties');
  await pressButton('Add property');
  return device;
}

test('trims the text that it saves', async () => {
  const device = await openPropertyForm();

  await enterText('Property name', '  Alder House ');
  await pressButton('Save');

  expect((await readRecords(device)).properties).toMatchObject([{ name: 'Alder House' }]);
});

test('saves a blank field as null', async () => {
  const device = await openPropertyForm();
  await enterText('Property name', 'Alder House');

  await enterText('Postcode', '  ');
  await pressButton('Save');

  expect((await readRecords(device)).properties).toMatchObject([{ postcode: null }]);
});

test('requires a name', async () => {
  await openPropertyForm();

  await pressButton('Save');

  expect(screen.getByText('Enter a name for the property')).toBeOnTheScreen();
});

test('creates one property on a double tap', async () => {
  const device = await openPropertyForm();
  await enterText('Property name', 'Alder House');

  await doublePressButton('Save');

  expect((await readRecords(device)).properties).toHaveLength(1);
});

test('asks for a ZIP code in the United States', async () => {
  await openPropertyForm();

  await pressRadio('United States');

  expect(screen.getByLabelText('ZIP code')).toBeOnTheScreen();
});

test('requires only alarms by default in the United States', async () => {
  await openPropertyForm();

  await pressRadio('United States');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Smoke & CO alarm');
});

test('stores a property that needs no gas record', async () => {
  const device = await openPropertyForm();
  await enterText('Property name', 'Canal View');

  await pressElement(screen.getByRole('checkbox', { name: 'Gas safety' }));
  await pressButton('Save');

  expect((await readRecords(device)).properties[0].requiredTypes).toEqual(['eicr', 'alarm']);
});

test('keeps typed text when the user declines to discard it', async () => {
  await openPropertyForm();
  await enterText('Property name', 'Alder House');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Property name')).toHaveDisplayValue('Alder House');
});

test('explains a full disk', async () => {
  const device = await openPropertyForm();
  await enterText('Property name', 'Alder House');
  await enterText('Notes', 'x'.repeat(5000));
  await device.sqlConnection.executeSql('PRAGMA max_page_count = 1', []);

  await pressButton('Save');

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('keeps the input when the disk is full', async () => {
  const device = await openPropertyForm();
  await enterText('Property name', 'Alder House');
  await enterText('Notes', 'x'.repeat(5000));
  await device.sqlConnection.executeSql('PRAGMA max_page_count = 1', []);
  await pressButton('Save');

  await pressButton('OK');

  expect(screen.getByLabelText('Property name')).toHaveDisplayValue('Alder House');
});
