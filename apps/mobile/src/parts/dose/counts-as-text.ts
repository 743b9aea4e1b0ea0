import type { CountsAs } from '@drawline/core/logging';
import { isWithinTolerance } from '@drawline/core/schedule';
import { type EpochMs, floorToMinute } from '@drawline/core/time';
import type { CurrentTime } from '../../data/current-time';
import { formatDuration } from '../../ui/format/counts';
import { formatDateTime } from '../../ui/format/dates';

/** Returns text such as "Today, 08:00 (on time)", "Today, 08:00 (7 h late)" or "Extra dose". */
export function describeCountsAs(
  countsAs: CountsAs,
  takenAt: EpochMs,
  currentTime: CurrentTime,
): string {
  if (countsAs === 'extra') return 'Extra dose';
  return `${formatDateTime(countsAs, currentTime)} (${describeTiming(countsAs, takenAt)})`;
}

export function describeTiming(occurrenceAt: EpochMs, takenAt: EpochMs): string {
  if (isWithinTolerance(occurrenceAt, takenAt)) return 'on time';
  const durationText = formatDuration(Math.abs(floorToMinute(takenAt) - occurrenceAt));
  return `${durationText} ${takenAt > occurrenceAt ? 'late' : 'early'}`;
}
