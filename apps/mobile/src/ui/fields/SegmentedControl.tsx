import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shows a lock. `onChange` is still called, so that the caller can open the Paywall. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row rounded-[10px] bg-inset p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.isLocked ? `${option.label}, Premium` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-lg border px-0.5 active:opacity-60 ${isSelected ? 'border-outline bg-raised' : 'border-inset bg-inset'}`}
          >
            {option.isLocked && <Icon icon={Lock} size={13} />}
            <Text
              variant="captionStrong"
              color={isSelected ? 'brand' : 'muted'}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
