import { describe, expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildLog,
  buildVersion,
  parseTime,
} from '../../test/support/course-builders';
import { HOUR_MS } from '../time';
import { getUsualGapMs } from './dose-days';
import { findShortGapAfterEdit, findShortGapAfterLog } from './short-gap';

const MONDAYS = { type: 'weekly', weekdays: [1] };

test.each([
  { rule: { times: ['23:00', '06:00'] }, expectedHours: 7 },
  { rule: { times: ['08:00', '12:00'] }, expectedHours: 4 },
  { rule: { type: 'weekly', weekdays: [1, 6] }, expectedHours: 48 },
  { rule: { type: 'everyNDays', intervalDays: 3 }, expectedHours: 72 },
  { rule: { type: 'custom', daysOn: 7, daysOff: 7, weekdays: [1] }, expectedHours: 336 },
])('the usual gap of $rule is $expectedHours h', ({ rule, expectedHours }) => {
  expect(getUsualGapMs(buildVersion(rule))).toBe(expectedHours * HOUR_MS);
});

describe('findShortGapAfterEdit', () => {
  const now = parseTime('02-01 09:00');

  test('reports a new weekday that is close to the last log', () => {
    const timeline = buildCourseTimeline(MONDAYS, { logs: [buildLog('02-01 08:00')] });
    const version = buildVersion({ from: '2027-02-02', type: 'weekly', weekdays: [3] });
    expect(findShortGapAfterEdit(timeline, version, now)).toEqual({
      earlierAt: parseTime('02-01 08:00'),
      laterAt: parseTime('02-03 08:00'),
      gapMs: 48 * HOUR_MS,
      usualGapMs: 168 * HOUR_MS,
    });
  });

  test('reports a move east that is close to a dose not yet taken', () => {
    const version = buildVersion({ from: '2027-02-02', timeZone: 'Asia/Tokyo' });
    expect(findShortGapAfterEdit(buildCourseTimeline(), version, now).gapMs).toBe(10 * HOUR_MS);
  });

  test('ignores a gap that the edit does not change', () => {
    const timeline = buildCourseTimeline({}, { logs: [buildLog('02-01 08:30')] });
    const version = buildVersion({ from: '2027-02-02', endDate: '2027-03-01' });
    expect(findShortGapAfterEdit(timeline, version, now)).toBeNull();
  });
});

describe('findShortGapAfterLog', () => {
  function findGap(logs, newLog) {
    return findShortGapAfterLog(buildCourseTimeline(MONDAYS, { logs }), newLog, newLog.takenAt);
  }

  test('reports a late dose that is close to the next one', () => {
    expect(findGap([], buildLog('02-03 08:00', '02-01 08:00'))).toMatchObject({
      laterAt: parseTime('02-08 08:00'),
      gapMs: 120 * HOUR_MS,
    });
  });

  test('measures an early dose from the last log, not from the occurrence that it answers', () => {
    expect(
      findGap([buildLog('02-01 08:00')], buildLog('02-07 08:00', '02-08 08:00')),
    ).toMatchObject({ earlierAt: parseTime('02-01 08:00'), gapMs: 144 * HOUR_MS });
  });

  test('ignores a dose that is on time', () => {
    expect(findGap([], buildLog('02-01 14:00', '02-01 08:00'))).toBeNull();
  });
});
