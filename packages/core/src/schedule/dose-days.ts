import { range } from 'es-toolkit/math';
import { DAY_MS, getWeekday, MINUTE_MS, toMinuteOfDay } from '../time';
import type { ScheduleRule } from './course-history';

/** Every schedule type reduces to a cycle of days, optionally filtered by weekday. */
interface DayPattern {
  cycleDays: number;
  daysOn: number;
  weekdays: readonly number[] | null;
}

function getDayPattern({
  type,
  intervalDays,
  weekdays,
  daysOn,
  daysOff,
}: ScheduleRule): DayPattern {
  switch (type) {
    case 'daily':
      return { cycleDays: 1, daysOn: 1, weekdays: null };
    case 'weekly':
      return { cycleDays: 1, daysOn: 1, weekdays: weekdays ?? [] };
    case 'everyNDays':
      return { cycleDays: intervalDays ?? 1, daysOn: intervalDays ? 1 : 0, weekdays: null };
    case 'custom':
      return daysOn && daysOff
        ? { cycleDays: daysOn + daysOff, daysOn, weekdays }
        : { cycleDays: 1, daysOn: 1, weekdays: weekdays ?? [] };
  }
}

/**
 * The predicate takes the number of days since `startDate`. A rule that lacks the fields of its
 * type matches no day, so that it can never read as daily.
 */
export function createDoseDayPredicate(rule: ScheduleRule): (dayIndex: number) => boolean {
  const { cycleDays, daysOn, weekdays } = getDayPattern(rule);
  const startWeekday = getWeekday(rule.startDate);
  return (dayIndex) =>
    dayIndex % cycleDays < daysOn &&
    (weekdays === null || weekdays.includes(((startWeekday - 1 + dayIndex) % 7) + 1));
}

function getSmallestDifference(ascendingValues: readonly number[]): number {
  return ascendingValues.reduce(
    (smallest, value, index) =>
      Math.min(smallest, value - (ascendingValues[index - 1] ?? -Infinity)),
    Infinity,
  );
}

/** Returns the shortest wall-clock interval between two doses of `rule`, or 0 if it has none. */
export function getUsualGapMs(rule: ScheduleRule): number {
  const periodDays = 7 * getDayPattern(rule).cycleDays;
  const doseDayIndexes = range(2 * periodDays).filter(createDoseDayPredicate(rule));
  if (doseDayIndexes.length === 0) return 0;
  const timesMs = [...new Set(rule.times)].sort().map((time) => toMinuteOfDay(time) * MINUTE_MS);
  const daySpanMs = Math.max(...timesMs) - Math.min(...timesMs);
  const gapBetweenDaysMs = getSmallestDifference(doseDayIndexes) * DAY_MS - daySpanMs;
  return Math.min(gapBetweenDaysMs, getSmallestDifference(timesMs));
}
