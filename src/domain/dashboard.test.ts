import { buildInspection, buildProperty } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { createDashboardSummary } from './dashboard';

function summarizeInspections(...inspections) {
  const properties = [buildProperty({ requiredTypes: [] })];
  return createDashboardSummary(buildPortfolio({ properties, inspections }));
}

test('lists the most recently edited draft first', () => {
  const { drafts } = summarizeInspections(
    buildInspection({ id: 'older', state: 'draft', updatedAt: '2027-01-07T09:00:00.000Z' }),
    buildInspection({ id: 'newer', state: 'draft', updatedAt: '2027-01-08T09:00:00.000Z' }),
  );

  expect(drafts.map(({ id }) => id)).toEqual(['newer', 'older']);
});

test.each([
  ['valid', {}, true],
  ['expiring', { expiryDate: '2027-02-08' }, false],
  ['failed', { overallResult: 'fail' }, false],
  ['repaired', { overallResult: 'fail', remediatedDate: '2026-06-10' }, true],
  ['a draft', { state: 'draft' }, false],
  ['archived', { archivedAt: '2026-12-01T09:00:00.000Z' }, false],
])('when the only inspection is %s (%j), isEverythingInDate is %s', (_name, fields, expected) => {
  expect(summarizeInspections(buildInspection(fields)).isEverythingInDate).toBe(expected);
});
