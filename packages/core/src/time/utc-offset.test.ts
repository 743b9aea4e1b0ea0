import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from './duration';
import { resolveZone } from './resolve-zone';
import { getUtcOffsetMs } from './utc-offset';

afterEach(() => {
  vi.restoreAllMocks();
  IANAZone.resetCache();
});

test('a cached offset equals the offset from Intl', () => {
  const zoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instantArbitrary = fc.integer({
    min: Date.parse('2000-01-01'),
    max: Date.parse('2060-01-01'),
  });
  fc.assert(
    fc.property(zoneArbitrary, instantArbitrary, (timeZone, instant) => {
      expect(getUtcOffsetMs(instant, timeZone)).toBe(
        IANAZone.create(timeZone).offset(instant) * MINUTE_MS,
      );
    }),
    { numRuns: 1000 },
  );
});

test('the offset changes at the exact millisecond of a transition', () => {
  const transitionAt = Date.parse('2027-03-28T01:00Z');
  const offsetsMs = [transitionAt - 1, transitionAt].map((instant) =>
    getUtcOffsetMs(instant, 'Europe/Berlin'),
  );
  expect(offsetsMs).toEqual([HOUR_MS, 2 * HOUR_MS]);
});

test('sampling finds a summer time that lasted only a week', () => {
  expect(getUtcOffsetMs(Date.parse('2000-10-08T03:00Z'), 'America/Recife')).toBe(-2 * HOUR_MS);
});

test('a zone id that the runtime rejects resolves through its equivalent id', () => {
  vi.spyOn(IANAZone, 'isValidZone').mockImplementation((zoneId) => zoneId !== 'Asia/Kolkata');
  expect(resolveZone('Asia/Kolkata').name).toBe('Asia/Calcutta');
});

test('an unknown zone id has the offset of the system zone', () => {
  const instant = Date.parse('2027-07-01T12:00Z');
  const expectedMs = -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  expect(getUtcOffsetMs(instant, 'Mars/Olympus_Mons')).toBe(expectedMs);
});
