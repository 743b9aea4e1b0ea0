import { expect, test } from 'vitest';
import { getDayStart, toInstant, toLocalDateTime } from './time-zone';

test.each([
  [
    'a skipped time forward by the gap',
    'America/New_York',
    '2027-03-14',
    '02:30',
    '2027-03-14T03:30-04:00',
  ],
  ['a half-hour gap', 'Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-03T02:45+11:00'],
  [
    'a skipped date to the next one',
    'Pacific/Apia',
    '2011-12-30',
    '08:00',
    '2011-12-31T08:00+14:00',
  ],
  [
    'a repeated time to its first instant',
    'America/New_York',
    '2027-11-07',
    '01:30',
    '2027-11-07T01:30-04:00',
  ],
  [
    'the first time after a repeated hour',
    'America/New_York',
    '2027-11-07',
    '02:00',
    '2027-11-07T02:00-05:00',
  ],
  ['a quarter-hour offset', 'Asia/Kathmandu', '2027-02-01', '00:00', '2027-02-01T00:00+05:45'],
])('toInstant resolves %s', (_name, timeZone, date, time, expected) => {
  expect(toInstant({ date, time }, timeZone)).toBe(Date.parse(expected));
});

test('getDayStart is 01:00 on a date whose midnight is skipped', () => {
  expect(getDayStart('2024-09-08', 'America/Santiago')).toBe(Date.parse('2024-09-08T01:00-03:00'));
});

test('toLocalDateTime truncates to the minute', () => {
  const instant = Date.parse('2027-02-01T23:59:59.999+09:00');
  expect(toLocalDateTime(instant, 'Asia/Tokyo')).toEqual({ date: '2027-02-01', time: '23:59' });
});
