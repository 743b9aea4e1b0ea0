import {
  type CourseTimeline,
  type GradedOccurrence,
  listGradedOccurrences,
  type OccurrenceState,
  type TimedLog,
} from '../schedule';
import {
  addDays,
  type CalendarDate,
  type DeviceTime,
  type EpochMs,
  getDayStart,
  getEarlierDate,
  getToday,
  toLocalDateTime,
} from '../time';

/** An occurrence on its own date, or an extra log on the device's date. */
export interface CalendarDose {
  at: EpochMs;
  date: CalendarDate;
  /** The zone that `date` is in. */
  timeZone: string;
  occurrence: GradedOccurrence | null;
  log: TimedLog | null;
}

export type DayStatus =
  | 'met'
  | 'in-progress'
  | 'partly-met'
  | 'off-schedule'
  | 'skipped'
  | 'missed'
  | 'upcoming'
  | 'unscored-dose'
  | 'paused'
  | 'rest';

export interface DaySummary {
  status: DayStatus;
  metCount: number;
  /** The occurrences that are not excused. */
  expectedCount: number;
}

/** Returns the earliest start date or log date, or today if there is no earlier one. */
export function getFirstCalendarDate(
  timelines: readonly CourseTimeline[],
  deviceTime: DeviceTime,
): CalendarDate {
  const firstDates = timelines.flatMap(({ versions, logs }) => [
    ...versions.map(({ startDate }) => startDate),
    ...logs.slice(0, 1).map(({ takenAt }) => toLocalDateTime(takenAt, deviceTime.timeZone).date),
  ]);
  return firstDates.reduce(getEarlierDate, getToday(deviceTime));
}

/**
 * Returns the doses dated `firstDate` to `lastDate` inclusive. Unanswered occurrences after the
 * course's archival are omitted, since they would fill every later day.
 */
export function listCalendarDoses(
  timeline: CourseTimeline,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  { now, timeZone }: DeviceTime,
): CalendarDose[] {
  const startAt = getDayStart(firstDate, timeZone);
  const endAt = getDayStart(addDays(lastDate, 1), timeZone);
  const extraLogs = timeline.logs.filter(
    ({ id, takenAt }) =>
      takenAt >= startAt && takenAt < endAt && !timeline.occurrenceByLogId.has(id),
  );
  const occurrences = listGradedOccurrences(timeline, firstDate, lastDate, now).filter(
    ({ at, log }) => log !== null || at < (timeline.archivedAt ?? Infinity),
  );
  return [
    ...occurrences.map((occurrence) => ({ ...occurrence, occurrence })),
    ...extraLogs.map((log) => {
      const { date } = toLocalDateTime(log.takenAt, timeZone);
      return { at: log.takenAt, date, timeZone, occurrence: null, log };
    }),
  ];
}

function getDayStatus(doses: readonly CalendarDose[]): DayStatus {
  function hasState(...states: OccurrenceState[]): boolean {
    return doses.some(({ occurrence }) => occurrence && states.includes(occurrence.state));
  }

  if (hasState('met')) {
    if (hasState('missed', 'late', 'early', 'skipped')) return 'partly-met';
    return hasState('open') ? 'in-progress' : 'met';
  }
  if (hasState('missed')) return 'missed';
  if (hasState('late', 'early')) return 'off-schedule';
  if (hasState('skipped')) return 'skipped';
  if (hasState('open')) return 'upcoming';
  if (doses.some(({ log }) => log)) return 'unscored-dose';
  return doses.some(({ occurrence }) => occurrence?.isPaused) ? 'paused' : 'rest';
}

/** `doses` are those of one date, from any number of courses. */
export function summarizeDay(doses: readonly CalendarDose[]): DaySummary {
  const states = doses.flatMap(({ occurrence }) => occurrence?.state ?? []);
  return {
    status: getDayStatus(doses),
    metCount: states.filter((state) => state === 'met').length,
    expectedCount: states.filter((state) => state !== 'excused').length,
  };
}
