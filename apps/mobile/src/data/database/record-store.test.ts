import { beforeEach, expect, test, vi } from 'vitest';
import { buildCourse } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { deletionMarkers, syncQueue, vials } from '../schema';
import { deleteRecord, saveRecord } from './record-store';

const { vial } = buildCourse();
let database;
let clock;

beforeEach(async () => {
  ({ database, clock } = await createTestDatabase());
});

const saveVial = (patch = {}) =>
  database.write((transaction) => saveRecord(transaction, 'vial', { ...vial, ...patch }));
const deleteVial = () =>
  database.write((transaction) => deleteRecord(transaction, 'vial', vial.id));
const readTable = (table) => database.read((orm) => orm.select().from(table));

function saveVialThenFail() {
  return database.write(async (transaction) => {
    await saveRecord(transaction, 'vial', buildCourse().vial);
    throw new Error('injected failure');
  });
}

test('a saved record reads back with the current time as updatedAt', async () => {
  await saveVial();
  expect(await readTable(vials)).toEqual([{ ...vial, updatedAt: clock.getNow() }]);
});

test('a record that is saved twice has one queue entry', async () => {
  await saveVial();
  await saveVial({ doseMcg: 500 });
  expect(await readTable(syncQueue)).toMatchObject([{ kind: 'vial', recordId: vial.id }]);
});

test('updatedAt increases when the clock moves backwards', async () => {
  const firstSavedAt = clock.getNow();
  await saveVial();
  clock.setTime(firstSavedAt - 60_000);
  await saveVial({ doseMcg: 500 });
  expect(await readTable(vials)).toMatchObject([{ doseMcg: 500, updatedAt: firstSavedAt + 1 }]);
});

test('an invalid record is rejected', async () => {
  await expect(saveVial({ doseMcg: 0 })).rejects.toThrow('doseMcg');
  expect(await readTable(vials)).toEqual([]);
});

test('a deletion replaces the record with a marker', async () => {
  await saveVial();
  await deleteVial();
  expect(await readTable(vials)).toEqual([]);
  expect(await readTable(deletionMarkers)).toEqual([
    { id: vial.id, kind: 'vial', updatedAt: clock.getNow() + 1 },
  ]);
});

test('saving a deleted id supersedes its marker', async () => {
  await saveVial();
  await deleteVial();
  await saveVial();
  expect(await readTable(deletionMarkers)).toEqual([]);
  expect(await readTable(vials)).toMatchObject([{ updatedAt: clock.getNow() + 2 }]);
});

test('a failed write does not affect a concurrent write', async () => {
  await Promise.allSettled([saveVialThenFail(), saveVial(), saveVialThenFail()]);
  expect(await readTable(vials)).toMatchObject([{ id: vial.id }]);
  expect(await readTable(syncQueue)).toMatchObject([{ recordId: vial.id }]);
});

test('a failed write notifies no subscriber', async () => {
  const listener = vi.fn();
  database.subscribe(listener);
  await expect(saveVialThenFail()).rejects.toThrow('injected failure');
  expect(listener).not.toHaveBeenCalled();
});

test('a commit reports a change to its own course only', async () => {
  const listener = vi.fn();
  database.subscribe(listener);
  await saveVial();
  const [changes] = listener.mock.calls[0];
  expect(changes.hasAnyTopic(['vial'], vial.courseId)).toBe(true);
  expect(changes.hasAnyTopic(['vial'], 'other-course')).toBe(false);
});

test('a foreground read runs before a pending background read', async () => {
  const order = [];
  await Promise.all([
    database.read(async () => order.push('background'), 'background'),
    database.read(async () => order.push('foreground')),
  ]);
  expect(order).toEqual(['foreground', 'background']);
});
