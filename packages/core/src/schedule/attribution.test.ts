import { describe, expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  formatTimes,
  parseTime,
} from '../../test/support/course-builders';
import {
  findNearbyLog,
  findQuickLogOccurrence,
  getDefaultAttribution,
  listAttributionChoices,
} from './attribution';

const MONDAYS = { type: 'weekly', weekdays: [1] };
const unanswered = buildCourseTimeline(MONDAYS);
const answered = buildCourseTimeline(MONDAYS, { logs: [buildLog('02-01 08:00')] });

describe('getDefaultAttribution', () => {
  test('selects an occurrence that is 6 h ahead', () => {
    expect(getDefaultAttribution(unanswered, parseTime('02-08 02:00'))).toMatchObject({
      occurrence: { date: '2027-02-08' },
    });
  });

  test('asks when the next occurrence is nearer than the last', () => {
    expect(getDefaultAttribution(unanswered, parseTime('02-04 20:01'))).toEqual({ kind: 'ask' });
  });

  test('asks before the first occurrence', () => {
    expect(getDefaultAttribution(unanswered, parseTime('01-20 08:00'))).toEqual({ kind: 'ask' });
  });

  test('selects the last occurrence when the next is no nearer', () => {
    expect(getDefaultAttribution(unanswered, parseTime('02-04 20:00'))).toMatchObject({
      occurrence: { date: '2027-02-01' },
    });
  });

  test('is extra when the nearer, last occurrence is answered', () => {
    expect(getDefaultAttribution(answered, parseTime('02-02 08:00'))).toEqual({ kind: 'extra' });
  });

  test('is extra when there is nothing to choose from', () => {
    expect(getDefaultAttribution(answered, parseTime('02-01 07:00'))).toEqual({ kind: 'extra' });
  });
});

describe('listAttributionChoices', () => {
  test('offers the last and the next occurrence', () => {
    expect(formatTimes(listAttributionChoices(unanswered, parseTime('02-06 08:00')))).toEqual([
      '02-01 08:00',
      '02-08 08:00',
    ]);
  });

  test('omits an answered occurrence', () => {
    expect(formatTimes(listAttributionChoices(answered, parseTime('02-06 08:00')))).toEqual([
      '02-08 08:00',
    ]);
  });

  test('offers every occurrence within 6 h once', () => {
    const timeline = buildCourseTimeline({ times: ['08:00', '10:00', '12:00'] });
    expect(formatTimes(listAttributionChoices(timeline, parseTime('02-01 11:00')))).toEqual([
      '02-01 08:00',
      '02-01 10:00',
      '02-01 12:00',
    ]);
  });
});

describe('findQuickLogOccurrence', () => {
  const nightly = buildCourseTimeline({ times: ['23:00'] });

  test('prefers an occurrence within 6 h to today’s', () => {
    expect(findQuickLogOccurrence(nightly, buildDeviceTime('02-02 00:20')).date).toBe('2027-02-01');
  });

  test('falls back to today’s nearest occurrence', () => {
    expect(findQuickLogOccurrence(nightly, buildDeviceTime('02-02 06:00')).date).toBe('2027-02-02');
  });

  test('returns null on a rest day', () => {
    expect(findQuickLogOccurrence(unanswered, buildDeviceTime('02-02 08:00'))).toBeNull();
  });
});

test.each([
  { takenAt: '02-01 02:00', expected: true },
  { takenAt: '02-01 14:00', expected: true },
  { takenAt: '02-01 14:01', expected: false },
])('findNearbyLog finds an 08:00 log from $takenAt: $expected', ({ takenAt, expected }) => {
  expect(findNearbyLog(answered, parseTime(takenAt)) !== null).toBe(expected);
});
