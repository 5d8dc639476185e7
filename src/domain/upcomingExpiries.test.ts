import { buildInspection } from '../../dev/builders';
import { buildPortfolio } from '../../test/buildPortfolio';

import { countExpiries, listExpiryMonths } from './upcomingExpiries';

test('lists twelve consecutive months when today is the last day of a long month', () => {
  const months = listExpiryMonths(buildPortfolio({}, '2027-01-31'));

  expect(months).toHaveLength(12);
  expect([months[0].startDate, months[1].startDate, months[11].startDate]).toEqual([
    '2027-01-01',
    '2027-02-01',
    '2027-12-01',
  ]);
});

test.each([
  ['2027-01-08', []],
  ['2027-01-09', ['2027-01-01']],
  ['2027-12-31', ['2027-12-01']],
  ['2028-01-01', []],
  [null, []],
])('on 2027-01-09, an expiry of %s falls in the months %j', (expiryDate, expectedStartDates) => {
  const portfolio = buildPortfolio({ inspections: [buildInspection({ expiryDate })] });

  const months = listExpiryMonths(portfolio).filter(({ inspections }) => inspections.length > 0);

  expect(months.map(({ startDate }) => startDate)).toEqual(expectedStartDates);
});

test('omits an inspection that has been renewed', () => {
  const portfolio = buildPortfolio({
    inspections: [
      buildInspection({ id: 'old' }),
      buildInspection({ id: 'new', expiryDate: '2028-06-01', supersedesInspectionId: 'old' }),
    ],
  });

  expect(countExpiries(listExpiryMonths(portfolio))).toBe(0);
});
