import { type CalendarDate, fromEpochDay, toEpochDay } from './calendar-date';
import { type ClockTime, fromMinuteOfDay, toMinuteOfDay } from './clock-time';
import { DAY_MS, type EpochMs, MINUTE_MS } from './duration';
import { getUtcOffsetMs } from './utc-offset';

export interface LocalDateTime {
  date: CalendarDate;
  time: ClockTime;
}

/** The device's clock and time zone. */
export interface DeviceTime {
  now: EpochMs;
  timeZone: string;
}

export function toLocalDateTime(instant: EpochMs, timeZone: string): LocalDateTime {
  const wallClockMs = instant + getUtcOffsetMs(instant, timeZone);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  return {
    date: fromEpochDay(epochDay),
    time: fromMinuteOfDay(Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS)),
  };
}

export function getToday({ now, timeZone }: DeviceTime): CalendarDate {
  return toLocalDateTime(now, timeZone).date;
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

export function getDayStart(date: CalendarDate, timeZone: string): EpochMs {
  return toInstant({ date, time: '00:00' }, timeZone);
}
