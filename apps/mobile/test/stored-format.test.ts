import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readHealthState } from '../src/data/health/health-sync-store';
import { readSettings } from '../src/data/settings/settings-store';
import { readSyncState } from '../src/data/sync/sync-state';
import { readStack } from '../src/data/vials/stack';
import expectedRows from './fixtures/format-1.json';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './support/record-builders';
import { createTestDatabase, readAllRows } from './support/test-database';

// Release 1.0.0 wrote this file, with rows in every table. It must never be regenerated.
async function openFormat1Database() {
  const fileBytes = readFileSync(new URL('fixtures/format-1.sqlite', import.meta.url));
  return (await createTestDatabase(fileBytes)).database;
}

test('a format 1 database opens with every row intact', async () => {
  expect(await readAllRows(await openFormat1Database())).toMatchObject(expectedRows);
});

test.each([
  ['settings', readSettings],
  ['syncState', readSyncState],
  ['healthState', readHealthState],
])('the %s of a format 1 database parses without loss', async (key, readState) => {
  const database = await openFormat1Database();
  const expectedState = expectedRows.local_state.find((row) => row.key === key).value;
  expect(await database.read(readState)).toMatchObject(expectedState);
});

test('the vials of a format 1 database keep their levels', async () => {
  const database = await openFormat1Database();
  const deviceTime = { now: Date.parse(DEFAULT_NOW), timeZone: DEFAULT_TIME_ZONE };
  const { entries } = await database.read((orm) => readStack(orm, deviceTime));
  expect(entries.map(({ remainingMl }) => remainingMl.toString())).toEqual(['1.7', '3']);
});
