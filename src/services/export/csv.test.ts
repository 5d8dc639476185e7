import {
  buildChecklistItem,
  buildInspection,
  buildProperty,
  buildUnit,
} from '../../../dev/builders';
import { buildPortfolio } from '../../../test/buildPortfolio';

import { formatCsv } from './csv';

/** The text after the header line. */
function formatRows(records) {
  const csv = formatCsv(
    buildPortfolio({ inspections: [buildInspection()], ...records }).inspections,
  );
  return csv.slice(csv.indexOf('\r\n') + 2);
}

test('writes every column of an inspection', () => {
  const rows = formatRows({
    units: [buildUnit()],
    inspections: [
      buildInspection({
        unitId: 'unit-1',
        inspectorName: 'Siân',
        inspectorCompany: 'Okafor Heating',
        certificateRef: 'LGSR-1',
      }),
    ],
    checklistItems: ['pass', 'pass', 'fail', null].map((result) => buildChecklistItem({ result })),
  });

  expect(rows).toBe(
    'Alder House,Flat 1,Gas safety,2026-06-01,2027-06-01,valid,pass,Siân,Okafor Heating,LGSR-1,2,1,0\r\n',
  );
});

test.each([
  ['Mill, Lane', '"Mill, Lane",'],
  ['The "Old" Mill', '"The ""Old"" Mill",'],
  ['Two\nlines', '"Two\nlines",'],
])('quotes the name %j', (name, expectedStart) => {
  expect(formatRows({ properties: [buildProperty({ name })] }).slice(0, expectedStart.length)).toBe(
    expectedStart,
  );
});

test.each(['=1+1', '+44 20', '-2', '@SUM(A1)', '=A1\n+A2'])(
  'keeps the formula %j as text',
  (name) => {
    expect(formatRows({ properties: [buildProperty({ name })] })).toContain(`"'${name}",`);
  },
);

test.each([
  [{ state: 'draft' }, 'draft'],
  [{ archivedAt: '2026-12-01T10:00:00.000Z' }, 'archived'],
  [{ overallResult: 'fail' }, 'valid'],
  [{ expiryDate: '2027-01-08' }, 'overdue'],
  [{ expiryDate: null }, 'no_expiry'],
])('gives a record with %j the status %s', (overrides, expectedStatus) => {
  expect(formatRows({ inspections: [buildInspection(overrides)] }).split(',')[5]).toBe(
    expectedStatus,
  );
});

test('gives a renewed record the status superseded', () => {
  const renewal = buildInspection({
    id: 'renewal',
    inspectionDate: '2027-01-02',
    supersedesInspectionId: 'inspection-1',
  });

  const [, oldRow] = formatRows({ inspections: [buildInspection(), renewal] }).split('\r\n');

  expect(oldRow.split(',')[5]).toBe('superseded');
});
