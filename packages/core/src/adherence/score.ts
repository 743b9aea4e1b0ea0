import { clamp } from 'es-toolkit/math';
import { isScored } from '../schedule';
import { addDays, type DeviceTime, getToday } from '../time';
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
function getPercent(metCount: number, scoredCount: number): number | null {
  if (scoredCount === 0) return null;
  if (metCount === 0) return 0;
  if (metCount === scoredCount) return 100;
  return clamp(Math.round((100 * metCount) / scoredCount), 1, 99);
}

export function calculateRatio(scoredOutcomes: readonly Outcome[]): AdherenceRatio {
  const scoredCount = scoredOutcomes.length;
  const metCount = scoredOutcomes.filter(({ state }) => state === 'met').length;
  return { metCount, scoredCount, percent: getPercent(metCount, scoredCount) };
}

/** `outcomes` must be in the order of `listOutcomes` or `mergeOutcomes`. */
export function scoreAdherence(
  outcomes: readonly Outcome[],
  deviceTime: DeviceTime,
): AdherenceScore {
  const scored = outcomes.filter((outcome) => isScored(outcome, deviceTime.now));
  let streak = 0;
  let bestStreak = 0;
  for (const { state } of scored) {
    streak = state === 'met' ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }

  function calculateRecentRatio(dayCount: number): AdherenceRatio {
    const firstDate = addDays(getToday(deviceTime), 1 - dayCount);
    return calculateRatio(scored.filter(({ date }) => date >= firstDate));
  }

  return { days7: calculateRecentRatio(7), days30: calculateRecentRatio(30), streak, bestStreak };
}
