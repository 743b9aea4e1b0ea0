import { DAY_MS } from './duration';

/** A `YYYY-MM-DD` date without a time zone. String comparison is chronological. */
export type CalendarDate = string;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns the ISO weekday: Monday is 1 and Sunday is 7. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const parsed = new Date(date);
  const monthStart = Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthOffset, 1);
  return fromEpochDay(monthStart / DAY_MS);
}

/** Returns the latest date at or before `date` whose ISO weekday is `firstWeekday`. */
export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addDays(getMonthStart(date, 1), -1);
}

export function getEarlierDate(firstDate: CalendarDate, secondDate: CalendarDate): CalendarDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate: CalendarDate, secondDate: CalendarDate): CalendarDate {
  return firstDate > secondDate ? firstDate : secondDate;
}
