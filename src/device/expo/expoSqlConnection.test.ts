import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlConnectionOpener } from './expoSqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { prepareAsync: jest.fn(async () => statement) };

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(database);
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [['Flat 1']] });
});

test('binds the parameters and returns positional rows', async () => {
  const connection = await createSqlConnectionOpener()();

  const rows = await connection.executeSql('SELECT label FROM units WHERE id = ?', ['unit-1']);

  expect(database.prepareAsync).toHaveBeenCalledWith('SELECT label FROM units WHERE id = ?');
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['unit-1']);
  expect(rows).toEqual([['Flat 1']]);
});

test('finalizes a statement that failed', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  const connection = await createSqlConnectionOpener()();

  await expect(connection.executeSql('COMMIT', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('opens the database once for overlapping and later calls', async () => {
  const openSqlConnection = createSqlConnectionOpener();

  await Promise.all([openSqlConnection(), openSqlConnection()]);
  await openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('opens the database again after a failed attempt', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  const openSqlConnection = createSqlConnectionOpener();
  await expect(openSqlConnection()).rejects.toThrow('unable to open');

  const connection = await openSqlConnection();

  expect(await connection.executeSql('SELECT label FROM units', [])).toEqual([['Flat 1']]);
});
