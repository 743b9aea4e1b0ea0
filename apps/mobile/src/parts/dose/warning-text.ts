import type { DoseWarning } from '@drawline/core/logging';
import { type EpochMs, toLocalDateTime } from '@drawline/core/time';
import type { CurrentTime } from '../../data/current-time';
import { formatClockTime, formatDate } from '../../ui/format/dates';
import { describeShortage } from '../draw/draw-text';
import { describeShortGap } from './short-gap-text';

export function describeDoseWarning(warning: DoseWarning, currentTime: CurrentTime): string {
  switch (warning.kind) {
    case 'already-logged':
      return `Already logged at ${formatLogTime(warning.takenAt, currentTime)}.`;
    case 'expired':
      return `This vial expired on ${formatDate(warning.expiresOn)}.`;
    case 'short-gap':
      return describeShortGap(warning.gap, currentTime);
    case 'not-enough-left':
      return `Not enough left. ${describeShortage(warning.volumeMl, warning.remainingMl)}`;
  }
}

function formatLogTime(takenAt: EpochMs, { timeZone, today }: CurrentTime): string {
  const { date, time } = toLocalDateTime(takenAt, timeZone);
  const timeText = formatClockTime(time);
  return date === today ? timeText : `${timeText} on ${formatDate(date, 'weekdayDayMonth')}`;
}
