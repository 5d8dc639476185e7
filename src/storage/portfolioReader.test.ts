import { buildChecklistItem, buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';

import { insertChecklistItems } from './checklistItemRepository';
import { insertInspection, updateInspection } from './inspectionRepository';
import { readPortfolio } from './portfolioReader';
import { checklistItems, properties } from './schema';

async function setUp(fields = {}) {
  const { database } = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    inspections: [buildInspection(fields)],
  });
  const readOnDate = (today = '2027-01-09') => database.read((db) => readPortfolio(db, today));
  return { database, readOnDate };
}

test('returns the same portfolio while no row changes', async () => {
  const { readOnDate } = await setUp();

  expect(await readOnDate()).toBe(await readOnDate());
});

test('reads the portfolio again after a write', async () => {
  const { database, readOnDate } = await setUp();
  await readOnDate();

  await database.write((db) => updateInspection(db, 'inspection-1', { certificateRef: 'CP12-7' }));

  expect((await readOnDate()).inspections[0].certificateRef).toBe('CP12-7');
});

test('reads the portfolio again on a new day', async () => {
  const { readOnDate } = await setUp({ expiryDate: '2027-01-09' });
  await readOnDate('2027-01-09');

  expect((await readOnDate('2027-01-10')).inspections[0].status).toBe('overdue');
});

test.each([
  { isCommonAreaOnly: true },
  { isCommonAreaOnly: false },
  { certificateRef: null },
  { certificateRef: '007' },
  { inspectorName: '{"name": "Zoë\\n🔥"}\n' },
])('keeps the type and value of %j', async (fields) => {
  const { readOnDate } = await setUp(fields);

  expect((await readOnDate()).inspections[0]).toMatchObject(fields);
});

describe('after a first read', () => {
  async function readAfter(write) {
    const { database } = await seedDevice(new FakeDevice(), {
      properties: [buildProperty()],
      inspections: [buildInspection()],
      checklistItems: [buildChecklistItem({ result: 'pass' })],
    });
    await database.read((db) => readPortfolio(db, '2027-01-09'));
    await database.write(write).catch(() => undefined);
    return (await database.read((db) => readPortfolio(db, '2027-01-09'))).inspections;
  }

  test('includes an inserted inspection', async () => {
    const summaries = await readAfter((db) =>
      insertInspection(db, buildInspection({ id: 'inspection-2' })),
    );

    expect(summaries.map(({ id }) => id)).toEqual(['inspection-1', 'inspection-2']);
  });

  test('omits an inspection that was deleted with its property', async () => {
    expect(await readAfter((db) => db.delete(properties))).toEqual([]);
  });

  test('counts an inserted item', async () => {
    const item = buildChecklistItem({ id: 'item-2', order: 1, result: 'fail' });

    const [summary] = await readAfter((db) => insertChecklistItems(db, [item]));

    expect(summary.resultCounts).toEqual({ pass: 1, fail: 1, na: 0, unanswered: 0 });
  });

  test('counts a changed result', async () => {
    const [summary] = await readAfter((db) => db.update(checklistItems).set({ result: 'na' }));

    expect(summary.resultCounts).toEqual({ pass: 0, fail: 0, na: 1, unanswered: 0 });
  });

  test('does not count a deleted item', async () => {
    const [summary] = await readAfter((db) => db.delete(checklistItems));

    expect(summary.resultCounts).toEqual({ pass: 0, fail: 0, na: 0, unanswered: 0 });
  });

  test('keeps an inspection whose deletion was rolled back', async () => {
    const summaries = await readAfter(async (db) => {
      await db.delete(properties);
      throw new Error('Injected failure');
    });

    expect(summaries.map(({ id }) => id)).toEqual(['inspection-1']);
  });
});
