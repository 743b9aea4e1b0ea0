import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/ui/fields/Chip';
import { Field } from '../../src/ui/fields/Field';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}
