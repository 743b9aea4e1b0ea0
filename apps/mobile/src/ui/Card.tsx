import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useShadowStyle } from './theme/hooks';

const ACCENT_CLASSES = {
  none: '',
  brand: 'border-l-4 border-brand',
  caution: 'border-l-4 border-cautionAccent',
  danger: 'border-l-4 border-danger',
};

export type CardAccent = keyof typeof ACCENT_CLASSES;

interface CardProps extends ViewProps {
  /** Colors the left border of a card that needs attention. */
  accent?: CardAccent;
  /** Removes the padding and the gap, for content that brings its own. */
  isFlush?: boolean;
}

export function Card({
  accent = 'none',
  isFlush = false,
  className = '',
  style,
  ...props
}: CardProps): ReactElement {
  const shadowStyle = useShadowStyle();
  return (
    <View
      className={`rounded-xl bg-card ${isFlush ? '' : 'gap-3 p-3.5'} ${ACCENT_CLASSES[accent]} ${className}`}
      style={[shadowStyle, style]}
      {...props}
    />
  );
}
