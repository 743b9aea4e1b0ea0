import { takeRightWhile } from 'es-toolkit/array';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type DeviceTime,
  getToday,
  getUtcOffsetMs,
  toLocalDateTime,
} from '../time';
import {
  type CourseHistory,
  type CourseSchedule,
  hasToleranceElapsed,
  type ScheduleRule,
  type TimedLog,
  type VersionDraft,
} from './course-history';
import { findNextOpenOccurrence, isScored, listGradedOccurrences } from './grading';
import { listOccurrences, MAX_ZONE_DIFFERENCE_DAYS } from './occurrences';
import { buildTimeline, type CourseTimeline } from './timeline';

/** Returns the timeline as it would be after saving `newVersions`. */
export function appendVersions<Log extends TimedLog>(
  history: CourseHistory<Log>,
  newVersions: readonly VersionDraft[],
): CourseTimeline<Log> {
  return buildTimeline({ ...history, versions: [...history.versions, ...newVersions] });
}

/** Returns the first date, today or later, from which no occurrence is answered or scored. */
function getFirstEditableDate(timeline: CourseTimeline, deviceTime: DeviceTime): CalendarDate {
  const { now } = deviceTime;
  const today = getToday(deviceTime);
  const lastDate = addDays(today, MAX_ZONE_DIFFERENCE_DAYS);
  const scored = listGradedOccurrences(timeline, today, lastDate, now).filter((occurrence) =>
    isScored(occurrence, now),
  );
  return [...scored, ...timeline.occurrenceByLogId.values()].reduce(
    (firstDate, { date }) => (date >= firstDate ? addDays(date, 1) : firstDate),
    today,
  );
}

/** A new time just after midnight can be nearer to a log than the occurrence that it answers. */
function preservesMatches(timeline: CourseTimeline, version: VersionDraft): boolean {
  const { logByOccurrenceAt } = appendVersions(timeline, [version]);
  return [...timeline.logByOccurrenceAt].every(
    ([at, log]) => logByOccurrenceAt.get(at)?.id === log.id,
  );
}

/** Returns the version that applies `rule` from the first date on which it cannot change the past. */
export function planScheduleEdit(
  timeline: CourseTimeline,
  rule: ScheduleRule,
  deviceTime: DeviceTime,
): VersionDraft {
  const setUpZone = (timeline.versions[0] ?? rule).timeZone;
  const setUpDate = toLocalDateTime(timeline.setUpAt, setUpZone).date;

  function canApply(version: VersionDraft): boolean {
    const { from } = version;
    const isAhead = listOccurrences([version], from, from).every(({ at }) => at > deviceTime.now);
    return (isAhead || from === setUpDate) && preservesMatches(timeline, version);
  }

  let from = getFirstEditableDate(timeline, deviceTime);
  while (!canApply({ ...rule, from })) from = addDays(from, 1);
  return { ...rule, from };
}

/**
 * Returns the versions that replace a mistaken start date. This is the only edit that regrades the
 * past. Each version that has the mistaken date is repeated, so that earlier times stay as they were.
 */
export function planStartCorrection(
  { versions }: CourseSchedule,
  startDate: CalendarDate,
): VersionDraft[] {
  const mistakenDate = versions.at(-1)?.startDate;
  return takeRightWhile(versions, (version) => version.startDate === mistakenDate).map(
    (version) => {
      const movesEarlier = version.from <= version.startDate && startDate < version.from;
      return { ...version, startDate, from: movesEarlier ? startDate : version.from };
    },
  );
}

/**
 * Returns the version that counts an every-N-days schedule from the day of a late log. Its
 * `startDate` is the next dose. Returns null unless that log is the latest dose and shifts the rhythm.
 */
export function planCountFromLateDose(
  timeline: CourseTimeline,
  logId: string,
  deviceTime: DeviceTime,
): VersionDraft | null {
  const rule = timeline.versions.at(-1);
  const log = timeline.logs.at(-1);
  const occurrence = timeline.occurrenceByLogId.get(logId);
  if (rule?.type !== 'everyNDays' || rule.intervalDays === null) return null;
  if (log?.id !== logId || !occurrence) return null;
  if (!hasToleranceElapsed(occurrence.at, log.takenAt)) return null;

  const takenDate = toLocalDateTime(log.takenAt, rule.timeZone).date;
  if (countDaysBetween(rule.startDate, takenDate) % rule.intervalDays === 0) return null;
  const startDate = addDays(takenDate, rule.intervalDays);
  if (rule.endDate !== null && startDate > rule.endDate) return null;
  const version = planScheduleEdit(timeline, { ...rule, startDate }, deviceTime);
  return version.from <= startDate ? version : null;
}

/** Returns the version that moves the times to the device's zone, or null if no dose would move. */
export function planTimeZoneMove(
  timeline: CourseTimeline,
  deviceTime: DeviceTime,
): VersionDraft | null {
  const { now, timeZone } = deviceTime;
  const rule = timeline.versions.at(-1);
  if (!rule || getUtcOffsetMs(now, rule.timeZone) === getUtcOffsetMs(now, timeZone)) return null;
  if (!findNextOpenOccurrence(timeline, now)) return null;
  return planScheduleEdit(timeline, { ...rule, timeZone }, deviceTime);
}
