import { buildInspection } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { getPrimaryAction, listMenuActions } from './inspectionActions';

const ARCHIVED_AT = '2026-12-01T09:00:00.000Z';

function buildEntry(overrides) {
  const portfolio = buildPortfolio({ inspections: [buildInspection(overrides)] });
  return { inspection: portfolio.inspections[0], portfolio };
}

test.each([
  ['a draft', { state: 'draft', expiryDate: '2027-01-05' }, 'continue'],
  ['an overdue record', { expiryDate: '2027-01-08' }, 'renew'],
  ['an expiring record', { expiryDate: '2027-02-08' }, 'renew'],
  ['a valid record', { expiryDate: '2027-02-09' }, 'email'],
  ['a failed record', { overallResult: 'fail' }, 'recordRepair'],
  ['a failed record that expired', { overallResult: 'fail', expiryDate: '2027-01-08' }, 'renew'],
  ['a repaired record', { overallResult: 'fail', remediatedDate: '2026-06-10' }, 'email'],
  ['an archived record', { expiryDate: '2027-01-08', archivedAt: ARCHIVED_AT }, 'email'],
])('chooses the primary action of %s', (_description, overrides, expectedAction) => {
  expect(getPrimaryAction(buildEntry(overrides).inspection)).toBe(expectedAction);
});

test.each([
  ['a draft', { state: 'draft' }, ['archive', 'delete']],
  ['a failed record', { overallResult: 'fail' }, ['reopen', 'recordRepair', 'archive', 'delete']],
  [
    'a repaired record',
    { overallResult: 'fail', remediatedDate: '2026-06-10' },
    ['reopen', 'removeRepair', 'archive', 'delete'],
  ],
  ['an archived record', { archivedAt: ARCHIVED_AT }, ['reopen', 'unarchive', 'delete']],
])('lists the menu actions of %s', (_description, overrides, expectedActions) => {
  const { inspection, portfolio } = buildEntry(overrides);

  expect(listMenuActions(inspection, portfolio)).toEqual(expectedActions);
});
