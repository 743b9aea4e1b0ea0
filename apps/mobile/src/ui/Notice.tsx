import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_STYLES } from './theme/tones';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  children,
}: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  const isWarning = tone === 'caution' || tone === 'danger';
  return (
    <View className={`gap-2 rounded-[10px] p-3 ${backgroundClass}`}>
      <View role={isWarning ? 'alert' : undefined} className="flex-row gap-2">
        <Icon icon={icon ?? (isWarning ? TriangleAlert : Info)} color={color} size={18} />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="captionStrong" color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
