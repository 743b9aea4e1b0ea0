import type { ShortGap } from '@drawline/core/schedule';
import type { CurrentTime } from '../../data/current-time';
import { formatDuration } from '../../ui/format/counts';
import { formatDateTime } from '../../ui/format/dates';

export function describeShortGap(
  { earlierAt, laterAt, gapMs, usualGapMs }: ShortGap,
  currentTime: CurrentTime,
): string {
  const timesText = `${formatDateTime(earlierAt, currentTime)} and ${formatDateTime(laterAt, currentTime)}`;
  return `Two doses would be ${formatDuration(gapMs)} apart: ${timesText}. The schedule’s shortest gap is ${formatDuration(usualGapMs)}.`;
}
