import { DAY_MS } from '@drawline/core/time';
import { beforeEach, expect, test } from 'vitest';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, DEFAULT_NOW } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import {
  addScheduleVersion,
  pauseCourse,
  resumeCourse,
  skipOccurrence,
  unskipOccurrence,
} from './course-commands';
import { readCourseTimeline } from './course-reads';

const NOW = Date.parse(DEFAULT_NOW);
const { course, schedule, records } = buildCourse();
let database;
let clock;

beforeEach(async () => {
  ({ database, clock } = await createTestDatabase());
  await saveRecordSets(database, [records]);
});

function runCommand(command, ...args) {
  return database.write((transaction) => command(transaction, course.id, ...args));
}

function readTimeline() {
  return database.read((orm) => readCourseTimeline(orm, course.id));
}

test('a version copied from a stored one is added and leaves the original unchanged', async () => {
  await runCommand(addScheduleVersion, { ...schedule, times: ['20:00'] });
  expect((await readTimeline()).versions).toMatchObject([schedule, { times: ['20:00'] }]);
});

test('an added version is the newest even when the clock is behind', async () => {
  clock.setTime(schedule.createdAt - DAY_MS);
  await runCommand(addScheduleVersion, { ...schedule, times: ['20:00'] });
  expect((await readTimeline()).versions.at(-1).times).toEqual(['20:00']);
});

test('resuming ends every open pause and leaves an ended one unchanged', async () => {
  for (const until of [null, NOW + DAY_MS, NOW - DAY_MS]) {
    await runCommand(pauseCourse, { from: NOW - 2 * DAY_MS, until });
  }
  await runCommand(resumeCourse);
  const { pauses } = await readTimeline();
  expect(pauses.map(({ until }) => until).sort()).toEqual([NOW - DAY_MS, NOW, NOW]);
});

test('resuming deletes a pause that has not started', async () => {
  await runCommand(pauseCourse, { from: NOW + DAY_MS, until: null });
  await runCommand(resumeCourse);
  expect((await readTimeline()).pauses).toEqual([]);
});

test('skipping an occurrence twice stores one skip', async () => {
  await runCommand(skipOccurrence, NOW);
  await runCommand(skipOccurrence, NOW);
  expect((await readTimeline()).skips).toEqual([NOW]);
});

test('unskipping removes only that occurrence’s skip', async () => {
  await runCommand(skipOccurrence, NOW);
  await runCommand(skipOccurrence, NOW + DAY_MS);
  await runCommand(unskipOccurrence, NOW);
  expect((await readTimeline()).skips).toEqual([NOW + DAY_MS]);
});
