import { buildChecklistItem, buildInspection, buildProperty } from '../../dev/builders';
import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { createGeneratedPortfolio } from '../../dev/sample/generatedPortfolio';
import { seedDevice } from '../../dev/seedDevice';
import { isStorageFullError } from '../domain/errors';
import { SCHEMA_VERSION } from '../domain/settings';

import { openDatabase } from './database';
import { readPortfolio } from './portfolioReader';
import { listProperties, saveProperty } from './propertyRepository';

test('migrates a new database to the schema version that backups state', async () => {
  const { sqlConnection } = new FakeDevice();

  await openDatabase(sqlConnection);

  expect(await sqlConnection.executeSql('PRAGMA user_version', [])).toEqual([[SCHEMA_VERSION]]);
});

test('rolls back a write that throws', async () => {
  const { database } = await seedDevice(new FakeDevice());

  const write = database.write(async (db) => {
    await saveProperty(db, 'property-1', buildProperty());
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await database.read(listProperties)).toEqual([]);
});

test('commits a write that overlaps a failing one', async () => {
  const { database } = await seedDevice(new FakeDevice());

  await Promise.allSettled([
    database.write(() => Promise.reject(new Error('Interrupted'))),
    database.write((db) => saveProperty(db, 'property-1', buildProperty())),
  ]);

  expect(await database.read(listProperties)).toHaveLength(1);
});

test('reports a full disk, not the failed rollback after it', async () => {
  const device = new FakeDevice();
  const { database } = await seedDevice(device);
  await device.sqlConnection.executeSql('PRAGMA max_page_count = 1', []);

  const error = await database
    .write((db) => saveProperty(db, 'property-1', buildProperty({ notes: 'x'.repeat(9000) })))
    .catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
});

test('keeps the inspections of a property that is saved again', async () => {
  const records = { properties: [buildProperty()], inspections: [buildInspection()] };
  const { database } = await seedDevice(new FakeDevice(), records);

  await database.write((db) =>
    saveProperty(db, 'property-1', buildProperty({ name: "'); DROP TABLE inspections; --" })),
  );

  const { inspections } = await database.read((db) => readPortfolio(db, '2027-01-09'));
  expect(inspections).toMatchObject([{ property: { name: "'); DROP TABLE inspections; --" } }]);
});

test.each([
  [[], { pass: 0, fail: 0, na: 0, unanswered: 0 }],
  [['pass', 'pass', 'fail', 'na', null], { pass: 2, fail: 1, na: 1, unanswered: 1 }],
])('counts the results %j', async (results, expectedCounts) => {
  const { database } = await seedDevice(new FakeDevice(), {
    properties: [buildProperty()],
    inspections: [buildInspection()],
    checklistItems: results.map((result, order) =>
      buildChecklistItem({ id: `item-${order}`, order, result }),
    ),
  });

  const { inspections } = await database.read((db) => readPortfolio(db, '2027-01-09'));

  expect(inspections[0].resultCounts).toEqual(expectedCounts);
});

test('reads the portfolio with as many statements for 5 units as for 1', async () => {
  async function countStatements(unitCount) {
    const device = new FakeDevice();
    const { database } = await seedDevice(
      device,
      createGeneratedPortfolio(unitCount, '2027-01-09'),
    );
    device.sqlConnection.statementCount = 0;
    await database.read((db) => readPortfolio(db, '2027-01-09'));
    return device.sqlConnection.statementCount;
  }

  expect(await countStatements(5)).toBe(await countStatements(1));
});
