import {
  addDays,
  type CalendarDate,
  type DeviceTime,
  type EpochMs,
  getToday,
  toLocalDateTime,
} from '../time';
import {
  hasToleranceElapsed,
  isWithinTolerance,
  ON_TIME_TOLERANCE_MS,
  type TimedLog,
} from './course-history';
import {
  iterateOccurrencesAfter,
  listOccurrences,
  listOccurrencesBetween,
  MAX_ZONE_DIFFERENCE_DAYS,
  type Occurrence,
} from './occurrences';
import { createPausePredicate, isWithinPause, mergePauses } from './pauses';
import type { CourseTimeline } from './timeline';

export type OccurrenceState = 'met' | 'late' | 'early' | 'skipped' | 'missed' | 'open' | 'excused';

export interface GradedOccurrence<Log extends TimedLog = TimedLog> extends Occurrence {
  state: OccurrenceState;
  /** An occurrence with a log shows as taken, whatever its state. */
  log: Log | null;
  isPaused: boolean;
}

/** Returns a function that gives an occurrence of `timeline` its state at `now`. */
export function createGrader<Log extends TimedLog>(
  timeline: CourseTimeline<Log>,
  now: EpochMs,
): (occurrence: Occurrence) => GradedOccurrence<Log> {
  const { setUpAt, logByOccurrenceAt } = timeline;
  const skips = new Set(timeline.skips);
  const isPausedAt = createPausePredicate(timeline);
  const excusedDate = findExcusedDate(timeline);

  function getState(at: EpochMs, log: Log | null, isExcused: boolean): OccurrenceState {
    if (log && isWithinTolerance(log.takenAt, at)) return 'met';
    if (isExcused) return 'excused';
    if (log) return log.takenAt > at ? 'late' : 'early';
    if (skips.has(at)) return 'skipped';
    return hasToleranceElapsed(at, now) ? 'missed' : 'open';
  }

  return ({ at, date, timeZone }) => {
    const log = logByOccurrenceAt.get(at) ?? null;
    const isPaused = isPausedAt(at);
    const isExcused = isPaused || (at < setUpAt && date === excusedDate);
    return { at, date, timeZone, state: getState(at, log, isExcused), log, isPaused };
  };
}

/** Returns the first version's start date if the course was set up on it. */
function findExcusedDate({
  setUpAt,
  versions: [firstVersion],
}: CourseTimeline): CalendarDate | null {
  if (!firstVersion) return null;
  const setUpDate = toLocalDateTime(setUpAt, firstVersion.timeZone).date;
  return setUpDate === firstVersion.startDate ? setUpDate : null;
}

/** A scored occurrence counts toward adherence and streaks. */
export function isScored(
  { at, state }: Pick<GradedOccurrence, 'at' | 'state'>,
  now: EpochMs,
): boolean {
  return state === 'met' || (state !== 'excused' && hasToleranceElapsed(at, now));
}

/** Returns the occurrences dated `firstDate` to `lastDate` inclusive, with their states at `now`. */
export function listGradedOccurrences<Log extends TimedLog>(
  timeline: CourseTimeline<Log>,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  now: EpochMs,
): GradedOccurrence<Log>[] {
  return listOccurrences(timeline.versions, firstDate, lastDate).map(createGrader(timeline, now));
}

/** Returns the doses still to be taken up to `endAt`, including past ones within the tolerance. */
export function listOpenOccurrences<Log extends TimedLog>(
  timeline: CourseTimeline<Log>,
  now: EpochMs,
  endAt: EpochMs,
): GradedOccurrence<Log>[] {
  return listOccurrencesBetween(timeline.versions, now - ON_TIME_TOLERANCE_MS, endAt)
    .map(createGrader(timeline, now))
    .filter(({ state }) => state === 'open');
}

/** Returns the first occurrence after `instant` that is not answered, skipped or paused. */
export function findNextOpenOccurrence<Log extends TimedLog>(
  timeline: CourseTimeline<Log>,
  instant: EpochMs,
): GradedOccurrence<Log> | null {
  const gradeOccurrence = createGrader(timeline, instant);
  const openPause = mergePauses(timeline).find(({ until }) => until === null);
  for (const occurrence of iterateOccurrencesAfter(timeline.versions, instant)) {
    if (openPause && isWithinPause(openPause, occurrence.at)) break;
    const graded = gradeOccurrence(occurrence);
    if (graded.state === 'open') return graded;
  }
  return null;
}

/**
 * Returns the occurrences dated today, earlier dates' that are still open, and later dates' that
 * are within the tolerance or fall on the device's today. Paused ones without a log are omitted.
 */
export function listCurrentOccurrences<Log extends TimedLog>(
  timeline: CourseTimeline<Log>,
  deviceTime: DeviceTime,
): GradedOccurrence<Log>[] {
  const { now, timeZone } = deviceTime;
  const today = getToday(deviceTime);
  const firstDate = addDays(today, -MAX_ZONE_DIFFERENCE_DAYS);
  const lastDate = addDays(today, MAX_ZONE_DIFFERENCE_DAYS);
  return listGradedOccurrences(timeline, firstDate, lastDate, now).filter(
    ({ at, date, state, log, isPaused }) => {
      if (isPaused && !log) return false;
      if (date === today) return true;
      if (date < today) return state === 'open';
      return isWithinTolerance(at, now) || toLocalDateTime(at, timeZone).date === today;
    },
  );
}
