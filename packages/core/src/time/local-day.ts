import { memoize } from 'es-toolkit/function';
import { type CalendarDate, fromEpochDay } from './calendar-date';
import { DAY_MS, type EpochMs } from './duration';
import { getUtcOffsetMs } from './utc-offset';

export interface LocalDay {
  date: CalendarDate;
  /** Adding a time of day to it gives that time's instant. Null near a clock change, where it does not. */
  midnightAt: EpochMs | null;
}

/** Returns a cached lookup by epoch day, for loops that resolve times on thousands of days. */
export const getLocalDayLookup = memoize((timeZone: string): ((epochDay: number) => LocalDay) =>
  memoize((epochDay: number) => {
    const utcMidnightAt = epochDay * DAY_MS;
    const offsetMs = getUtcOffsetMs(utcMidnightAt - DAY_MS, timeZone);
    const isRegular = offsetMs === getUtcOffsetMs(utcMidnightAt + 2 * DAY_MS, timeZone);
    return {
      date: fromEpochDay(epochDay),
      midnightAt: isRegular ? utcMidnightAt - offsetMs : null,
    };
  }),
);
