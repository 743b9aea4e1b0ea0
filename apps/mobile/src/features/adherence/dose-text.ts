import type { CalendarDose } from '@drawline/core/adherence';
import { getUtcOffsetMs } from '@drawline/core/time';
import { describeTiming } from '../../parts/dose/counts-as-text';
import { formatTimeZone } from '../../ui/format/time-zones';

/** Returns text such as "New York time" when the dose's clock differs from the device's. */
export function describeZone(
  { at, timeZone }: CalendarDose,
  deviceTimeZone: string,
): string | null {
  if (getUtcOffsetMs(at, timeZone) === getUtcOffsetMs(at, deviceTimeZone)) return null;
  return `${formatTimeZone(timeZone)} time`;
}

/** Returns text such as "7 h late", or null unless the dose is late or early. */
export function describeDelay({ at, occurrence, log }: CalendarDose): string | null {
  if (!log || (occurrence?.state !== 'late' && occurrence?.state !== 'early')) return null;
  return describeTiming(at, log.takenAt);
}

/** Returns one sentence on how the dose counts. */
export function describeScoring(dose: CalendarDose): string {
  const { occurrence } = dose;
  if (!occurrence) return 'An extra dose lowers the vial and is not counted.';
  switch (occurrence.state) {
    case 'met':
      return 'Counts as on time.';
    case 'late':
    case 'early':
      return `Taken ${describeDelay(dose)}, so it does not count as on time.`;
    case 'skipped':
      return 'A skipped dose does not count as on time. For a planned break, pause the schedule.';
    case 'missed':
      return 'No dose was logged for this time.';
    case 'open':
      return 'Not counted yet.';
    case 'excused':
      return occurrence.isPaused
        ? 'Not counted: it lies in a pause.'
        : 'Not counted: it lies before the schedule was set up.';
  }
}
