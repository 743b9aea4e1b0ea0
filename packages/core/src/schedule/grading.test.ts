import { describe, expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  formatTimes,
  parseTime,
} from '../../test/support/course-builders';
import {
  findNextOpenOccurrence,
  listCurrentOccurrences,
  listGradedOccurrences,
  listOpenOccurrences,
} from './grading';
import { findPauseAt } from './pauses';

describe('pauses', () => {
  test('an archived course is excused from the moment of archival', () => {
    const timeline = buildCourseTimeline({}, { archivedAt: parseTime('02-02 08:00') });
    const occurrences = listGradedOccurrences(
      timeline,
      '2027-02-01',
      '2027-02-03',
      parseTime('02-09 08:00'),
    );
    expect(occurrences.map(({ state }) => state)).toEqual(['missed', 'excused', 'excused']);
  });

  test('overlapping and adjacent pauses form one interval', () => {
    const pauses = [
      { from: parseTime('02-05 00:00'), until: parseTime('02-07 00:00') },
      { from: parseTime('02-01 00:00'), until: parseTime('02-05 00:00') },
      { from: parseTime('02-02 00:00'), until: parseTime('02-03 00:00') },
    ];
    expect(findPauseAt({ pauses, archivedAt: null }, parseTime('02-04 00:00'))).toEqual({
      from: parseTime('02-01 00:00'),
      until: parseTime('02-07 00:00'),
    });
  });
});

describe('open occurrences', () => {
  const timeline = buildCourseTimeline(
    {},
    {
      logs: [buildLog('02-01 19:00', '02-02 08:00')],
      skips: [parseTime('02-03 08:00')],
      pauses: [{ from: parseTime('02-04 00:00'), until: parseTime('06-01 00:00') }],
    },
  );

  test('exclude answered, skipped and paused ones, and include one that is 6 h overdue', () => {
    const occurrences = listOpenOccurrences(
      timeline,
      parseTime('02-01 14:00'),
      parseTime('06-01 08:00'),
    );
    expect(formatTimes(occurrences)).toEqual(['02-01 08:00', '06-01 08:00']);
  });

  test('resume after a long pause', () => {
    expect(findNextOpenOccurrence(timeline, parseTime('02-01 20:00')).at).toBe(
      parseTime('06-01 08:00'),
    );
  });

  test('end at a pause without end', () => {
    const paused = buildCourseTimeline(
      {},
      { pauses: [{ from: parseTime('02-02 00:00'), until: null }] },
    );
    expect(findNextOpenOccurrence(paused, parseTime('02-01 09:00'))).toBeNull();
  });
});

describe('listCurrentOccurrences', () => {
  test.each([
    { now: '02-02 05:00', expected: ['02-01 23:00', '02-02 23:00'] },
    { now: '02-02 05:01', expected: ['02-02 23:00'] },
  ])('keeps the previous night’s dose only while it is open, at $now', ({ now, expected }) => {
    const timeline = buildCourseTimeline({ times: ['23:00'] });
    expect(formatTimes(listCurrentOccurrences(timeline, buildDeviceTime(now)))).toEqual(expected);
  });

  test('includes a dose from before set-up on the first day', () => {
    const timeline = buildCourseTimeline({}, { setUpAt: parseTime('02-01 15:00') });
    expect(listCurrentOccurrences(timeline, buildDeviceTime('02-01 16:00'))).toMatchObject([
      { state: 'excused' },
    ]);
  });

  test('omits a paused dose unless it was taken', () => {
    const history = {
      pauses: [{ from: parseTime('02-01 00:00'), until: null }],
      logs: [buildLog('02-01 08:00')],
    };
    const timeline = buildCourseTimeline({ times: ['08:00', '20:00'] }, history);
    expect(formatTimes(listCurrentOccurrences(timeline, buildDeviceTime('02-01 09:00')))).toEqual([
      '02-01 08:00',
    ]);
  });

  test('includes a dose dated tomorrow that falls on the device’s today', () => {
    const timeline = buildCourseTimeline({ timeZone: 'Asia/Tokyo' });
    const occurrences = listCurrentOccurrences(timeline, buildDeviceTime('02-02 09:00'));
    expect(occurrences.map(({ date }) => date)).toEqual(['2027-02-02', '2027-02-03']);
  });
});
