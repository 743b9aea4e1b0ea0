import { range } from 'es-toolkit/math';
import { addDays, type CalendarDate, countDaysBetween, type EpochMs } from '../time';
import type { Outcome } from './outcomes';
import { type AdherenceRatio, calculateRatio } from './score';

export interface WeekRatio extends AdherenceRatio {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Splits the dates into weeks that end on `lastDate`, oldest first. The first may be shorter. */
export function listWeekRatios(
  outcomes: readonly Outcome[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  now: EpochMs,
): WeekRatio[] {
  const weekCount = Math.ceil((countDaysBetween(firstDate, lastDate) + 1) / 7);
  return range(weekCount).map((weekIndex) => {
    const weekEnd = addDays(lastDate, -7 * (weekCount - 1 - weekIndex));
    const weekStart = weekIndex === 0 ? firstDate : addDays(weekEnd, -6);
    const ratio = calculateRatio(outcomes, weekStart, weekEnd, now);
    return { ...ratio, firstDate: weekStart, lastDate: weekEnd };
  });
}
