import { describe, expect, test } from 'vitest';
import { readStack } from '../../src/data/vials/stack';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../../test/support/record-builders';
import { createTestDatabase } from '../../test/support/test-database';
import { saveRecordSets } from './record-set';
import {
  generateHeavySample,
  generateTypicalSample,
  ONE_WEEK_DAYS,
  THREE_MONTHS_DAYS,
} from './sample-data';

const OPTIONS = {
  now: Date.parse(DEFAULT_NOW),
  timeZone: DEFAULT_TIME_ZONE,
  dayCount: THREE_MONTHS_DAYS,
};

describe.each([
  { name: 'typical', generateSample: generateTypicalSample, courseCount: 3 },
  { name: 'heavy', generateSample: generateHeavySample, courseCount: 4 },
])('the $name sample', ({ generateSample, courseCount }) => {
  test('is determined by its seed', () => {
    const sample = generateSample({ ...OPTIONS, seed: 2 });
    expect(generateSample({ ...OPTIONS, seed: 2 })).toEqual(sample);
    expect(generateSample({ ...OPTIONS, seed: 3 })).not.toEqual(sample);
  });

  test.each([ONE_WEEK_DAYS, THREE_MONTHS_DAYS])(
    'ends %i days with one active vial per course',
    async (dayCount) => {
      const { database } = await createTestDatabase();
      await saveRecordSets(database, generateSample({ ...OPTIONS, dayCount }));
      const { entries } = await database.read((orm) => readStack(orm, OPTIONS));
      expect(entries.map(({ status }) => status)).toEqual(Array(courseCount).fill('active'));
    },
  );
});
