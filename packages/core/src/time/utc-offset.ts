import { memoize } from 'es-toolkit/function';
import type { Zone } from 'luxon';
import { DAY_MS, type EpochMs, floorToMinute, MINUTE_MS } from './duration';
import { resolveZone } from './resolve-zone';

/** Shorter than the interval between any two transitions of one zone since 2000. */
const SAMPLE_INTERVAL_MS = 6 * DAY_MS;

/** Returns the first minute in (`startAt`, `endAt`] that has the offset of `endAt`. */
function findTransition(zone: Zone, startAt: EpochMs, endAt: EpochMs): EpochMs {
  const endOffset = zone.offset(endAt);
  let lowerBound = startAt;
  let upperBound = endAt;
  while (upperBound - lowerBound > MINUTE_MS) {
    const midpoint = floorToMinute((lowerBound + upperBound) / 2);
    if (zone.offset(midpoint) === endOffset) upperBound = midpoint;
    else lowerBound = midpoint;
  }
  return upperBound;
}

// Intl calls dominate the cost of a schedule, so offsets are sampled and only transitions are searched.
const getOffsetLookup = memoize((timeZone: string): ((instant: EpochMs) => number) => {
  const zone = resolveZone(timeZone);
  const getSampleOffsetMs = memoize((index: number) =>
    Math.round(zone.offset(index * SAMPLE_INTERVAL_MS) * MINUTE_MS),
  );
  const getTransition = memoize((index: number) =>
    findTransition(zone, index * SAMPLE_INTERVAL_MS, (index + 1) * SAMPLE_INTERVAL_MS),
  );
  return (instant) => {
    const index = Math.floor(instant / SAMPLE_INTERVAL_MS);
    const startOffsetMs = getSampleOffsetMs(index);
    const endOffsetMs = getSampleOffsetMs(index + 1);
    if (startOffsetMs === endOffsetMs) return startOffsetMs;
    return instant < getTransition(index) ? startOffsetMs : endOffsetMs;
  };
});

export function getUtcOffsetMs(instant: EpochMs, timeZone: string): number {
  return getOffsetLookup(timeZone)(instant);
}
