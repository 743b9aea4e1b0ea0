import { describe, expect, it } from 'vitest';
import { findVialInUse } from './vial-in-use';

const VIALS = [
  { id: 'second', createdAt: 200 },
  { id: 'first', createdAt: 100 },
];

describe('findVialInUse', () => {
  it.each([
    ['first', 'before any was created', 50],
    ['first', 'until it is replaced', 199],
    ['second', 'from the instant of the replacement', 200],
  ])('returns the %s vial %s', (expectedId, _name, instant) => {
    expect(findVialInUse(VIALS, instant)?.id).toBe(expectedId);
  });
});
