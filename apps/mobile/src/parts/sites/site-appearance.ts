import type { SiteRecency } from '@drawline/core/sites';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { formatCount } from '../../ui/format/counts';
import type { Tone } from '../../ui/theme/tones';

export const RECENCY_APPEARANCES: Record<
  SiteRecency,
  { label: string; tone: Tone; icon: LucideIcon }
> = {
  'under-2-days': { label: 'Under 2 days', tone: 'danger', icon: X },
  '2-to-4-days': { label: '2 to 4 days', tone: 'caution', icon: Clock },
  '5-days-or-never': { label: '5+ days or never', tone: 'good', icon: Check },
};

export function describeLastUse(daysSinceUse: number | null): string {
  if (daysSinceUse === null) return 'Never used';
  return daysSinceUse === 0
    ? 'Used in the last 24 hours'
    : `Used ${formatCount(daysSinceUse, 'day')} ago`;
}
