import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioRow } from '../fields/RadioRow';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of radio rows that closes when one is selected. */
export function OptionSheet<Value>({
  title,
  message,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message !== undefined && (
        <Text variant="caption" color="muted">
          {message}
        </Text>
      )}
      <View role="radiogroup" aria-label={title} className="gap-2">
        {options.map((option, index) => (
          <RadioRow
            key={index}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
