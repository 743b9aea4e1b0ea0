import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { Icon } from '../Icon';
import { Text, type TextVariant } from '../Text';
import { CONTROL_CLASS, Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  valueText: string | null;
  valueVariant?: TextVariant;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is selected in a sheet. Its accessible name is "label: value". */
export function SelectField({
  valueText,
  valueVariant,
  placeholder = 'Choose',
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={handlePress}
        className={`${CONTROL_CLASS} py-2 active:opacity-60 ${fieldProps.error === undefined ? 'border-outline' : 'border-danger'}`}
      >
        <Text
          variant={valueVariant}
          color={valueText === null ? 'muted' : 'ink'}
          className="flex-1"
        >
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} size={18} />
      </Pressable>
    </Field>
  );
}
