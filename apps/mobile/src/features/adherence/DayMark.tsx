import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { DayStyle } from './day-styles';

interface DayMarkProps extends Pick<DayStyle, 'icon' | 'color'> {
  /** Shown when `icon` is null, as in "1/2". */
  countsText: string;
}

export function DayMark({ icon, color, countsText }: DayMarkProps): ReactElement {
  return (
    <View className="min-h-[19px] justify-center">
      {icon ? (
        <Icon icon={icon} color={color} size={14} />
      ) : (
        <Text
          variant="monoCaptionStrong"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          className="tracking-[-1px]"
        >
          {countsText}
        </Text>
      )}
    </View>
  );
}
