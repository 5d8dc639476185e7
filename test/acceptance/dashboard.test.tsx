import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { getTileCounts } from '../dashboardQueries';
import { renderApp } from '../renderApp';

// In 5 days, in 60 days, and yesterday.
const EXPIRY_DATES = ['2027-01-14', '2027-03-10', '2027-01-08'];

function renderInspections(inspections) {
  return renderApp({ properties: [buildProperty()], units: [buildUnit()], inspections });
}

test('check 1: a fresh install shows 0, 0, 0 and "Add your first property"', async () => {
  await renderApp();

  expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 0, total: 0 });
  expect(screen.getByRole('button', { name: 'Add your first property' })).toBeOnTheScreen();
});

test.each(['draft', 'complete'])(
  'check 7: counts three %s records of one type, unit and inspection date',
  async (state) => {
    await renderInspections(
      EXPIRY_DATES.map((expiryDate) =>
        buildInspection({ id: expiryDate, unitId: 'unit-1', state, expiryDate }),
      ),
    );

    expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 1, total: 3 });
  },
);

describe('an expired gas record', () => {
  const expiredRecord = buildInspection({
    id: 'gas-a',
    inspectionDate: '2026-01-05',
    expiryDate: '2027-01-05',
  });
  const renewal = buildInspection({
    id: 'gas-b',
    inspectionDate: '2027-01-05',
    expiryDate: '2028-01-05',
    supersedesInspectionId: 'gas-a',
  });

  test('is not overdue once its renewal is complete', async () => {
    await renderInspections([expiredRecord, renewal]);

    expect(getTileCounts()).toEqual({ overdue: 0, expiringSoon: 0, total: 2 });
  });

  test('is overdue while its renewal is a draft', async () => {
    await renderInspections([expiredRecord, { ...renewal, state: 'draft' }]);

    expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 2 });
  });
});

test('an EICR with a typed expiry three years after its inspection is overdue', async () => {
  await renderInspections([
    buildInspection({ type: 'eicr', inspectionDate: '2023-12-10', expiryDate: '2026-12-10' }),
  ]);

  expect(getTileCounts()).toEqual({ overdue: 1, expiringSoon: 0, total: 1 });
});
