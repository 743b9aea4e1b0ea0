import { type GradedOccurrence, isWithinTolerance } from '@drawline/core/schedule';
import type { EpochMs } from '@drawline/core/time';
import { upperFirst } from 'es-toolkit/string';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { Badge } from '../../ui/Badge';
import { formatTime } from '../../ui/format/dates';
import type { Tone } from '../../ui/theme/tones';

interface OccurrenceStatus {
  text: string;
  tone: Tone;
  icon?: LucideIcon;
}

function getOccurrenceStatus(
  { at, state, log, isPaused }: GradedOccurrence,
  now: EpochMs,
): OccurrenceStatus {
  switch (state) {
    case 'met':
      return { text: 'taken', tone: 'good', icon: Check };
    case 'late':
    case 'early':
      return { text: `taken ${state}`, tone: 'caution', icon: Clock };
    case 'skipped':
      return { text: 'skipped', tone: 'neutral', icon: SkipForward };
    case 'missed':
      return { text: 'missed', tone: 'danger', icon: X };
    case 'open':
      if (at <= now) return { text: 'due', tone: 'brand' };
      // Tonight's dose must not read as last night's, which can have the same time.
      return { text: isWithinTolerance(at, now) ? 'due' : 'upcoming', tone: 'neutral' };
    case 'excused':
      if (log) return { text: 'taken', tone: 'neutral', icon: Check };
      if (isPaused) return { text: 'paused', tone: 'neutral', icon: Pause };
      // A dose from just before set-up can still be met.
      if (isWithinTolerance(at, now)) return { text: 'due', tone: 'brand' };
      return { text: 'before set-up', tone: 'neutral' };
  }
}

interface OccurrenceBadgeProps {
  occurrence: GradedOccurrence;
  /** Prefixes the scheduled time on the device's clock, as in "08:00 taken". */
  showsTime?: boolean;
}

export function OccurrenceBadge({
  occurrence,
  showsTime = false,
}: OccurrenceBadgeProps): ReactElement {
  const { now, timeZone } = useCurrentTime();
  const { text, tone, icon } = getOccurrenceStatus(occurrence, now);
  const label = showsTime ? `${formatTime(occurrence.at, timeZone)} ${text}` : upperFirst(text);
  return <Badge label={label} tone={tone} icon={icon} isMono={showsTime} />;
}
