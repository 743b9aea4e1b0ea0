import { randomUUID } from 'node:crypto';
import {
  findNearbyLog,
  findNextOpenOccurrence,
  findQuickLogOccurrence,
  findShortGapAfterEdit,
  findShortGapAfterLog,
  getDefaultAttribution,
  listAttributionChoices,
  listCurrentOccurrences,
  listOccurrences,
  listOpenOccurrences,
  planScheduleEdit,
  planTimeZoneMove,
} from '@drawline/core/schedule';
import { DAY_MS, HOUR_MS } from '@drawline/core/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  deviceTimeArbitrary,
  historyArbitrary,
  versionArbitrary,
} from '../../../../../packages/core/test/support/course-arbitraries';
import { saveRecordSets } from '../../../dev/sample-data/record-set';
import { buildCourse, buildDoseLog, DEFAULT_NOW } from '../../../test/support/record-builders';
import { createTestDatabase } from '../../../test/support/test-database';
import { readNamedCourses } from './course-list';
import { readCourseSchedule, readCourseTimeline, readCourseWindow } from './course-reads';

/** Stores `history` as a new course, and reads both its window at `instant` and its whole timeline. */
async function storeAndRead(
  database,
  { setUpAt = 0, versions, pauses = [], skips = [], logs },
  instant,
) {
  const { course, vial } = buildCourse();
  const addIds = (record) => ({ ...record, id: randomUUID(), courseId: course.id });
  await saveRecordSets(database, [
    {
      course: [{ ...course, setUpAt }],
      scheduleVersion: versions.map((version, index) => addIds({ ...version, createdAt: index })),
      pause: pauses.map(addIds),
      skip: skips.map((scheduledFor) => addIds({ scheduledFor })),
      doseLog: logs.map((log) => buildDoseLog(vial, DEFAULT_NOW, log)),
    },
  ]);
  return database.read(async (orm) => ({
    window: await readCourseWindow(orm, course.id, instant),
    whole: await readCourseTimeline(orm, course.id),
  }));
}

async function readFromRecords(recordSets, read) {
  const { database } = await createTestDatabase();
  await saveRecordSets(database, recordSets);
  return database.read(read);
}

describe('readCourseWindow', () => {
  function getAnswers(timeline, rule, deviceTime) {
    const { now } = deviceTime;
    const version = planScheduleEdit(timeline, rule, deviceTime);
    return {
      current: listCurrentOccurrences(timeline, deviceTime).map((occurrence) => ({
        ...occurrence,
        log: occurrence.log?.id,
      })),
      open: listOpenOccurrences(timeline, now, now + 14 * DAY_MS),
      nextOpen: findNextOpenOccurrence(timeline, now),
      attribution: getDefaultAttribution(timeline, now),
      choices: listAttributionChoices(timeline, now),
      quickLog: findQuickLogOccurrence(timeline, deviceTime),
      nearbyLogId: findNearbyLog(timeline, now)?.id,
      gapAfterLog: findShortGapAfterLog(timeline, { takenAt: now, scheduledFor: null }, now),
      version,
      gapAfterEdit: findShortGapAfterEdit(timeline, version, now),
      move: planTimeZoneMove(timeline, deviceTime),
    };
  }

  test('gives the same answers as the whole history', async () => {
    const { database } = await createTestDatabase();
    const property = fc.asyncProperty(
      historyArbitrary,
      versionArbitrary,
      deviceTimeArbitrary,
      fc.nat(24),
      async (history, rule, deviceTime, ageHours) => {
        const { window, whole } = await storeAndRead(
          database,
          history,
          deviceTime.now - ageHours * HOUR_MS,
        );
        expect(getAnswers(window, rule, deviceTime)).toEqual(getAnswers(whole, rule, deviceTime));
      },
    );
    await fc.assert(property, { numRuns: 150 });
  });

  test('follows a chain of displaced logs back to its start', async () => {
    const { database } = await createTestDatabase();
    const versions = [
      buildCourse({ schedule: { times: ['00:00', '06:00', '12:00', '18:00'] } }).schedule,
    ];
    const logs = listOccurrences(versions, '2027-02-01', '2027-02-28').map(({ at }) => ({
      takenAt: at,
    }));
    const lastTakenAt = logs.at(-1).takenAt;
    // The duplicate takes the second occurrence, which moves every later log on by one.
    const { window } = await storeAndRead(
      database,
      { versions, logs: [logs[0], ...logs] },
      lastTakenAt,
    );
    expect(window.logByOccurrenceAt.get(lastTakenAt + 6 * HOUR_MS).takenAt).toBe(lastTakenAt);
  });

  test('includes the latest log after weeks of missed doses', async () => {
    const { database } = await createTestDatabase();
    const takenAt = Date.parse(DEFAULT_NOW);
    const history = { versions: [buildCourse().schedule], logs: [{ takenAt }] };
    const { window } = await storeAndRead(database, history, takenAt + 20 * DAY_MS);
    expect(window.logs).toMatchObject([{ takenAt }]);
  });

  test('reads only the last week of a year of logs', async () => {
    const { database } = await createTestDatabase();
    const versions = [buildCourse().schedule];
    const logs = listOccurrences(versions, '2027-02-01', '2028-02-01').map(({ at }) => ({
      takenAt: at,
      scheduledFor: at,
    }));
    const { window } = await storeAndRead(database, { versions, logs }, logs.at(-1).takenAt);
    expect(window.logs.length).toBeLessThanOrEqual(7);
  });
});

describe('readCourseSchedule', () => {
  const { course, vial, schedule, records } = buildCourse();
  const archive = {
    id: randomUUID(),
    courseId: course.id,
    vialId: vial.id,
    archivedAt: Date.parse(DEFAULT_NOW),
  };
  const readSchedule = (orm) => readCourseSchedule(orm, course.id);

  test('is archived when the last vial is', async () => {
    const { archivedAt } = await readFromRecords(
      [records, { vialArchive: [archive] }],
      readSchedule,
    );
    expect(archivedAt).toBe(archive.archivedAt);
  });

  test('is not archived when the archived vial has a successor', async () => {
    const successor = { ...vial, id: randomUUID(), previousVialId: vial.id };
    const { archivedAt } = await readFromRecords(
      [records, { vial: [successor], vialArchive: [archive] }],
      readSchedule,
    );
    expect(archivedAt).toBeNull();
  });

  test('takes setUpAt from the first version until the course record arrives', async () => {
    const { setUpAt } = await readFromRecords([{ scheduleVersion: [schedule] }], readSchedule);
    expect(setUpAt).toBe(schedule.createdAt);
  });
});

test('readNamedCourses names a course after its newest vial', async () => {
  const { course, vial, records } = buildCourse();
  const successor = {
    ...vial,
    id: randomUUID(),
    previousVialId: vial.id,
    customName: 'Renamed',
    createdAt: vial.createdAt + 1,
  };
  expect(await readFromRecords([{ vial: [successor] }, records], readNamedCourses)).toEqual([
    { id: course.id, name: 'Renamed' },
  ]);
});
