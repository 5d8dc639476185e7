import { fireEvent, screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { openNewInspection } from '../../../test/recordActions';
import { flushUpdates, readRecords, setAppState } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  pickDate,
  pressButton,
  pressRadio,
} from '../../../test/userActions';

const TWO_UNITS = [buildUnit(), buildUnit({ id: 'unit-2', label: 'Flat 2' })];
const TWO_PROPERTIES = [buildProperty(), buildProperty({ id: 'property-2', name: 'Canal View' })];

async function submitNewInspection(device) {
  await pressButton('Start inspection');
  return (await readRecords(device)).inspections;
}

async function turnOnSharedAreas() {
  fireEvent(screen.getByLabelText('Shared areas only'), 'valueChange', true);
  await flushUpdates();
}

test('creates a draft with the chosen unit, type and date', async () => {
  const device = await openNewInspection({ units: TWO_UNITS });

  await pressRadio('Flat 2');
  await pressRadio('EICR');
  await pickDate('Inspection date', '2027-01-04');

  expect(await submitNewInspection(device)).toMatchObject([
    { unitId: 'unit-2', type: 'eicr', inspectionDate: '2027-01-04', state: 'draft' },
  ]);
});

test('creates one draft on a double tap', async () => {
  const device = await openNewInspection();

  await doublePressButton('Start inspection');

  expect((await readRecords(device)).inspections).toHaveLength(1);
});

test('describes each type by its checks and usual period', async () => {
  await openNewInspection();

  expect(screen.getByText('16 checks · usually yearly')).toBeOnTheScreen();
  expect(screen.getByText('16 checks · usually every 5 years')).toBeOnTheScreen();
  expect(screen.getByText('18 checks · usually every 6 months')).toBeOnTheScreen();
});

test('requires a choice between several properties', async () => {
  await openNewInspection({ properties: TWO_PROPERTIES });

  await pressButton('Start inspection');

  expect(screen.getByText('Choose a property')).toBeOnTheScreen();
});

test('drops the chosen unit when the property changes', async () => {
  const device = await openNewInspection({ properties: TWO_PROPERTIES, units: TWO_UNITS });
  await pressRadio('Alder House');
  await pressRadio('Flat 2');

  await pressRadio('Canal View');

  expect(await submitNewInspection(device)).toMatchObject([
    { propertyId: 'property-2', unitId: null },
  ]);
});

test('stores a record of the shared areas only', async () => {
  const device = await openNewInspection({ units: TWO_UNITS });

  await turnOnSharedAreas();

  expect(await submitNewInspection(device)).toMatchObject([
    { unitId: null, isCommonAreaOnly: true },
  ]);
});

test('drops "Shared areas only" when a unit is chosen', async () => {
  const device = await openNewInspection({ units: TWO_UNITS });
  await turnOnSharedAreas();

  await pressRadio('Flat 1');

  expect(await submitNewInspection(device)).toMatchObject([{ isCommonAreaOnly: false }]);
});

test('does not offer "Shared areas only" with one unit', async () => {
  await openNewInspection({ units: [buildUnit()] });

  expect(screen.queryByText('Shared areas only')).toBeNull();
});

test.each([
  ['  ', 'Enter a name for this type of inspection'],
  ['x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses the custom name "%s"', async (name, expectedMessage) => {
  await openNewInspection();
  await pressRadio('Custom');

  await enterText('Custom type name', name);
  await pressButton('Start inspection');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('suggests a custom name that was used before', async () => {
  const device = await openNewInspection({
    inspections: [buildInspection({ type: 'custom', customTypeName: 'Chimney sweep' })],
  });

  await pressRadio('Custom');
  await pressRadio('Chimney sweep');

  expect(await submitNewInspection(device)).toContainEqual(
    expect.objectContaining({ state: 'draft', customTypeName: 'Chimney sweep' }),
  );
});

test('drops the custom name when a standard type is chosen', async () => {
  const device = await openNewInspection();
  await pressRadio('Custom');
  await pressRadio('EPC');

  await pressRadio('Gas safety');

  expect(await submitNewInspection(device)).toMatchObject([{ type: 'gas', customTypeName: null }]);
});

test('leads to Property Form when there is no property', async () => {
  const device = await openNewInspection();
  await device.sqlConnection.executeSql('DELETE FROM properties', []);
  // A new day makes the app read the portfolio again.
  jest.setSystemTime(new Date('2027-01-10T12:00'));
  await setAppState('active');

  await pressButton('Add property');

  expect(screen.getByLabelText('Property name')).toBeOnTheScreen();
});

test('carries its choices to File a certificate', async () => {
  await openNewInspection({ units: TWO_UNITS });
  await pressRadio('Flat 2');
  await pressRadio('EICR');

  await pressButton('File a certificate');

  expect(screen.getByRole('radio', { name: 'Flat 2' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'EICR' })).toBeChecked();
});

test('carries a typed custom name to File a certificate', async () => {
  await openNewInspection();
  await pressRadio('Custom');
  await enterText('Custom type name', 'Legionella');

  await pressButton('File a certificate');

  expect(screen.getByLabelText('Custom type name')).toHaveDisplayValue('Legionella');
});
