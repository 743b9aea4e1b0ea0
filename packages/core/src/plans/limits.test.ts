import { expect, test } from 'vitest';
import { canAddVial, canCalculateWithSyringe, getCourseLocks, getFirstVisibleDate } from './limits';

test.each([
  ['free', 1, true],
  ['free', 0.5, false],
  ['free', 0.3, false],
  ['premium', 0.3, true],
] as const)('canCalculateWithSyringe(%s, %d) is %s', (tier, syringeMl, expected) => {
  expect(canCalculateWithSyringe(tier, syringeMl)).toBe(expected);
});

test.each([
  ['free', 0, true],
  ['free', 1, false],
  ['premium', 50, true],
] as const)('canAddVial(%s, %d) is %s', (tier, activeVialCount, expected) => {
  expect(canAddVial(tier, activeVialCount)).toBe(expected);
});

test('the free history is 30 days including today', () => {
  expect(getFirstVisibleDate('free', '2027-03-30')).toBe('2027-03-01');
});

test('the premium history has no limit', () => {
  expect(getFirstVisibleDate('premium', '2027-03-30')).toBeNull();
});

test('premium locks no course', () => {
  expect(getCourseLocks('premium', ['a', 'b'], 'a')).toEqual({
    lockedCourseIds: [],
    needsSelection: false,
  });
});

test('the free tier locks every course except the selected one', () => {
  expect(getCourseLocks('free', ['a', 'b', 'c'], 'b')).toEqual({
    lockedCourseIds: ['a', 'c'],
    needsSelection: false,
  });
});

test.each([null, 'inactive-course'])(
  'with the selection %s, the oldest course stays unlocked',
  (selectedCourseId) => {
    expect(getCourseLocks('free', ['a', 'b'], selectedCourseId)).toEqual({
      lockedCourseIds: ['b'],
      needsSelection: true,
    });
  },
);
