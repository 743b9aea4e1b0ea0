import { expect, it } from 'vitest';
import { isExpiringSoon } from './expiry';

it.each([
  ['2027-02-06', false],
  ['2027-02-07', true],
  ['2027-02-10', true],
  ['2027-02-11', false],
])('isExpiringSoon for an expiry on 2027-02-10 is, on %s, %s', (today, expected) => {
  expect(isExpiringSoon('2027-02-10', today)).toBe(expected);
});
