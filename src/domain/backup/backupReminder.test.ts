import { buildProperty } from '../../../dev/builders';
import { buildPortfolio } from '../../../test/buildPortfolio';

import { isBackupDue } from './backupReminder';

function toNoon(date: string) {
  return new Date(`${date}T12:00`).toISOString();
}

test('is not due without records', () => {
  expect(isBackupDue(buildPortfolio({ properties: [] }), null)).toBe(false);
});

// Today is 2027-01-09.
test.each([
  ['a record created 29 days ago', '2026-12-11', '2026-12-11', null, false],
  ['a record created 30 days ago', '2026-12-10', '2026-12-10', null, true],
  ['an old record edited yesterday, never backed up', '2026-06-01', '2027-01-08', null, true],
  ['no change since an old backup', '2026-06-01', '2026-06-01', '2026-07-01', false],
  ['a recent edit after an old backup', '2026-06-01', '2027-01-08', '2026-07-01', false],
  ['an edit 30 days ago, after the backup', '2026-06-01', '2026-12-10', '2026-07-01', true],
])('with %s', (_name, createdDate, updatedDate, backupDate, expected) => {
  const properties = [
    buildProperty({ createdAt: toNoon(createdDate), updatedAt: toNoon(updatedDate) }),
  ];

  const isDue = isBackupDue(buildPortfolio({ properties }), backupDate && toNoon(backupDate));

  expect(isDue).toBe(expected);
});
