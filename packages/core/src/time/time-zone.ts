import { IANAZone } from 'luxon';
import { type CalendarDate, fromEpochDay, toEpochDay } from './calendar-date';
import { type ClockTime, fromMinuteOfDay, toMinuteOfDay } from './clock-time';
import { DAY_MS, type EpochMs, MINUTE_MS } from './duration';

export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

export function getUtcOffsetMs(instant: EpochMs, timeZone: string): number {
  return IANAZone.create(timeZone).offset(instant) * MINUTE_MS;
}

export function toLocalDateTime(instant: EpochMs, timeZone: string): LocalDateTime {
  const wallClockMs = instant + getUtcOffsetMs(instant, timeZone);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  return {
    date: fromEpochDay(epochDay),
    time: fromMinuteOfDay(Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS)),
  };
}

/** A skipped wall-clock time moves forward by the gap; a repeated one resolves to its first instant. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): EpochMs {
  const wallClockMs = toEpochDay(date) * DAY_MS + toMinuteOfDay(time) * MINUTE_MS;
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}
