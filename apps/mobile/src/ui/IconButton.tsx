import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import type { ColorName } from './theme/tokens';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'brand',
  disabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}
