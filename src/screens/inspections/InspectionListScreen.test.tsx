import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../../dev/builders';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton, pressRadio } from '../../../test/userActions';

async function openInspectionList() {
  await renderApp({
    properties: [buildProperty(), buildProperty({ id: 'canal', name: 'Canal View' })],
    inspections: [
      buildInspection({ id: 'valid', expiryDate: '2027-06-01' }),
      buildInspection({ id: 'overdue', expiryDate: '2027-01-06' }),
      buildInspection({
        id: 'expiring',
        expiryDate: '2027-01-14',
        type: 'eicr',
        propertyId: 'canal',
      }),
    ],
  });
  await openTab('Inspections');
}

async function chooseFilter(name: string, choice: string) {
  await pressButton(new RegExp(`^${name}:`));
  await pressRadio(choice);
}

function getListedDates() {
  return screen.getAllByText(/^Expire[sd] /).map((line) => line.props.children);
}

test('lists the soonest expiry first', async () => {
  await openInspectionList();

  expect(getListedDates()).toEqual([
    'Expired 6 Jan 2027',
    'Expires 14 Jan 2027',
    'Expires 1 Jun 2027',
  ]);
});

test.each([
  ['Status', 'Valid', 'Expires 1 Jun 2027'],
  ['Type', 'EICR', 'Expires 14 Jan 2027'],
  ['Property', 'Canal View', 'Expires 14 Jan 2027'],
])('filters by %s', async (name, choice, expectedDate) => {
  await openInspectionList();

  await chooseFilter(name, choice);

  expect(getListedDates()).toEqual([expectedDate]);
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('turns one filter off and keeps the others', async () => {
  await openInspectionList();
  await chooseFilter('Type', 'Gas safety');
  await chooseFilter('Property', 'Canal View');

  await chooseFilter('Property', 'All properties');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('says so when the filters match nothing', async () => {
  await openInspectionList();
  await chooseFilter('Status', 'Failed');

  expect(screen.getByText('No matching inspections')).toBeOnTheScreen();
});

test('clears filters that match nothing', async () => {
  await openInspectionList();
  await chooseFilter('Status', 'Failed');

  await pressButton('Clear filters');

  expect(getListedDates()).toHaveLength(3);
});

test('keeps its filters across a visit to another tab', async () => {
  await openInspectionList();
  await openTab('Dashboard');
  await pressButton('Total: 3');
  await chooseFilter('Type', 'EICR');

  await openTab('Dashboard');
  await openTab('Inspections');

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test.each([
  ['Overdue: 1', ['Expired 6 Jan 2027']],
  ['Expiring soon: 1', ['Expires 14 Jan 2027']],
  ['Total: 3', ['Expired 6 Jan 2027', 'Expires 14 Jan 2027', 'Expires 1 Jun 2027']],
])('the tile "%s" opens that many rows, without earlier filters', async (tile, expectedDates) => {
  await openInspectionList();
  await chooseFilter('Type', 'Custom');
  await openTab('Dashboard');

  await pressButton(tile);

  expect(getListedDates()).toEqual(expectedDates);
});

test('applies the same tile again after its filter was cleared', async () => {
  await openInspectionList();
  await openTab('Dashboard');
  await pressButton('Overdue: 1');
  await pressButton('Clear filters');
  await openTab('Dashboard');

  await pressButton('Overdue: 1');

  expect(getListedDates()).toEqual(['Expired 6 Jan 2027']);
});

test('names a type both ways when properties are in both regions', async () => {
  await renderApp({
    properties: [buildProperty(), buildProperty({ id: 'maple', region: 'US' })],
    inspections: [buildInspection()],
  });
  await openTab('Inspections');

  await pressButton('Type: All types');

  expect(screen.getByRole('radio', { name: 'EICR / Electrical' })).toBeOnTheScreen();
});

test('leads to Property Form when there is no property', async () => {
  await renderApp();
  await openTab('Inspections');

  await pressButton('Add property');

  expect(screen.getByLabelText('Property name')).toBeOnTheScreen();
});
