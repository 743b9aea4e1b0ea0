import { describe, expect, it } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  parseTime,
} from '../../test/support/course-builders';
import type { CourseTimeline } from '../schedule';
import { getCourseAgenda } from './agenda';

function getDueAt(timeline: CourseTimeline, time: string) {
  return getCourseAgenda(timeline, buildDeviceTime(time)).dueOccurrence?.at ?? null;
}

describe('dueOccurrence', () => {
  it.each(['02-01 02:00', '02-01 14:00'])('is the 08:00 dose at %s', (time) => {
    expect(getDueAt(buildCourseTimeline(), time)).toBe(parseTime('02-01 08:00'));
  });

  it.each(['02-01 01:59', '02-01 14:01'])('is null outside the tolerance at %s', (time) => {
    expect(getDueAt(buildCourseTimeline(), time)).toBeNull();
  });

  it('is the nearer of two doses within the tolerance', () => {
    const timeline = buildCourseTimeline({ times: ['08:00', '12:00'] });
    expect(getDueAt(timeline, '02-01 11:00')).toBe(parseTime('02-01 12:00'));
  });

  it('is the previous date’s dose after midnight', () => {
    const timeline = buildCourseTimeline({ times: ['22:00'] });
    expect(getDueAt(timeline, '02-02 00:30')).toBe(parseTime('02-01 22:00'));
  });

  it('is an excused dose from just before set-up', () => {
    const timeline = buildCourseTimeline({}, { setUpAt: parseTime('02-01 09:00') });
    expect(getDueAt(timeline, '02-01 09:05')).toBe(parseTime('02-01 08:00'));
  });

  it.each([
    ['taken 13 hours early', { logs: [buildLog('02-01 19:00', '02-02 08:00')] }],
    ['skipped', { skips: [parseTime('02-02 08:00')] }],
    ['paused', { pauses: [{ from: parseTime('02-01 12:00'), until: null }] }],
  ])('is null for a dose that is %s', (_, history) => {
    expect(getDueAt(buildCourseTimeline({}, history), '02-02 08:00')).toBeNull();
  });
});
