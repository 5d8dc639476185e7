import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { chooseMenuAction } from '../../../test/recordActions';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

async function openSearch() {
  await renderApp({
    properties: [buildProperty({ addressLine1: '14 Alder Road' })],
    units: [buildUnit({ tenantName: 'SIÂN O’Brien' })],
    inspections: [
      buildInspection({ id: 'gas', inspectorName: 'Jo Alderton' }),
      buildInspection({ id: 'eicr', type: 'eicr', inspectorName: 'Sam Hale' }),
    ],
  });
  await pressButton('Search properties, inspections, people');
}

test('shows a prompt before anything is typed', async () => {
  await openSearch();

  expect(screen.getByText('Find any record')).toBeOnTheScreen();
});

test('groups the results by kind', async () => {
  await openSearch();

  await enterText('Search', 'alder');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Properties',
    'Units',
    'Inspections',
    'Inspectors',
  ]);
});

test.each(['sian', "o'brien"])('finds the tenant SIÂN O’Brien by "%s"', async (searchText) => {
  await openSearch();

  await enterText('Search', searchText);

  expect(screen.getByText('SIÂN O’Brien')).toBeOnTheScreen();
});

test.each([
  ['14 Alder Road', 'Alder House'],
  ['SIÂN O’Brien', 'Flat 1'],
])('opens the detail screen of the result "%s"', async (resultText, expectedHeading) => {
  await openSearch();
  await enterText('Search', 'alder');

  await pressButton(resultText);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('shows "No results" for "%"', async () => {
  await openSearch();

  await enterText('Search', '%');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('returns to the prompt when the text is cleared', async () => {
  await openSearch();
  await enterText('Search', 'alder');

  await pressButton('Clear search');

  expect(screen.getByText('Find any record')).toBeOnTheScreen();
});

test('lists only the inspections of the chosen inspector', async () => {
  await openSearch();
  await enterText('Search', 'alder');

  await pressButton('1 inspection');

  expect(screen.getByText('Gas safety')).toBeOnTheScreen();
  expect(screen.queryByText('EICR')).not.toBeOnTheScreen();
});

test('returns from an inspector to all results', async () => {
  await openSearch();
  await enterText('Search', 'alder');
  await pressButton('1 inspection');

  await pressButton('Back');

  expect(screen.getByText('EICR')).toBeOnTheScreen();
});

describe('with many results', () => {
  async function searchTwelveInspections(searchText: string) {
    await renderApp({
      properties: [buildProperty()],
      inspections: Array.from({ length: 12 }, (_, index) =>
        buildInspection({ id: `gas-${index}`, inspectorName: 'Jo Alderton' }),
      ),
    });
    await pressButton('Search properties, inspections, people');
    await enterText('Search', searchText);
  }

  test.each([
    { searchText: 'gas', matches: 'only inspections match', expectedRowCount: 6 },
    { searchText: 'alderton', matches: 'an inspector matches too', expectedRowCount: 3 },
  ])(
    'shows $expectedRowCount inspections when $matches',
    async ({ searchText, expectedRowCount }) => {
      await searchTwelveInspections(searchText);

      expect(screen.getAllByText('Gas safety')).toHaveLength(expectedRowCount);
    },
  );

  test('"See all" lists every result of its kind', async () => {
    await searchTwelveInspections('alder');

    await pressButton('See all 12: Inspections');

    expect(screen.getAllByText('Gas safety')).toHaveLength(12);
  });

  test('"See all" leaves out the other kinds', async () => {
    await searchTwelveInspections('alder');

    await pressButton('See all 12: Inspections');

    expect(screen.getAllByText('Gas safety')).not.toHaveLength(0);
    expect(screen.queryByText('12 inspections')).not.toBeOnTheScreen();
  });
});

test('says so when an inspector’s last inspection has been deleted', async () => {
  await openSearch();
  await enterText('Search', 'alder');
  await pressButton('1 inspection');
  await pressButton(/Gas safety/);

  await chooseMenuAction('Delete');
  await pressButton('Delete');

  expect(screen.getByText('Nothing matches any more')).toBeOnTheScreen();
});
