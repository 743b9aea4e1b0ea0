import { describe, expect, test } from 'vitest';
import { buildVersion, formatTimes, parseTime } from '../../test/support/course-builders';
import { findPreviousOccurrence, listNextOccurrences, listOccurrences } from './occurrences';

describe('listOccurrences', () => {
  test.each([
    { rule: { type: 'daily', endDate: '2027-02-03' }, expectedDays: [1, 2, 3] },
    { rule: { type: 'weekly', weekdays: [7, 3] }, expectedDays: [3, 7, 10, 14] },
    {
      rule: { type: 'everyNDays', intervalDays: 5, startDate: '2027-01-29' },
      expectedDays: [3, 8, 13],
    },
    { rule: { type: 'custom', daysOn: 2, daysOff: 4 }, expectedDays: [1, 2, 7, 8, 13, 14] },
    { rule: { type: 'custom', daysOn: 2, daysOff: 4, weekdays: [1, 6] }, expectedDays: [1, 8, 13] },
  ])('expands $rule', ({ rule, expectedDays }) => {
    const occurrences = listOccurrences([buildVersion(rule)], '2027-02-01', '2027-02-14');
    expect(occurrences.map(({ date }) => Number(date.slice(8)))).toEqual(expectedDays);
  });

  test.each(['weekly', 'everyNDays', 'custom'])(
    'never reads an incomplete %s rule as daily',
    (type) => {
      expect(listOccurrences([buildVersion({ type })], '2027-02-01', '2027-02-14')).toEqual([]);
    },
  );

  test('merges two times that a clock change puts on one instant', () => {
    const versions = [buildVersion({ times: ['03:30', '02:30'] })];
    expect(formatTimes(listOccurrences(versions, '2027-03-14', '2027-03-14'))).toEqual([
      '03-14 03:30',
    ]);
  });

  test('gives an instant that two dates share to the earlier date', () => {
    const versions = [
      buildVersion({ times: ['20:00'] }),
      buildVersion({ from: '2027-02-02', timeZone: 'Asia/Tokyo', times: ['10:00'] }),
    ];
    expect(listOccurrences(versions, '2027-02-01', '2027-02-02')).toMatchObject([
      { date: '2027-02-01' },
    ]);
    expect(listOccurrences(versions, '2027-02-02', '2027-02-02')).toEqual([]);
  });

  test('lets a newer version override an older one that applies from a later date', () => {
    const versions = [
      buildVersion(),
      buildVersion({ from: '2027-02-03', times: ['09:00'] }),
      buildVersion({ from: '2027-02-02', times: ['10:00'] }),
    ];
    expect(formatTimes(listOccurrences(versions, '2027-02-01', '2027-02-03'))).toEqual([
      '02-01 08:00',
      '02-02 10:00',
      '02-03 10:00',
    ]);
  });
});

describe('listNextOccurrences', () => {
  test('excludes an occurrence at the given instant', () => {
    expect(formatTimes(listNextOccurrences([buildVersion()], parseTime('02-01 08:00'), 2))).toEqual(
      ['02-02 08:00', '02-03 08:00'],
    );
  });

  test('finds a dose that is a year away', () => {
    const versions = [buildVersion({ type: 'everyNDays', intervalDays: 365 })];
    expect(listNextOccurrences(versions, parseTime('02-02 08:00'), 1)).toMatchObject([
      { date: '2028-02-01' },
    ]);
  });

  test('returns nothing when the weekdays never fall on a day on', () => {
    const versions = [buildVersion({ type: 'custom', daysOn: 1, daysOff: 6, weekdays: [2] })];
    expect(listNextOccurrences(versions, parseTime('01-01 00:00'), 1)).toEqual([]);
  });
});

describe('findPreviousOccurrence', () => {
  test('finds the last dose of a schedule that ended months ago', () => {
    const versions = [buildVersion({ endDate: '2027-02-03' })];
    expect(findPreviousOccurrence(versions, parseTime('12-01 08:00'))).toMatchObject({
      date: '2027-02-03',
    });
  });

  test('returns null before the first dose', () => {
    expect(findPreviousOccurrence([buildVersion()], parseTime('02-01 07:59'))).toBeNull();
  });
});
