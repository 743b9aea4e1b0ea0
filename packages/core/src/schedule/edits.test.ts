import { describe, expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  buildVersion,
  formatTimes,
  parseTime,
} from '../../test/support/course-builders';
import {
  appendVersions,
  planCountFromLateDose,
  planScheduleEdit,
  planStartCorrection,
  planTimeZoneMove,
} from './edits';
import { listOccurrences } from './occurrences';

describe('planScheduleEdit', () => {
  function getEffectiveDate(timeline, time, now) {
    return planScheduleEdit(timeline, buildVersion({ times: [time] }), buildDeviceTime(now)).from;
  }

  test('applies today while the dose is open and the new time is ahead', () => {
    expect(getEffectiveDate(buildCourseTimeline(), '20:00', '02-03 09:00')).toBe('2027-02-03');
  });

  test('applies tomorrow when the new time has passed', () => {
    expect(getEffectiveDate(buildCourseTimeline(), '06:00', '02-03 07:00')).toBe('2027-02-04');
  });

  test('applies tomorrow when today’s dose is scored', () => {
    expect(getEffectiveDate(buildCourseTimeline(), '20:00', '02-03 14:01')).toBe('2027-02-04');
  });

  test('applies after a later dose that was taken early', () => {
    const timeline = buildCourseTimeline({}, { logs: [buildLog('02-03 07:00', '02-04 08:00')] });
    expect(getEffectiveDate(timeline, '20:00', '02-03 07:30')).toBe('2027-02-05');
  });

  test('accepts a time in the past on the day of set-up', () => {
    const timeline = buildCourseTimeline({}, { setUpAt: parseTime('02-01 15:00') });
    expect(getEffectiveDate(timeline, '06:00', '02-01 15:05')).toBe('2027-02-01');
  });

  test('does not let a new time take the log of the previous night’s dose', () => {
    const timeline = buildCourseTimeline({ times: ['22:00'] }, { logs: [buildLog('02-02 00:20')] });
    expect(getEffectiveDate(timeline, '01:00', '02-02 00:30')).toBe('2027-02-03');
  });
});

describe('planStartCorrection', () => {
  const timeline = appendVersions(buildCourseTimeline(), [
    buildVersion({ from: '2027-02-03', times: ['20:00'] }),
  ]);

  test.each([
    {
      startDate: '2027-01-31',
      expected: ['01-31 08:00', '02-01 08:00', '02-02 08:00', '02-03 20:00'],
    },
    { startDate: '2027-02-02', expected: ['02-02 08:00', '02-03 20:00'] },
  ])(
    'moves the start to $startDate and keeps the times of each date',
    ({ startDate, expected }) => {
      const { versions } = appendVersions(timeline, planStartCorrection(timeline, startDate));
      expect(formatTimes(listOccurrences(versions, '2027-01-01', '2027-02-03'))).toEqual(expected);
    },
  );
});

describe('planCountFromLateDose', () => {
  const EVERY_3_DAYS = { type: 'everyNDays', intervalDays: 3 };

  function planAfterLog(rule, takenAt, now = takenAt) {
    const log = buildLog(takenAt, '02-04 08:00');
    return planCountFromLateDose(
      buildCourseTimeline(rule, { logs: [log] }),
      log.id,
      buildDeviceTime(now),
    );
  }

  test('counts from the day of the late dose without adding a dose to that day', () => {
    const versions = [buildVersion(EVERY_3_DAYS), planAfterLog(EVERY_3_DAYS, '02-05 07:00')];
    expect(formatTimes(listOccurrences(versions, '2027-02-04', '2027-02-11'))).toEqual([
      '02-04 08:00',
      '02-08 08:00',
      '02-11 08:00',
    ]);
  });

  test('offers nothing for a dose that was late on its own day', () => {
    expect(planAfterLog(EVERY_3_DAYS, '02-04 20:00')).toBeNull();
  });

  test('offers nothing for a weekly schedule', () => {
    expect(planAfterLog({ type: 'weekly', weekdays: [4] }, '02-05 08:00')).toBeNull();
  });

  test('offers nothing when the next dose would follow the last day', () => {
    expect(planAfterLog({ ...EVERY_3_DAYS, endDate: '2027-02-07' }, '02-05 08:00')).toBeNull();
  });

  test('offers nothing when the next dose would already be past', () => {
    expect(planAfterLog(EVERY_3_DAYS, '02-05 08:00', '02-09 08:00')).toBeNull();
  });
});

describe('planTimeZoneMove', () => {
  test('moves the same times to the device’s zone', () => {
    const version = planTimeZoneMove(
      buildCourseTimeline(),
      buildDeviceTime('02-05 12:00', 'Asia/Tokyo'),
    );
    expect(version).toEqual(buildVersion({ from: '2027-02-06', timeZone: 'Asia/Tokyo' }));
  });

  test('returns null for another zone with the same clock', () => {
    expect(
      planTimeZoneMove(buildCourseTimeline(), buildDeviceTime('02-05 12:00', 'America/Toronto')),
    ).toBeNull();
  });

  test('returns null for a schedule that has ended', () => {
    const timeline = buildCourseTimeline({ endDate: '2027-02-02' });
    expect(planTimeZoneMove(timeline, buildDeviceTime('02-05 12:00', 'Asia/Tokyo'))).toBeNull();
  });
});
