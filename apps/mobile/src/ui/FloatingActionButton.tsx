import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { useShadowStyle } from './theme/hooks';

interface FloatingActionButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Floats in its parent's bottom right corner. Scrolling content needs 88 px of room at its end. */
export function FloatingActionButton({
  icon,
  accessibilityLabel,
  onPress,
}: FloatingActionButtonProps): ReactElement {
  const shadowStyle = useShadowStyle();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full border-2 border-page bg-brand active:opacity-70"
      style={shadowStyle}
    >
      <Icon icon={icon} color="onBrand" size={24} />
    </Pressable>
  );
}
