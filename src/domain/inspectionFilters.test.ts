import { buildInspection } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { filterInspections, sortByExpiry } from './inspectionFilters';

const { inspections } = buildPortfolio({
  inspections: [
    buildInspection({ id: 'undated', expiryDate: null }),
    buildInspection({ id: 'renewed', expiryDate: '2026-12-01' }),
    buildInspection({ id: 'valid', supersedesInspectionId: 'renewed' }),
    buildInspection({
      id: 'archived',
      expiryDate: '2027-01-10',
      archivedAt: '2026-12-01T09:00:00Z',
    }),
    buildInspection({ id: 'overdue', expiryDate: '2027-01-08' }),
    buildInspection({ id: 'overdue-draft', expiryDate: '2027-01-07', state: 'draft' }),
    buildInspection({ id: 'expiring', expiryDate: '2027-02-08' }),
    buildInspection({ id: 'expiring-failed', expiryDate: '2027-01-09', overallResult: 'fail' }),
    buildInspection({ id: 'undated-failed', expiryDate: null, overallResult: 'fail' }),
  ],
});

test.each([
  ['overdue', ['overdue', 'overdue-draft']],
  ['expiring', ['expiring', 'expiring-failed']],
  ['failed', ['expiring-failed', 'undated-failed']],
  ['attention', ['overdue', 'overdue-draft', 'expiring', 'expiring-failed', 'undated-failed']],
  ['draft', ['overdue-draft']],
  ['valid', ['valid']],
  ['no_expiry', ['undated']],
  ['superseded', ['renewed']],
  ['archived', ['archived']],
])('the status filter "%s" matches %j', (status, expectedIds) => {
  const matches = filterInspections(inspections, { status });

  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

test('sorts by expiry, then undated inspections, then those that are not current', () => {
  expect(sortByExpiry(inspections).map(({ id }) => id)).toEqual([
    'overdue-draft',
    'overdue',
    'expiring-failed',
    'expiring',
    'valid',
    'undated',
    'undated-failed',
    'renewed',
    'archived',
  ]);
});
