import { getSiteRecency, type Site } from '@drawline/core/sites';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { usePalette } from '../../ui/theme/hooks';
import { TONE_STYLES } from '../../ui/theme/tones';
import { describeLastUse, RECENCY_APPEARANCES } from './site-appearance';

const MARKER_SIZE = 44;

interface SiteMarkerProps {
  site: Site;
  daysSinceUse: number | null;
  isSuggested: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SiteMarker({
  site,
  daysSinceUse,
  isSuggested,
  isSelected,
  onPress,
}: SiteMarkerProps): ReactElement {
  const palette = usePalette();
  const { tone, icon } = RECENCY_APPEARANCES[getSiteRecency(daysSinceUse)];
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <Pressable
      role="radio"
      aria-label={`${site.label}. ${describeLastUse(daysSinceUse)}${isSuggested ? '. Suggested' : ''}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`absolute items-center justify-center rounded-full border-[3px] active:opacity-60 ${isSuggested ? 'border-brand' : 'border-transparent'}`}
      style={{
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        left: site.x - MARKER_SIZE / 2,
        top: site.y - MARKER_SIZE / 2,
      }}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-2 ${backgroundClass}`}
        style={[{ borderColor: palette[color] }, isSelected && { backgroundColor: palette[color] }]}
      >
        <Icon icon={icon} color={isSelected ? 'card' : color} size={16} />
      </View>
    </Pressable>
  );
}
