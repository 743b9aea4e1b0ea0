import { expect, test } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  getWeekStart,
} from './calendar-date';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});

test('getWeekday numbers Monday 1 and Sunday 7', () => {
  expect(['2027-02-01', '2027-02-07'].map(getWeekday)).toEqual([1, 7]);
});

test('getMonthStart does not skip a shorter month', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('getMonthEnd returns the leap day', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test.each([
  { firstWeekday: 1, expected: '2027-02-01' },
  { firstWeekday: 7, expected: '2027-02-07' },
])(
  'getWeekStart of a Sunday is $expected when weeks start on $firstWeekday',
  ({ firstWeekday, expected }) => {
    expect(getWeekStart('2027-02-07', firstWeekday)).toBe(expected);
  },
);
