import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../Text';
import { usePalette } from '../theme/hooks';
import { CONTROL_CLASS, Field, type FieldProps } from './Field';

/** A half-width field clips larger digits, so that 2500 would read as 250. */
const MAX_AMOUNT_FONT_SCALE = 1.25;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Shown inside the field and appended to its accessible name, as in "Water (mL)". */
  unit?: string;
  /** Shares the row with the input, so that the error spans both. */
  adjacentControl?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  className,
  unit,
  adjacentControl,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';
  const validBorderColor = isFocused ? palette.brand : palette.outline;
  const borderColor = error === undefined ? validBorderColor : palette.danger;
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <View
            className={`${CONTROL_CLASS} ${inputProps.readOnly ? 'border-dashed' : ''}`}
            style={{ borderColor, boxShadow: `0 0 0 ${isFocused ? 1 : 0}px ${borderColor}` }}
          >
            <TextInput
              aria-label={unit === undefined ? label : `${label} (${unit})`}
              placeholderTextColor={palette.muted}
              maxFontSizeMultiplier={isNumeric ? MAX_AMOUNT_FONT_SCALE : undefined}
              // iOS scrolls a multiline field above the keyboard only if the field itself does not scroll.
              scrollEnabled={!inputProps.multiline}
              textAlignVertical={inputProps.multiline ? 'top' : 'center'}
              className={`min-w-0 flex-1 bg-transparent px-0 py-2.5 text-ink web:outline-none ${isNumeric ? 'font-monoStrong text-[18px]' : 'font-sans text-[16px]'} ${inputProps.multiline ? 'min-h-16' : 'min-h-[46px]'}`}
              onFocus={(event) => {
                setIsFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              {...inputProps}
            />
            {unit !== undefined && (
              <Text
                aria-hidden
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
              >
                {unit}
              </Text>
            )}
          </View>
        </View>
        {adjacentControl !== undefined && <View className="flex-1">{adjacentControl}</View>}
      </View>
    </Field>
  );
}
