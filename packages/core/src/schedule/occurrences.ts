import { MAX_RECORD_DATE, MIN_RECORD_DATE } from '../records';
import {
  type CalendarDate,
  DAY_MS,
  type EpochMs,
  fromEpochDay,
  getLocalDayLookup,
  MINUTE_MS,
  toEpochDay,
  toInstant,
  toLocalDateTime,
  toMinuteOfDay,
} from '../time';
import type { VersionDraft } from './course-history';
import { createDoseDayPredicate } from './dose-days';

export interface Occurrence {
  /** Identifies the occurrence within its course. */
  at: EpochMs;
  /** The date in `timeZone`, regardless of the device's zone. */
  date: CalendarDate;
  timeZone: string;
}

type Versions = readonly VersionDraft[];

/** No occurrence lies outside these bounds. */
export const EARLIEST_INSTANT: EpochMs = Date.parse(MIN_RECORD_DATE) - DAY_MS;
const LATEST_INSTANT: EpochMs = Date.parse(MAX_RECORD_DATE);

/** UTC offsets span 26 hours, so one instant has dates at most this far apart. */
export const MAX_ZONE_DIFFERENCE_DAYS = 2;
const INITIAL_SEARCH_SPAN_MS = 4 * DAY_MS;

function listVersionOccurrences(
  version: VersionDraft,
  firstEpochDay: number,
  lastEpochDay: number,
): Occurrence[] {
  const { timeZone, startDate, endDate } = version;
  const startDay = toEpochDay(startDate);
  const endDay = endDate === null ? lastEpochDay : Math.min(lastEpochDay, toEpochDay(endDate));
  const times = version.times.map((time) => ({ time, timeMs: toMinuteOfDay(time) * MINUTE_MS }));
  const getLocalDay = getLocalDayLookup(timeZone);
  const isDoseDay = createDoseDayPredicate(version);
  const occurrences: Occurrence[] = [];
  for (let day = Math.max(firstEpochDay, startDay); day <= endDay; day++) {
    if (!isDoseDay(day - startDay)) continue;
    const { date, midnightAt } = getLocalDay(day);
    times.forEach(({ time, timeMs }) => {
      const at = midnightAt === null ? toInstant({ date, time }, timeZone) : midnightAt + timeMs;
      occurrences.push({ at, date, timeZone });
    });
  }
  return occurrences;
}

/** Returns the occurrences dated `firstDate` to `lastDate` inclusive, in time order. */
export function listOccurrences(
  versions: Versions,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Occurrence[] {
  // Earlier dates are included because an instant that two dates share belongs to the earlier one.
  const firstDay = toEpochDay(firstDate) - MAX_ZONE_DIFFERENCE_DAYS;
  let lastDay = toEpochDay(lastDate);
  let occurrences: Occurrence[] = [];
  for (const [index, version] of [...versions.entries()].reverse()) {
    const fromDay = Math.max(firstDay, toEpochDay(index === 0 ? version.startDate : version.from));
    if (fromDay > lastDay) continue;
    occurrences = listVersionOccurrences(version, fromDay, lastDay).concat(occurrences);
    lastDay = fromDay - 1;
  }
  return occurrences
    .sort((first, second) => first.at - second.at)
    .filter(
      ({ at, date }, index, sorted) =>
        date >= firstDate && (index === 0 || at !== sorted[index - 1]?.at),
    );
}

/** Returns the occurrences from `startAt` to `endAt` inclusive, in time order. */
export function listOccurrencesBetween(
  versions: Versions,
  startAt: EpochMs,
  endAt: EpochMs,
): Occurrence[] {
  const firstDate = fromEpochDay(Math.floor(startAt / DAY_MS) - 1);
  const lastDate = fromEpochDay(Math.floor(endAt / DAY_MS) + 1);
  return listOccurrences(versions, firstDate, lastDate).filter(
    ({ at }) => at >= startAt && at <= endAt,
  );
}

/** Yields the occurrences after `instant` in time order, computing them on demand. */
export function* iterateOccurrencesAfter(
  versions: Versions,
  instant: EpochMs,
): Generator<Occurrence, void> {
  let cursor = instant;
  for (let spanMs = INITIAL_SEARCH_SPAN_MS; cursor < LATEST_INSTANT; spanMs *= 2) {
    yield* listOccurrencesBetween(versions, cursor + 1, Math.min(cursor + spanMs, LATEST_INSTANT));
    cursor += spanMs;
  }
}

/** Returns at most `count` occurrences after `instant`, regardless of pauses, skips and logs. */
export function listNextOccurrences(
  versions: Versions,
  instant: EpochMs,
  count: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const occurrence of iterateOccurrencesAfter(versions, instant)) {
    if (occurrences.length === count) break;
    occurrences.push(occurrence);
  }
  return occurrences;
}

/** Returns the latest occurrence at or before `instant`. */
export function findPreviousOccurrence(versions: Versions, instant: EpochMs): Occurrence | null {
  let cursor = instant;
  for (let spanMs = INITIAL_SEARCH_SPAN_MS; cursor > EARLIEST_INSTANT; spanMs *= 2) {
    const occurrence = listOccurrencesBetween(versions, cursor - spanMs, cursor).at(-1);
    if (occurrence) return occurrence;
    cursor -= spanMs;
  }
  return null;
}

/** Returns the version in force at `instant`, or the first one if none is in force yet. */
export function findVersionAt(versions: Versions, instant: EpochMs): VersionDraft | null {
  const version = versions.findLast(
    ({ from, timeZone }) => from <= toLocalDateTime(instant, timeZone).date,
  );
  return version ?? versions[0] ?? null;
}
