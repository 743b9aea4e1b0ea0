import type { PauseInterval } from '../schedule';
import { type CalendarDate, type EpochMs, getDayStart } from '../time';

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
  // The device's today may not have started in `timeZone`.
  const from = fromDate === null ? now : Math.min(now, getDayStart(fromDate, timeZone));
  const until = resumeDate === null ? null : getDayStart(resumeDate, timeZone);
  return until === null || until > from ? { from, until } : null;
}
