import type { ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

interface CylinderGradientProps {
  id: string;
  color: string;
  shadeColor: string;
}

/** Shades a shape as a horizontal cylinder that is lit from above. */
export function CylinderGradient({ id, color, shadeColor }: CylinderGradientProps): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={shadeColor} />
      <Stop offset="0.25" stopColor={color} />
      <Stop offset="0.5" stopColor={color} />
      <Stop offset="1" stopColor={shadeColor} />
    </LinearGradient>
  );
}
