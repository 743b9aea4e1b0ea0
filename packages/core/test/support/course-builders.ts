import { buildTimeline, type CourseHistory, type VersionDraft } from '../../src/schedule';
import { toInstant, toLocalDateTime } from '../../src/time';

export const HOME_ZONE = 'America/New_York';

/** Parses `MM-DD HH:mm` in 2027, whose 1 February is a Monday. */
export function parseTime(text: string, timeZone = HOME_ZONE) {
  const [monthAndDay, time] = text.split(' ') as [string, string];
  return toInstant({ date: `2027-${monthAndDay}`, time }, timeZone);
}

/** The inverse of `parseTime` for a list of occurrences. */
export function formatTimes(occurrences: { at: number }[]) {
  return occurrences.map(({ at }) => {
    const { date, time } = toLocalDateTime(at, HOME_ZONE);
    return `${date.slice(5)} ${time}`;
  });
}

export function buildDeviceTime(text: string, timeZone = HOME_ZONE) {
  return { now: parseTime(text, timeZone), timeZone };
}

/** Defaults to daily at 08:00 from 1 February 2027. */
export function buildVersion(overrides: Partial<VersionDraft> = {}): VersionDraft {
  const startDate = overrides.startDate ?? '2027-02-01';
  return {
    from: startDate,
    timeZone: HOME_ZONE,
    type: 'daily',
    intervalDays: null,
    weekdays: null,
    daysOn: null,
    daysOff: null,
    times: ['08:00'],
    startDate,
    endDate: null,
    ...overrides,
  };
}

/** The log's id is `takenAt`. */
export function buildLog(takenAt: string, scheduledFor?: string) {
  return {
    id: takenAt,
    takenAt: parseTime(takenAt),
    scheduledFor: scheduledFor === undefined ? null : parseTime(scheduledFor),
  };
}

/** Builds a course with one version, set up long before its start. */
export function buildCourseTimeline(
  version: Partial<VersionDraft> = {},
  history: Partial<CourseHistory> = {},
) {
  return buildTimeline({
    setUpAt: parseTime('01-01 12:00'),
    versions: [buildVersion(version)],
    pauses: [],
    archivedAt: null,
    skips: [],
    logs: [],
    ...history,
  });
}
