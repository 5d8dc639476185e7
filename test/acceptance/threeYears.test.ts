// A landlord with seven units renews each gas, electrical and alarm record 20 days early.
import { buildChecklistItem, buildInspection, buildProperty, buildUnit } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { addDays, addMonths, toLocalTime } from '../../src/domain/dates';
import { startRenewal } from '../../src/services/startInspection';
import { updateInspection } from '../../src/storage/inspectionRepository';
import { readPortfolio } from '../../src/storage/portfolioReader';

const FIRST_DAY = '2027-01-09';
const LAST_DAY = '2030-01-09';
const RENEWAL_LEAD_DAYS = 20;
const PERIOD_MONTHS = { gas: 12, eicr: 60, alarm: 12 };

function buildRecords() {
  const units = Array.from({ length: 7 }, (_, unitIndex) =>
    buildUnit({ id: `unit-${unitIndex}`, label: `Flat ${unitIndex + 1}` }),
  );
  const inspections = units.flatMap((unit, unitIndex) =>
    Object.entries(PERIOD_MONTHS).map(([type, monthCount], typeIndex) => {
      const expiryDate = addDays(FIRST_DAY, 40 + unitIndex * 42 + typeIndex * 14);
      const inspectionDate = addMonths(expiryDate, -monthCount);
      const id = `${unit.id}-${type}`;
      return buildInspection({ id, unitId: unit.id, type, inspectionDate, expiryDate });
    }),
  );
  const checklistItems = inspections.map(({ id }) =>
    buildChecklistItem({ id: `${id}-item`, inspectionId: id, result: 'pass' }),
  );
  return { properties: [buildProperty()], units, inspections, checklistItems };
}

async function renewAndComplete(services, { id, type }, today) {
  const draftId = await startRenewal(services, id);
  const expiryDate = addMonths(today, PERIOD_MONTHS[type]);
  await services.database.write((db) =>
    updateInspection(db, draftId, { state: 'complete', overallResult: 'pass', expiryDate }),
  );
}

/** The landlord opens the app only to renew. Overdue is counted just before, and on the last day. */
async function simulateThreeYears(skippedInspectionId?: string) {
  jest.useFakeTimers({ now: toLocalTime(FIRST_DAY, 12) });
  const device = new FakeDevice();
  const scheduler = device.reminderScheduler;
  const records = buildRecords();
  const services = await seedDevice(device, records);
  const readInspections = async (today) =>
    (await services.database.read((db) => readPortfolio(db, today))).inspections;
  const overdueCounts = [];
  const reminders = [];

  let today = FIRST_DAY;
  while (today !== undefined) {
    jest.setSystemTime(toLocalTime(today, 12));
    scheduler.advanceTo(new Date());
    const current = (await readInspections(today)).filter(({ isCurrent }) => isCurrent);
    overdueCounts.push(current.filter(({ dateStatus }) => dateStatus === 'overdue').length);
    for (const { inspectionId } of scheduler.delivered.splice(0)) {
      reminders.push({ isForCurrentRecord: current.some(({ id }) => id === inspectionId) });
    }

    for (const inspection of current) {
      const isDue = inspection.expiryDate === addDays(today, RENEWAL_LEAD_DAYS);
      if (isDue && inspection.id !== skippedInspectionId) {
        await renewAndComplete(services, inspection, today);
      }
    }
    await services.reminders.syncReminders();

    const renewalDates = (await readInspections(today))
      .filter(({ isCurrent }) => isCurrent)
      .map(({ expiryDate }) => addDays(expiryDate, -RENEWAL_LEAD_DAYS));
    [today] = [...renewalDates, LAST_DAY].filter((date) => date > today && date <= LAST_DAY).sort();
  }

  const renewalCount = (await readInspections(LAST_DAY)).length - records.inspections.length;
  return { overdueCounts, reminders, renewalCount };
}

describe('a landlord who renews every record', () => {
  let simulation;

  beforeAll(async () => {
    simulation = await simulateThreeYears();
  });

  test('has nothing overdue at any time', () => {
    expect(Math.max(...simulation.overdueCounts)).toBe(0);
  });

  test('gets no reminder for a superseded record', () => {
    expect(simulation.reminders).not.toContainEqual({ isForCurrentRecord: false });
  });

  test('gets the 30-day reminder of each renewal', () => {
    // 14 yearly records renew three times, two of them a fourth time, and 7 EICRs once.
    expect(simulation.renewalCount).toBe(51);
    // One more renewal falls two days after the last day.
    expect(simulation.reminders).toHaveLength(52);
  });
});

test('a landlord who skips one renewal has exactly one record overdue', async () => {
  const { overdueCounts } = await simulateThreeYears('unit-3-gas');

  expect(overdueCounts.at(-1)).toBe(1);
});
