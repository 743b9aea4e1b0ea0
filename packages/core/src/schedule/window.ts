import { DAY_MS, type EpochMs } from '../time';
import {
  type CourseHistory,
  ON_TIME_TOLERANCE_MS,
  type TimedLog,
  type VersionDraft,
} from './course-history';
import { findPreviousOccurrence, MAX_ZONE_DIFFERENCE_DAYS } from './occurrences';
import { listMatchCandidates, MAX_DATE_LENGTH_MS } from './timeline';

/** Reaches the start of the current date in every zone. */
const MIN_LOOKBACK_MS = (MAX_ZONE_DIFFERENCE_DAYS + 1) * DAY_MS;

/**
 * Returns the earliest instant that a question about `instant` or a later time can depend on.
 * `previousTakenAt` is the time of the latest log at or before `instant`.
 */
export function getWindowStart(
  versions: readonly VersionDraft[],
  instant: EpochMs,
  previousTakenAt: EpochMs | null,
): EpochMs {
  const previous = findPreviousOccurrence(versions, instant);
  return Math.min(instant - MIN_LOOKBACK_MS, previous?.at ?? Infinity, previousTakenAt ?? Infinity);
}

/** Returns a range that contains every occurrence that `log` could answer. */
function getMatchRange({ takenAt, scheduledFor }: TimedLog): { startAt: EpochMs; endAt: EpochMs } {
  const startAt = takenAt - ON_TIME_TOLERANCE_MS;
  const endAt = takenAt + ON_TIME_TOLERANCE_MS;
  if (scheduledFor === null) return { startAt, endAt };
  return {
    startAt: Math.min(startAt, scheduledFor - MAX_DATE_LENGTH_MS),
    endAt: Math.max(endAt, scheduledFor + MAX_DATE_LENGTH_MS),
  };
}

/**
 * Returns a cutoff such that logs taken and scheduled before it cannot affect the matches from
 * `windowStart` on. Logs that are matched by proximity can displace each other in a chain, so the
 * cutoff depends on the logs in `history`: load from the cutoff and repeat until it stops moving.
 */
export function getLogCutoff(history: CourseHistory, windowStart: EpochMs): EpochMs {
  const occurrenceInstants = new Set(listMatchCandidates(history).map(({ at }) => at));
  const ranges = history.logs
    .filter(({ scheduledFor }) => scheduledFor === null || !occurrenceInstants.has(scheduledFor))
    .map(getMatchRange)
    .sort((first, second) => second.endAt - first.endAt);
  let chainStart = windowStart;
  for (const { startAt, endAt } of ranges) {
    if (endAt >= chainStart) chainStart = Math.min(chainStart, startAt);
  }
  return chainStart - MAX_DATE_LENGTH_MS;
}
