import { DAY_MS, HOUR_MS, MINUTE_MS } from '@drawline/core/time';

/** Returns text such as "1 dose" or "3 doses". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns at most two units, rounded down: "45 min", "6 h 5 min" or "2 days 3 h". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    const daysText = formatCount(Math.floor(durationMs / DAY_MS), 'day');
    const remainingHours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
    return remainingHours === 0 ? daysText : `${daysText} ${remainingHours} h`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
