import { buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';

import { updateInspection } from './inspectionRepository';
import { readPortfolio } from './readModels';

async function seedInspection(fields = {}) {
  const { database } = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    inspections: [buildInspection(fields)],
  });
  const readOnDate = (today = '2027-01-09') => database.read((db) => readPortfolio(db, today));
  return { database, readOnDate };
}

test('returns the same portfolio while no row changes', async () => {
  const { readOnDate } = await seedInspection();

  expect(await readOnDate()).toBe(await readOnDate());
});

test('reads the portfolio again after a write', async () => {
  const { database, readOnDate } = await seedInspection();
  await readOnDate();

  await database.write((db) => updateInspection(db, 'inspection-1', { certificateRef: 'CP12-7' }));

  expect((await readOnDate()).inspections[0].certificateRef).toBe('CP12-7');
});

test('reads the portfolio again on a new day', async () => {
  const { readOnDate } = await seedInspection({ expiryDate: '2027-01-09' });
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
  const { readOnDate } = await seedInspection(fields);

  expect((await readOnDate()).inspections[0]).toMatchObject(fields);
});
