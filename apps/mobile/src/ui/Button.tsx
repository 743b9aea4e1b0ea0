import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme/hooks';
import type { ColorName } from './theme/tokens';

const VARIANT_STYLES = {
  primary: { backgroundClass: 'bg-brand', color: 'onBrand' },
  secondary: { backgroundClass: 'bg-brandSoft', color: 'brand' },
  text: { backgroundClass: '', color: 'brand' },
  destructive: { backgroundClass: 'bg-dangerSoft', color: 'danger' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANT_STYLES;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the visible text needs context. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { backgroundClass, color } = VARIANT_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-[10px] px-4 py-2 active:opacity-70 ${backgroundClass} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={18} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
