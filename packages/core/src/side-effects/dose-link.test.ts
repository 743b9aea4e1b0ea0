import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../time';
import { findDefaultLinkedDose } from './dose-link';

const AT = Date.parse('2027-02-01T13:00:00Z');

describe('findDefaultLinkedDose', () => {
  it('returns the latest dose that precedes the side effect', () => {
    const doses = [-30, -2, 1, -10].map((hours) => ({ takenAt: AT + hours * HOUR_MS }));
    expect(findDefaultLinkedDose(doses, AT)).toBe(doses[1]);
  });

  it.each([
    ['exactly 48 h earlier', -48 * HOUR_MS],
    ['later in the same minute', MINUTE_MS - 1],
  ])('links a dose taken %s', (_, offsetMs) => {
    const dose = { takenAt: AT + offsetMs };
    expect(findDefaultLinkedDose([dose], AT)).toBe(dose);
  });

  it.each([
    ['more than 48 h earlier', -48 * HOUR_MS - 1],
    ['a minute later', MINUTE_MS],
  ])('ignores a dose taken %s', (_, offsetMs) => {
    expect(findDefaultLinkedDose([{ takenAt: AT + offsetMs }], AT)).toBeNull();
  });
});
