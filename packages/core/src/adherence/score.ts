import { clamp } from 'es-toolkit/math';
import { MAX_RECORD_DATE } from '../records';
import { isScored, sliceByInstant } from '../schedule';
import {
  addDays,
  type CalendarDate,
  DAY_MS,
  type DeviceTime,
  type EpochMs,
  getToday,
} from '../time';
import type { Outcome } from './outcomes';

export interface AdherenceRatio {
  metCount: number;
  scoredCount: number;
  /** Null when nothing is scored. */
  percent: number | null;
}

export interface AdherenceScore {
  days7: AdherenceRatio;
  days30: AdherenceRatio;
  streak: number;
  bestStreak: number;
}

/** Rounds half up, but returns 100 only if all are met and 0 only if none is. */
export function getPercent(metCount: number, scoredCount: number): number | null {
  if (scoredCount === 0) return null;
  if (metCount === 0) return 0;
  if (metCount === scoredCount) return 100;
  return clamp(Math.round((100 * metCount) / scoredCount), 1, 99);
}

/** Counts the scored outcomes dated `firstDate` to `lastDate` inclusive. `outcomes` must be in time order. */
export function calculateRatio(
  outcomes: readonly Outcome[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  now: EpochMs,
): AdherenceRatio {
  // In every zone, a date lies within one day of the same UTC date.
  const startAt = Date.parse(firstDate) - DAY_MS;
  const endAt = Date.parse(lastDate) + 2 * DAY_MS;
  const scored = sliceByInstant(outcomes, startAt, endAt).filter(
    (outcome) => outcome.date >= firstDate && outcome.date <= lastDate && isScored(outcome, now),
  );
  const metCount = scored.filter(({ state }) => state === 'met').length;
  return { metCount, scoredCount: scored.length, percent: getPercent(metCount, scored.length) };
}

/** `outcomes` must be in the order of `listOutcomes` or `mergeOutcomes`. */
export function scoreAdherence(
  outcomes: readonly Outcome[],
  deviceTime: DeviceTime,
): AdherenceScore {
  const { now } = deviceTime;
  let streak = 0;
  let bestStreak = 0;
  for (const outcome of outcomes) {
    if (outcome.state === 'met') streak += 1;
    else if (isScored(outcome, now)) streak = 0;
    bestStreak = Math.max(bestStreak, streak);
  }

  function calculateRecentRatio(dayCount: number): AdherenceRatio {
    const firstDate = addDays(getToday(deviceTime), 1 - dayCount);
    return calculateRatio(outcomes, firstDate, MAX_RECORD_DATE, now);
  }

  return { days7: calculateRecentRatio(7), days30: calculateRecentRatio(30), streak, bestStreak };
}
