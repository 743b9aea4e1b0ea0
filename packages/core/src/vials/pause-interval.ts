import type { PauseInterval } from '../schedule';
import { type CalendarDate, type EpochMs, toInstant } from '../time';

interface PauseDates {
  /** The first paused date. Null starts the pause at `now`. */
  fromDate: CalendarDate | null;
  /** The first date after the pause. Null leaves the pause open. */
  resumeDate: CalendarDate | null;
  timeZone: string;
}

/** Returns null if the pause would cover no time. */
export function toPauseInterval(
  { fromDate, resumeDate, timeZone }: PauseDates,
  now: EpochMs,
): PauseInterval | null {
  const getDayStart = (date: CalendarDate): EpochMs => toInstant({ date, time: '00:00' }, timeZone);
  // The device's today may not have started in `timeZone`.
  const from = fromDate === null ? now : Math.min(now, getDayStart(fromDate));
  const until = resumeDate === null ? null : getDayStart(resumeDate);
  return until === null || until > from ? { from, until } : null;
}
