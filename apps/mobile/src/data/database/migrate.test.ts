import { expect, test, vi } from 'vitest';
import { createInMemorySqlite } from '../../../test/support/sql-js';
import { createTestDatabase } from '../../../test/support/test-database';
import { openDatabase } from './database';
import { migrateDatabase, UnsupportedFormatError } from './migrate';

const FIRST_SCRIPT = 'CREATE TABLE first_table (id);';
const TABLE_NAMES_QUERY = 'SELECT name FROM sqlite_master ORDER BY name';

test('only pending migrations are applied', async () => {
  const connection = await (await createInMemorySqlite()).openConnection();
  await migrateDatabase(connection, [FIRST_SCRIPT]);

  await migrateDatabase(connection, [FIRST_SCRIPT, 'CREATE TABLE second_table (id);']);

  expect(await connection.executeStatement(TABLE_NAMES_QUERY, [])).toEqual([
    ['first_table'],
    ['second_table'],
  ]);
});

test('a migration that fails partway is rolled back', async () => {
  const connection = await (await createInMemorySqlite()).openConnection();

  const migration = migrateDatabase(connection, [
    FIRST_SCRIPT,
    'CREATE TABLE second_table (id); INVALID SQL;',
  ]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.executeStatement(TABLE_NAMES_QUERY, [])).toEqual([['first_table']]);
  expect(await connection.executeStatement('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database from a newer release is refused and left unchanged', async () => {
  const services = await createTestDatabase();
  const connection = await services.sqlite.openConnection();
  await connection.executeScript('PRAGMA user_version = 999');
  const originalBytes = Buffer.from(services.sqlite.exportFile());

  await expect(openDatabase(services)).rejects.toThrow(UnsupportedFormatError);
  expect(originalBytes.equals(services.sqlite.exportFile())).toBe(true);
});

test('a corrupt file is refused before any write', async () => {
  const connection = await (
    await createInMemorySqlite(Buffer.alloc(4096, 'corrupt'))
  ).openConnection();
  const executeScript = vi.spyOn(connection, 'executeScript');

  await expect(migrateDatabase(connection, [FIRST_SCRIPT])).rejects.toThrow('not a database');
  expect(executeScript).not.toHaveBeenCalled();
});
