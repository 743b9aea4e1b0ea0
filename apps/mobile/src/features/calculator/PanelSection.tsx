import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { GaugeState } from '../../parts/draw/gauge-state';

const BORDER_CLASSES: Record<GaugeState['tone'], string> = {
  muted: 'border-card',
  brand: 'border-card',
  caution: 'border-cautionAccent',
  danger: 'border-danger',
};

interface PanelSectionProps {
  tone: GaugeState['tone'];
  minHeight?: number;
  className: string;
  children: ReactNode;
}

/** A full-width part of the result panel. Its status border is always present, so a warning shifts nothing. */
export function PanelSection({
  tone,
  minHeight,
  className,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <View
      className={`border-l-4 bg-card pl-3 pr-4 ${BORDER_CLASSES[tone]} ${className}`}
      style={{ minHeight }}
    >
      {children}
    </View>
  );
}
