import { buildInspection } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { getWorstStatus } from './status';

function getEntry(overrides) {
  return buildPortfolio({ inspections: [buildInspection(overrides)] }, '2027-01-09').inspections[0];
}

test.each([
  [-1, '2027-01-08', 'overdue'],
  [0, '2027-01-09', 'expiring'],
  [30, '2027-02-08', 'expiring'],
  [31, '2027-02-09', 'valid'],
])('an expiry in %i days (%s) is %s', (_dayCount, expiryDate, expectedStatus) => {
  expect(getEntry({ expiryDate }).status).toBe(expectedStatus);
});

test('a record without an expiry has no date status', () => {
  expect(getEntry({ type: 'periodic', expiryDate: null }).status).toBe('no_expiry');
});

test('a draft shows as a draft and keeps its date status', () => {
  expect(getEntry({ state: 'draft', expiryDate: '2027-01-08' })).toMatchObject({
    status: 'draft',
    dateStatus: 'overdue',
  });
});

test('a failed record shows as failed whatever its expiry', () => {
  expect(getEntry({ overallResult: 'fail', expiryDate: '2031-12-20' }).status).toBe('failed');
});

test('a repaired record goes by its date again', () => {
  expect(getEntry({ overallResult: 'fail', remediatedDate: '2026-06-10' }).status).toBe('valid');
});

test('an archived record is not current', () => {
  expect(getEntry({ archivedAt: '2026-12-01T10:00:00.000Z' })).toMatchObject({
    status: 'archived',
    isCurrent: false,
  });
});

test.each([
  [['valid', 'failed', 'overdue'], 'overdue'],
  [['expiring', 'failed'], 'failed'],
  [['draft', 'expiring'], 'expiring'],
  [['valid', 'draft'], 'draft'],
  [['no_expiry', 'valid'], 'valid'],
  [['superseded', 'archived'], null],
  [[], null],
])('the worst of %j is %s', (statuses, expectedStatus) => {
  expect(getWorstStatus(statuses.map((status) => ({ status, dateStatus: 'valid' })))).toBe(
    expectedStatus,
  );
});

test('a failed record that has also expired makes the worst status overdue', () => {
  expect(getWorstStatus([getEntry({ overallResult: 'fail', expiryDate: '2027-01-08' })])).toBe(
    'overdue',
  );
});
