import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from './theme/hooks';
import type { ColorName } from './theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it provides the accessible name. */
export function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
