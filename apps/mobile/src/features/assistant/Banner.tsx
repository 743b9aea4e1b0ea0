import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONE_STYLES } from '../../ui/theme/tones';

// A banner does not scroll, so unlimited scaling would leave no room for the chat.
const MAX_FONT_SCALE = 1.3;

interface BannerProps {
  icon: LucideIcon;
  tone: 'brand' | 'caution';
  message: string;
}

export function Banner({ icon, tone, message }: BannerProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View
      role={tone === 'caution' ? 'alert' : undefined}
      className={`flex-row items-center gap-2 px-4 py-2 ${backgroundClass}`}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
