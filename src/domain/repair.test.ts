import { buildInspection, buildProperty } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { getRepairDueDate, isValidRepairDate } from './repair';

test.each([
  ['UK', 'eicr', '2027-01-17'],
  ['UK', 'gas', null],
  ['US', 'eicr', null],
])('a failed %s %s record has the repair deadline %s', (region, type, expectedDate) => {
  const { inspections } = buildPortfolio({
    properties: [buildProperty({ region })],
    inspections: [buildInspection({ type, inspectionDate: '2026-12-20', overallResult: 'fail' })],
  });

  expect(getRepairDueDate(inspections[0])).toBe(expectedDate);
});

test.each([
  ['2026-12-19', false],
  ['2026-12-20', true],
  ['2027-01-09', true],
  ['2027-01-10', false],
])('a repair on %s is valid: %s', (repairDate, isValid) => {
  expect(isValidRepairDate(repairDate, '2026-12-20', '2027-01-09')).toBe(isValid);
});
