import fc from 'fast-check';

import { buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { seedDevice } from '../../dev/seedDevice';
import { indexById } from '../domain/collections';
import { readAllRecords } from '../storage/allRecords';
import { readChain } from '../storage/inspectionRepository';
import { readPortfolio } from '../storage/portfolioReader';

import { deleteRecord } from './deleteRecord';
import { insertIntoChain, removeFromChain } from './renewalLinks';
import { startRenewal } from './startInspection';

const CHAIN = [
  buildInspection({ id: '2022', inspectionDate: '2022-06-01' }),
  buildInspection({ id: '2024', inspectionDate: '2024-06-01', supersedesInspectionId: '2022' }),
  buildInspection({ id: '2026', inspectionDate: '2026-06-01', supersedesInspectionId: '2024' }),
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00') }));

function seedInspections(inspections) {
  return seedDevice(new FakeDevice(), { properties: [buildProperty()], inspections });
}

async function readChainIds({ database }, id) {
  return (await database.read((db) => readChain(db, id))).map((record) => record.id);
}

async function readCurrentIds({ database }) {
  const { inspections } = await database.read((db) => readPortfolio(db, '2027-01-09'));
  return inspections.filter(({ isCurrent }) => isCurrent).map(({ id }) => id);
}

test.each([
  ['2021-06-01', ['new', '2022', '2024', '2026']],
  ['2025-06-01', ['2022', '2024', 'new', '2026']],
  ['2027-01-09', ['2022', '2024', '2026', 'new']],
])('inserts a record of %s by its date', async (inspectionDate, expectedIds) => {
  const services = await seedInspections([
    ...CHAIN,
    buildInspection({ id: 'new', inspectionDate }),
  ]);

  await services.database.write((db) => insertIntoChain(db, 'new', '2026'));

  expect(await readChainIds(services, 'new')).toEqual(expectedIds);
});

test('unlinking from the middle links the neighbors', async () => {
  const services = await seedInspections(CHAIN);

  await services.database.write((db) => removeFromChain(db, '2024'));

  expect(await readChainIds(services, '2026')).toEqual(['2022', '2026']);
});

test.each([
  ['first', '2022', ['2026']],
  ['middle', '2024', ['2026']],
  ['last', '2026', ['2024']],
])('deleting the %s record leaves one current record', async (_position, id, expectedIds) => {
  const services = await seedInspections(CHAIN);

  await deleteRecord(services, { kind: 'inspection', id });

  expect(await readCurrentIds(services)).toEqual(expectedIds);
});

describe('after any sequence of links, unlinks, renewals and deletions', () => {
  const OPERATIONS = {
    link: ({ database }, id, otherId) => database.write((db) => insertIntoChain(db, id, otherId)),
    unlink: ({ database }, id) => database.write((db) => removeFromChain(db, id)),
    renew: (services, id) => startRenewal(services, id),
    delete: (services, id) => deleteRecord(services, { kind: 'inspection', id }),
  };
  const datesArbitrary = fc.array(fc.constantFrom('2024-06-01', '2025-06-01', '2027-03-01'), {
    minLength: 6,
    maxLength: 6,
  });
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom('link', 'link', 'unlink', 'renew', 'delete'), fc.nat(), fc.nat()),
    { minLength: 5, maxLength: 20 },
  );

  async function runSteps(dates, steps) {
    const services = await seedInspections(
      dates.map((inspectionDate, index) => buildInspection({ id: `${index}`, inspectionDate })),
    );
    const readInspections = async () => (await services.database.read(readAllRecords)).inspections;
    for (const [name, index, otherIndex] of steps) {
      const ids = (await readInspections()).map(({ id }) => id);
      if (ids.length === 0) break;
      await OPERATIONS[name](services, ids[index % ids.length], ids[otherIndex % ids.length]);
    }
    return readInspections();
  }

  // The unique index rejects a second successor, which would fail the step that wrote it.
  test('every chain is acyclic and in date order', async () => {
    const property = fc.asyncProperty(datesArbitrary, stepsArbitrary, async (dates, steps) => {
      const inspections = await runSteps(dates, steps);

      const inspectionsById = indexById(inspections);
      for (const inspection of inspections) {
        const chainDates = [];
        let record = inspection;
        while (record && chainDates.length <= inspections.length) {
          chainDates.unshift(record.inspectionDate);
          record = inspectionsById.get(record.supersedesInspectionId);
        }
        expect(record).toBeUndefined();
        expect(chainDates).toEqual([...chainDates].sort());
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
