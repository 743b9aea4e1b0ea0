import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  /** Sets the width or the horizontal padding. */
  className?: string;
}

export function Chip({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  onPress,
  className = 'px-3',
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center rounded-lg active:opacity-60 ${isSelected ? 'bg-brand' : 'bg-inset'} ${className}`}
    >
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'onBrand' : 'ink'}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
