import type { ShortGap } from '@drawline/core/schedule';
import { floorToMinute } from '@drawline/core/time';
import type { CurrentTime } from '../../data/current-time';
import { formatDuration } from '../../ui/format/counts';
import { formatDateTime } from '../../ui/format/dates';

export function describeShortGap(
  { earlierAt, laterAt, usualGapMs }: ShortGap,
  currentTime: CurrentTime,
): string {
  // The times are shown without seconds, and the gap must equal their difference.
  const gapMs = floorToMinute(laterAt) - floorToMinute(earlierAt);
  const timesText = `${formatDateTime(earlierAt, currentTime)} and ${formatDateTime(laterAt, currentTime)}`;
  return `Two doses would be ${formatDuration(gapMs)} apart: ${timesText}. The schedule’s shortest gap is ${formatDuration(usualGapMs)}.`;
}
