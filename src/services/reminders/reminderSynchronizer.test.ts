import { buildInspection, buildProperty, buildUnit } from '../../../dev/builders';
import { FakeDevice } from '../../../dev/fakes/fakeDevice';
import { seedDevice } from '../../../dev/seedDevice';
import { addDays, toCalendarDate } from '../../domain/dates';
import { getInspection, updateInspection } from '../../storage/inspectionRepository';
import { openServices } from '../services';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00') });
});

async function seedInspections(inspections = [buildInspection()]) {
  const device = new FakeDevice();
  const services = await seedDevice(device, {
    properties: [buildProperty()],
    units: [buildUnit()],
    inspections,
  });
  return { device, scheduler: device.reminderScheduler, ...services };
}

/** Forty inspections that expire 40 days apart, from 18 February 2027 on. */
function buildFortyInspections() {
  return Array.from({ length: 40 }, (_, index) =>
    buildInspection({ id: `inspection-${index}`, expiryDate: addDays('2027-02-18', index * 40) }),
  );
}

function listPendingInspectionIds(scheduler) {
  return [...new Set(scheduler.pending.map((reminder) => reminder.inspectionId))];
}

test('names the type, the target and the days left', async () => {
  const { scheduler, reminders } = await seedInspections([buildInspection({ unitId: 'unit-1' })]);

  await reminders.syncReminders();

  expect(scheduler.pending[0].body).toBe('Gas safety at Alder House, Flat 1 expires in 30 days');
});

test('stores the ids of the scheduled reminders', async () => {
  const { database, reminders } = await seedInspections();

  await reminders.syncReminders();

  const { reminderIds } = await database.read((db) => getInspection(db, 'inspection-1'));
  expect(reminderIds).toEqual(['reminder-1', 'reminder-2', 'reminder-3']);
});

test('keeps the soonest 60 reminders of 40 inspections pending', async () => {
  const { scheduler, reminders } = await seedInspections(buildFortyInspections());

  await reminders.syncReminders();

  expect(scheduler.pending).toHaveLength(60);
  expect(listPendingInspectionIds(scheduler).at(-1)).toBe('inspection-19');
});

test('adds later reminders as earlier ones fire', async () => {
  const { scheduler, reminders } = await seedInspections(buildFortyInspections());
  await reminders.syncReminders();

  jest.setSystemTime(new Date('2027-02-19T12:00'));
  scheduler.advanceTo(new Date());
  await reminders.syncReminders();

  expect(scheduler.pending).toHaveLength(60);
  expect(listPendingInspectionIds(scheduler).at(-1)).toBe('inspection-20');
});

test('leaves the reminders of unchanged inspections alone', async () => {
  const { scheduler, database, reminders } = await seedInspections([
    buildInspection(),
    buildInspection({ id: 'inspection-2', expiryDate: '2027-08-01' }),
  ]);
  await reminders.syncReminders();
  const unchangedReminders = scheduler.pending.slice(0, 3);

  await database.write((db) => updateInspection(db, 'inspection-2', { expiryDate: null }));
  await reminders.syncReminders();

  expect(scheduler.pending).toEqual(unchangedReminders);
});

test('replaces every reminder at a cold start', async () => {
  const { device, scheduler, reminders } = await seedInspections();
  await reminders.syncReminders();

  await (await openServices(device)).reminders.syncReminders();

  expect(scheduler.pending.map(({ id }) => id)).toEqual(['reminder-4', 'reminder-5', 'reminder-6']);
});

test('schedules each reminder once when runs overlap', async () => {
  const { scheduler, reminders } = await seedInspections();

  await Promise.all([reminders.syncReminders(), reminders.syncReminders()]);

  expect(scheduler.pending.map(({ fireAt }) => toCalendarDate(fireAt))).toEqual([
    '2027-05-02',
    '2027-05-18',
    '2027-05-25',
  ]);
});

test('stores no ids while permission is denied', async () => {
  const { scheduler, database, reminders } = await seedInspections([
    buildInspection({ reminderIds: ['stale'] }),
  ]);
  scheduler.permission = 'blocked';

  await reminders.syncReminders();

  expect((await database.read((db) => getInspection(db, 'inspection-1'))).reminderIds).toEqual([]);
});

test('reports a scheduler that throws, and does not reject', async () => {
  const { scheduler, reminders } = await seedInspections();
  scheduler.isFailing = true;

  expect(await reminders.syncReminders()).toEqual({ permission: 'granted', hasFailed: true });
});

test('schedules the reminders although their ids cannot be stored', async () => {
  const { scheduler, database, reminders } = await seedInspections();
  jest.spyOn(database, 'write').mockRejectedValue(new Error('database or disk is full'));

  await reminders.syncReminders();

  expect(scheduler.pending).toHaveLength(3);
});
