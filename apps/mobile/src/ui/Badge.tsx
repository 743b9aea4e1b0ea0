import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_STYLES } from './theme/tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Set for a label that contains an amount, a time or a count. */
  isMono?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isMono = false }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View
      className={`min-h-7 max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass}`}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant={isMono ? 'monoCaptionStrong' : 'small'} color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
