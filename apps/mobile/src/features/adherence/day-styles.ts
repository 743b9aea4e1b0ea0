import type { DayStatus } from '@drawline/core/adherence';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ColorName } from '../../ui/theme/tokens';
import { TONE_STYLES } from '../../ui/theme/tones';

export interface DayStyle {
  label: string;
  /** Unique per status, so that no status depends on its color. Null shows the counts instead. */
  icon: LucideIcon | null;
  backgroundClass: string;
  color: ColorName;
}

const UNFILLED_STYLE = { backgroundClass: 'bg-card', color: 'muted' } as const;

/** In the order of the legend. */
export const DAY_STYLES: Record<DayStatus, DayStyle> = {
  met: { label: 'On time', icon: Check, ...TONE_STYLES.good },
  'partly-met': { label: 'Partly on time', icon: null, ...TONE_STYLES.caution },
  'off-schedule': { label: 'Late or early', icon: Clock, ...TONE_STYLES.caution },
  missed: { label: 'Missed', icon: X, ...TONE_STYLES.danger },
  skipped: { label: 'Skipped', icon: SkipForward, ...TONE_STYLES.neutral },
  paused: { label: 'Paused', icon: Pause, ...TONE_STYLES.neutral },
  'unscored-dose': { label: 'Taken, not counted', icon: Plus, ...TONE_STYLES.neutral },
  'in-progress': { label: 'On time so far', icon: Ellipsis, ...TONE_STYLES.brand },
  upcoming: { label: 'Upcoming', icon: Circle, ...UNFILLED_STYLE },
  rest: { label: 'Rest day', icon: Minus, ...UNFILLED_STYLE },
};
