import { buildDelivery, buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { listDueCopies } from './tenantCopies';

const unit = buildUnit({ tenantName: 'Priya Nair' });
const gasCheck = buildInspection({ inspectionDate: '2027-02-01', expiryDate: '2028-02-01' });

function listDueDates(records = {}, today = '2027-02-10') {
  const portfolio = buildPortfolio({ units: [unit], inspections: [gasCheck], ...records }, today);
  return listDueCopies(portfolio).map((copy) => copy.dueDate);
}

test.each(['gas', 'eicr'])('a UK %s copy is due 28 days after the inspection', (type) => {
  expect(listDueDates({ inspections: [{ ...gasCheck, type }] })).toEqual(['2027-03-01']);
});

test.each([
  ['an alarm check', { inspections: [{ ...gasCheck, type: 'alarm' }] }],
  ['a draft', { inspections: [{ ...gasCheck, state: 'draft' }] }],
  ['an archived record', { inspections: [{ ...gasCheck, archivedAt: '2027-02-02T09:00:00Z' }] }],
  ['a US property', { properties: [buildProperty({ region: 'US' })] }],
  ['a vacant unit', { units: [buildUnit()] }],
  ['a tenant who has a copy', { deliveries: [buildDelivery()] }],
])('no copy is due for %s', (_name, records) => {
  expect(listDueDates(records)).toEqual([]);
});

test('only the renewal of a renewed record is due', () => {
  const renewal = {
    ...gasCheck,
    id: 'renewal',
    inspectionDate: '2027-02-08',
    supersedesInspectionId: gasCheck.id,
  };

  expect(listDueDates({ inspections: [gasCheck, renewal] })).toEqual(['2027-03-08']);
});

test.each([
  ['2027-04-30', ['2027-03-01']],
  ['2027-05-01', []],
])('a late copy is listed for 60 days: on %s, %j', (today, expectedDates) => {
  expect(listDueDates({}, today)).toEqual(expectedDates);
});

test.each([
  ['2027-01-31T12:00:00', '2027-03-01'],
  ['2027-02-01T12:00:00', '2027-02-01'],
  ['2027-02-09T12:00:00', '2027-02-09'],
])('for a tenant who came on %s, the copy is due on %s', (localTime, expectedDate) => {
  const tenantChangedAt = new Date(localTime).toISOString();

  expect(listDueDates({ units: [{ ...unit, tenantChangedAt }] })).toEqual([expectedDate]);
});

test.each([
  ['2027-02-09T11:59:59Z', 1],
  ['2027-02-09T12:00:00Z', 0],
])('after a tenant change at noon, a delivery logged at %s leaves %i due', (createdAt, count) => {
  const units = [{ ...unit, tenantChangedAt: '2027-02-09T12:00:00Z' }];

  expect(listDueDates({ units, deliveries: [buildDelivery({ createdAt })] })).toHaveLength(count);
});

test('a whole-property record is due for each unit without a copy', () => {
  const units = [1, 2, 3].map((number) => ({
    ...unit,
    id: `unit-${number}`,
    label: `Room ${number}`,
  }));
  const deliveries = [buildDelivery({ unitId: 'unit-2' })];

  const [dueCopy] = listDueCopies(buildPortfolio({ units, inspections: [gasCheck], deliveries }));

  expect(dueCopy.units.map(({ label }) => label)).toEqual(['Room 1', 'Room 3']);
});

test('lists the earliest due date first', () => {
  const laterCheck = { ...gasCheck, id: 'later', inspectionDate: '2027-02-03' };

  expect(listDueDates({ inspections: [laterCheck, gasCheck] })).toEqual([
    '2027-03-01',
    '2027-03-03',
  ]);
});
