import { formatWeight } from '@drawline/core/weight';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/support/test-database';
import type { Database } from '../database/database';
import { readWeightEntries, saveWeightEntry, type WeightInput } from './weight-store';

let database: Database;

beforeEach(async () => {
  ({ database } = await createTestDatabase());
});

function readEntries(since = 0, limit = 10) {
  return database.read((orm) => readWeightEntries(orm, since, limit));
}

function addEntry(input: WeightInput) {
  return database.write((transaction) => saveWeightEntry(transaction, null, input));
}

describe('saveWeightEntry', () => {
  it('stores kg from which the typed amount reads back unchanged', async () => {
    let at = 0;
    const amountArbitrary = fc.integer({ min: 4400, max: 45_000 }).map((value) => value / 100);
    await fc.assert(
      fc.asyncProperty(amountArbitrary, fc.constantFrom('kg', 'lb'), async (amount, unit) => {
        await addEntry({ at: ++at, amount, unit });
        const [entry] = await readEntries();
        expect(formatWeight(entry!.kg, unit)).toBe(`${amount} ${unit}`);
      }),
    );
  });

  it('keeps the kg when only the time is edited in the other unit', async () => {
    await addEntry({ at: 1, amount: 180.4, unit: 'lb' });
    const [entry] = await readEntries();
    await database.write((transaction) =>
      saveWeightEntry(transaction, entry!, { at: 2, amount: 81.83, unit: 'kg' }),
    );
    expect(await readEntries()).toMatchObject([{ id: entry!.id, at: 2, kg: 81.828063548 }]);
  });
});

describe('readWeightEntries', () => {
  it.each([
    { since: 2, limit: 10, expectedTimes: [3, 2] },
    { since: 0, limit: 1, expectedTimes: [3] },
  ])('returns the newest $limit from time $since on', async ({ since, limit, expectedTimes }) => {
    for (const at of [2, 1, 3]) await addEntry({ at, amount: 80, unit: 'kg' });
    expect((await readEntries(since, limit)).map(({ at }) => at)).toEqual(expectedTimes);
  });
});
