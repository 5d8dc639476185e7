import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton } from '../../../test/userActions';

async function openPropertyList(records = {}) {
  await renderApp(records);
  await openTab('Properties');
}

test('explains an empty list', async () => {
  await openPropertyList();

  expect(screen.getByText('No properties yet')).toBeOnTheScreen();
});

test('counts the properties and units', async () => {
  await openPropertyList({
    properties: [buildProperty(), buildProperty({ id: 'property-2', name: 'Canal View' })],
    units: [buildUnit()],
  });

  expect(screen.getByText('2 properties · 1 unit')).toBeOnTheScreen();
});

test('shows a property’s city, unit count and worst status', async () => {
  await openPropertyList({
    properties: [buildProperty({ city: 'Leeds' })],
    units: [buildUnit()],
    inspections: [buildInspection(), buildInspection({ id: 'b', expiryDate: '2027-01-08' })],
  });

  expect(screen.getByRole('button', { name: /^Alder House/ })).toHaveTextContent(
    /Leeds · 1 unit.*Overdue/,
  );
});

test('shows a badge for each required type', async () => {
  await openPropertyList({
    properties: [buildProperty({ requiredTypes: ['gas', 'eicr'] })],
    inspections: [buildInspection()],
  });

  const badges = screen.getAllByLabelText(/^(Gas|EICR|Alarms|Periodic): /);
  expect(badges.map((badge) => badge.props['aria-label'])).toEqual(['Gas: Valid', 'EICR: Missing']);
});

test('lists a new property on the way back from its details', async () => {
  await openPropertyList();

  await pressButton('Add property');
  await enterText('Property name', 'Mill Cottage');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Mill Cottage/ })).toHaveTextContent(/No inspections/);
});
