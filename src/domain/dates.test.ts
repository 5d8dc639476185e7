import { addDays, addMonths, countDaysBetween, toCalendarDate } from './dates';
import { calendarDateSchema, timestampSchema } from './fields';

test.each([
  ['2027-03-13', '2027-03-15'],
  ['2027-03-27', '2027-03-29'],
  ['2027-10-30', '2027-11-01'],
  ['2027-11-06', '2027-11-08'],
])('counts two days from %s to %s, across a DST change', (startDate, endDate) => {
  expect(countDaysBetween(startDate, endDate)).toBe(2);
});

test('adds days across the end of a year', () => {
  expect(addDays('2026-12-20', 28)).toBe('2027-01-17');
});

test('clamps added months to the end of a shorter month', () => {
  expect(addMonths('2028-02-29', 12)).toBe('2029-02-28');
});

test.each(['2027-06-09T00:05', '2027-06-09T23:55'])('takes the local day of %s', (localTime) => {
  expect(toCalendarDate(new Date(localTime))).toBe('2027-06-09');
});

test.each(['2027-02-29', '2027-02-31', '2027-1-9', '09/01/2027'])('rejects the date %s', (date) => {
  expect(calendarDateSchema.safeParse(date).success).toBe(false);
});

test('parses a timestamp with an offset to UTC', () => {
  expect(timestampSchema.parse('2027-01-09T12:00:00+05:30')).toBe('2027-01-09T06:30:00.000Z');
});
