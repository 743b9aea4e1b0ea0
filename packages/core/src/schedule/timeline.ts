import { minBy } from 'es-toolkit/array';
import { type EpochMs, HOUR_MS, toLocalDateTime } from '../time';
import { countBefore, sliceByInstant } from './binary-search';
import { type CourseHistory, ON_TIME_TOLERANCE_MS, type TimedLog } from './course-history';
import { listOccurrencesBetween, type Occurrence } from './occurrences';

/** Two instants of one local date are less than this far apart, also when the clocks go back. */
export const MAX_DATE_LENGTH_MS = 26 * HOUR_MS;

/** A history whose logs are sorted oldest first and matched to the occurrences that they answer. */
export interface CourseTimeline<Log extends TimedLog = TimedLog> extends CourseHistory<Log> {
  logByOccurrenceAt: ReadonlyMap<EpochMs, Log>;
  /** Has no entry for an extra log. */
  occurrenceByLogId: ReadonlyMap<string, Occurrence>;
}

/** Returns, in time order, a list that contains every occurrence that a log could answer. */
export function listMatchCandidates({ versions, logs }: CourseHistory): Occurrence[] {
  if (logs.length === 0) return [];
  let firstAt = Infinity;
  let lastAt = -Infinity;
  for (const { takenAt, scheduledFor } of logs) {
    firstAt = Math.min(firstAt, takenAt, scheduledFor ?? takenAt);
    lastAt = Math.max(lastAt, takenAt, scheduledFor ?? takenAt);
  }
  return listOccurrencesBetween(
    versions,
    firstAt - MAX_DATE_LENGTH_MS,
    lastAt + MAX_DATE_LENGTH_MS,
  );
}

/** `occurrences` must be in time order, so that a tie goes to the earlier one. */
export function findNearestOccurrence(
  occurrences: readonly Occurrence[],
  instant: EpochMs,
): Occurrence | null {
  return minBy(occurrences, ({ at }) => Math.abs(at - instant)) ?? null;
}

/**
 * Matches logs to occurrences one to one, in three passes over the logs, oldest first:
 * 1. A log answers the occurrence that it names. Of several, the nearest does and the rest are extra.
 * 2. A log whose named occurrence no longer exists answers the nearest unanswered one of that date.
 * 3. Any other log answers the nearest unanswered occurrence within the tolerance.
 */
export function buildTimeline<Log extends TimedLog>(
  history: CourseHistory<Log>,
): CourseTimeline<Log> {
  const logs = [...history.logs].sort(
    (first, second) => first.takenAt - second.takenAt || (first.id < second.id ? -1 : 1),
  );
  const occurrences = listMatchCandidates(history);
  const logByOccurrenceAt = new Map<EpochMs, Log>();

  function listAround(instant: EpochMs, radiusMs: number): Occurrence[] {
    return sliceByInstant(occurrences, instant - radiusMs, instant + radiusMs);
  }

  function matchByName(log: Log): boolean {
    const { scheduledFor } = log;
    if (scheduledFor === null) return false;
    if (occurrences[countBefore(occurrences, scheduledFor)]?.at !== scheduledFor) return false;
    const matchedTakenAt = logByOccurrenceAt.get(scheduledFor)?.takenAt ?? Infinity;
    if (Math.abs(log.takenAt - scheduledFor) < Math.abs(matchedTakenAt - scheduledFor)) {
      logByOccurrenceAt.set(scheduledFor, log);
    }
    return true;
  }

  function matchNearest(log: Log, candidates: Occurrence[]): boolean {
    const unanswered = candidates.filter(({ at }) => !logByOccurrenceAt.has(at));
    const nearest = findNearestOccurrence(unanswered, log.takenAt);
    if (nearest) logByOccurrenceAt.set(nearest.at, log);
    return nearest !== null;
  }

  function matchByNamedDate(log: Log): boolean {
    const { scheduledFor } = log;
    if (scheduledFor === null) return false;
    const candidates = listAround(scheduledFor, MAX_DATE_LENGTH_MS).filter(
      ({ date, timeZone }) => toLocalDateTime(scheduledFor, timeZone).date === date,
    );
    return matchNearest(log, candidates);
  }

  function matchByTime(log: Log): boolean {
    return matchNearest(log, listAround(log.takenAt, ON_TIME_TOLERANCE_MS));
  }

  let remainingLogs = logs;
  for (const matchLog of [matchByName, matchByNamedDate, matchByTime]) {
    remainingLogs = remainingLogs.filter((log) => !matchLog(log));
  }

  const occurrenceByLogId = new Map<string, Occurrence>();
  for (const occurrence of occurrences) {
    const log = logByOccurrenceAt.get(occurrence.at);
    if (log) occurrenceByLogId.set(log.id, occurrence);
  }
  return { ...history, logs, logByOccurrenceAt, occurrenceByLogId };
}

/** Returns the timeline as it would be without one log, such as the log that is being edited. */
export function omitLog<Log extends TimedLog>(
  history: CourseHistory<Log>,
  logId: string,
): CourseTimeline<Log> {
  return buildTimeline({ ...history, logs: history.logs.filter((log) => log.id !== logId) });
}
