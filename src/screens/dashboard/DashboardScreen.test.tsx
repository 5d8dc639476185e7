import { screen } from '@testing-library/react-native';

import {
  buildChecklistItem,
  buildInspection,
  buildProperty,
  buildUnit,
} from '../../../dev/builders';
import { getTileCounts } from '../../../test/dashboardQueries';
import { advanceTime, flushUpdates, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const TWELVE_HOURS_MS = 12 * 60 * 60 * 1000;

function renderInspections(...inspections) {
  return renderApp({ properties: [buildProperty({ requiredTypes: [] })], inspections });
}

describe('attention list', () => {
  test('counts the days, in order of expiry', async () => {
    await renderInspections(
      buildInspection({ id: 'later', expiryDate: '2027-01-30' }),
      buildInspection({ id: 'today', expiryDate: '2027-01-09' }),
      buildInspection({ id: 'past', expiryDate: '2027-01-06' }),
    );

    const pills = screen.getAllByText(/days overdue|days left|Expires today/);

    expect(pills.map((pill) => pill.props.children)).toEqual([
      '3 days overdue',
      'Expires today',
      '21 days left',
    ]);
  });

  test('shows a draft with the Draft badge and its date text', async () => {
    await renderInspections(buildInspection({ state: 'draft', expiryDate: '2027-01-06' }));

    expect(screen.getByRole('button', { name: 'Draft' })).toHaveTextContent(/Expired 3 days ago/);
  });

  test('shows a failed EICR with its repair deadline', async () => {
    await renderInspections(
      buildInspection({
        type: 'eicr',
        inspectionDate: '2026-12-20',
        expiryDate: '2031-12-20',
        overallResult: 'fail',
      }),
    );

    expect(screen.getByRole('button', { name: /Failed/ })).toHaveTextContent(
      /Repairs due by 17 Jan 2027/,
    );
  });

  describe('with seven overdue inspections', () => {
    const inspections = Array.from({ length: 7 }, (_, index) =>
      buildInspection({ id: `overdue-${index}`, expiryDate: '2027-01-06' }),
    );

    test('shows five', async () => {
      await renderInspections(...inspections);

      expect(screen.getAllByText('3 days overdue')).toHaveLength(5);
    });

    test('opens them all from See all', async () => {
      await renderInspections(...inspections, buildInspection({ id: 'valid' }));

      await pressButton('See all 7: Needs attention');

      expect(screen.getByText('7 of 8')).toBeOnTheScreen();
    });
  });
});

test('counts an inspection as overdue when midnight passes with the app open', async () => {
  await renderInspections(buildInspection({ expiryDate: '2027-01-09' }));
  expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 1, total: 1 });

  await advanceTime(TWELVE_HOURS_MS);
  await flushUpdates();

  expect(screen.getByText('Sunday 10 January')).toBeOnTheScreen();
  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 1 });
});

describe('missing records', () => {
  test('lists one gas record for two properties of which one needs no gas', async () => {
    await renderApp({
      properties: [
        buildProperty(),
        buildProperty({ id: 'canal', name: 'Canal View', requiredTypes: ['eicr', 'alarm'] }),
      ],
    });

    expect(screen.getAllByText('Gas safety')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Alder House/ })).toHaveTextContent(/Gas safety/);
    expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 0, total: 0 });
  });

  test('names the units that lack a record', async () => {
    await renderApp({
      properties: [buildProperty({ requiredTypes: ['gas'] })],
      units: [buildUnit(), buildUnit({ id: 'unit-2', label: 'Flat 2' })],
      inspections: [buildInspection({ unitId: 'unit-1' })],
    });

    expect(screen.getByText('Gas safety: Flat 2')).toBeOnTheScreen();
  });

  test('offers both ways to add the chosen record', async () => {
    await renderApp({ properties: [buildProperty()] });

    await pressButton(/Alder House/);
    await pressButton(/^EICR/);

    expect(screen.getByRole('button', { name: /File a certificate/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Start an inspection/ })).toBeOnTheScreen();
  });

  test('opens the draft of a missing record instead of starting another', async () => {
    await renderApp({
      properties: [buildProperty({ requiredTypes: ['gas'] })],
      inspections: [buildInspection({ state: 'draft' })],
    });

    await pressButton('1 missing');

    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  test('shows the properties beyond the first three after See all', async () => {
    const properties = ['A', 'B', 'C', 'D'].map((id) => buildProperty({ id, name: `House ${id}` }));
    await renderApp({ properties });
    expect(screen.queryByText('House D')).not.toBeOnTheScreen();

    await pressButton('See all 4: Missing records');

    expect(screen.getByText('House D')).toBeOnTheScreen();
  });
});

describe('headline', () => {
  test('says that everything is in date, and names the next expiry', async () => {
    await renderInspections(buildInspection());

    expect(screen.getByRole('heading', { name: 'Everything is in date' })).toBeOnTheScreen();
    expect(
      screen.getByText('Next up: Gas safety at Alder House, on 1 Jun 2027.'),
    ).toBeOnTheScreen();
  });

  test('does not say that all is well while a record is missing', async () => {
    await renderApp({ properties: [buildProperty()], inspections: [buildInspection()] });

    expect(screen.getByRole('heading', { name: '2 records are missing' })).toBeOnTheScreen();
    expect(screen.queryByText(/in date|Nothing expires/)).not.toBeOnTheScreen();
  });

  test('counts the tenant copies that are due', async () => {
    await renderApp({
      properties: [buildProperty({ requiredTypes: [] })],
      units: [buildUnit({ tenantName: 'Priya Nair' })],
      inspections: [buildInspection({ inspectionDate: '2027-01-04' })],
    });

    expect(screen.getByRole('heading', { name: '1 tenant copy is due' })).toBeOnTheScreen();
  });

  test('lists the tenant copies that are due', async () => {
    await renderApp({
      properties: [buildProperty({ requiredTypes: [] })],
      units: [buildUnit({ tenantName: 'Priya Nair' })],
      inspections: [buildInspection({ inspectionDate: '2027-01-04' })],
    });

    expect(screen.getByRole('heading', { name: 'Tenant copies due' })).toBeOnTheScreen();
  });

  test('asks for a first record when a property has no inspection', async () => {
    await renderInspections();

    expect(screen.getByRole('heading', { name: 'Let’s get started' })).toBeOnTheScreen();
  });
});

test('shows how far a draft has got', async () => {
  await renderApp({
    properties: [buildProperty()],
    inspections: [buildInspection({ state: 'draft' })],
    checklistItems: [
      buildChecklistItem({ result: 'pass' }),
      buildChecklistItem({ id: 'item-2', order: 1 }),
    ],
  });

  expect(screen.getByRole('button', { name: /Resume/ })).toHaveTextContent(/1 of 2 checked/);
});

test('resumes a draft in the editor', async () => {
  await renderInspections(buildInspection({ state: 'draft' }));

  await pressButton('Resume');

  expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
});

test('opens the coming expiries, grouped by month, from the chart', async () => {
  await renderInspections(
    buildInspection({ id: 'june-1', expiryDate: '2027-06-01' }),
    buildInspection({ id: 'june-30', expiryDate: '2027-06-30' }),
    buildInspection({ id: 'march', expiryDate: '2027-03-15' }),
  );

  await pressButton('Expiring in the next 12 months, 1 in March 2027, 2 in June 2027');

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Next 12 months',
    'March 2027',
    'June 2027',
  ]);
});
