import {
  buildChecklistItem,
  buildInspection,
  buildProperty,
  createEmptyRecords,
} from '../../dev/builders';
import { FakeSqlConnection } from '../../dev/fakes/fakeSqlConnection';
import { buildBackupRecords } from '../../test/backupRecords';

import { readAllRecords, replaceAllRecords } from './allRecords';
import { listChecklistItems } from './checklistItemRepository';
import { openDatabase } from './database';
import { inspections } from './schema';

async function openWithRecords(records) {
  const database = await openDatabase(new FakeSqlConnection());
  await database.write((db) => replaceAllRecords(db, { ...createEmptyRecords(), ...records }));
  return database;
}

test('stores booleans, JSON and nulls as the repositories read them', async () => {
  const records = buildBackupRecords();

  const database = await openWithRecords(records);

  expect(await database.read((db) => db.select().from(inspections))).toEqual(records.inspections);
});

test.each(['null', '007', '["a"]', '{"a": 1}', 'a\\b "c"\n\t🏠'])(
  'keeps the text %j unchanged',
  async (name) => {
    const database = await openWithRecords({ properties: [buildProperty({ name })] });

    const { properties } = await database.read(readAllRecords);

    expect(properties[0].name).toBe(name);
  },
);

test('stores more rows than one statement holds', async () => {
  const database = await openWithRecords({
    properties: [buildProperty()],
    inspections: [buildInspection()],
    checklistItems: Array.from({ length: 1001 }, (_, order) =>
      buildChecklistItem({ id: `item-${order}`, order }),
    ),
  });

  expect(await database.read((db) => listChecklistItems(db, 'inspection-1'))).toHaveLength(1001);
});
