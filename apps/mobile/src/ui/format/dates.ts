import {
  addDays,
  type CalendarDate,
  type ClockTime,
  type EpochMs,
  MINUTE_MS,
  toLocalDateTime,
  toMinuteOfDay,
} from '@drawline/core/time';
import { memoize } from 'es-toolkit/function';
import { getCalendars, getLocales } from 'expo-localization';

const A_MONDAY: CalendarDate = '2024-01-01';
const { languageTag } = getLocales()[0];
const { uses24hourClock: clockPreference, firstWeekday } = getCalendars()[0];
const uses24hourClock =
  clockPreference ??
  !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;

/** The ISO weekday that starts the week. expo-localization numbers Sunday as 1. */
export const FIRST_WEEKDAY: number = firstWeekday === null ? 1 : ((firstWeekday + 5) % 7) + 1;

const FORMAT_OPTIONS = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { hour: uses24hourClock ? '2-digit' : 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
type DateFormatName = Exclude<FormatName, 'time' | 'hour'>;

// Values are converted to wall-clock time first and formatted as UTC, because Hermes rejects some zone ids.
const getFormatter = memoize(
  (formatName: FormatName): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, {
      ...FORMAT_OPTIONS[formatName],
      hourCycle: uses24hourClock ? 'h23' : 'h12',
      timeZone: 'UTC',
    }),
);

export function formatDate(
  date: CalendarDate,
  formatName: DateFormatName = 'dayMonthYear',
): string {
  return getFormatter(formatName).format(Date.parse(date));
}

const getWeekdayFormatter = memoize(
  (weekday: 'long' | 'short'): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en', { weekday, timeZone: 'UTC' }),
);

/** Returns the English name in every locale, because it appears in English sentences. */
export function formatWeekday(isoWeekday: number, width: 'long' | 'short'): string {
  return getWeekdayFormatter(width).format(Date.parse(addDays(A_MONDAY, isoWeekday - 1)));
}

export function formatClockTime(time: ClockTime): string {
  return getFormatter('time').format(toMinuteOfDay(time) * MINUTE_MS);
}

/** Formats only the hour of `time`: "08" on a 24-hour device, otherwise "8 AM". */
export function formatHour(time: ClockTime): string {
  if (uses24hourClock) return time.slice(0, 2);
  return getFormatter('hour').format(toMinuteOfDay(time) * MINUTE_MS);
}

export function formatTime(instant: EpochMs, timeZone: string): string {
  return formatClockTime(toLocalDateTime(instant, timeZone).time);
}

/** Returns "Today", "Yesterday" or "Tomorrow", else the date, with the year if it is not the current one. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear');
}

export function formatDateTime(
  instant: EpochMs,
  { timeZone, today }: { timeZone: string; today: CalendarDate },
): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${formatRelativeDate(date, today)}, ${formatClockTime(time)}`;
}
