import {
  type AmountSpec,
  describeAmountError,
  formatAmount,
  parseAmount,
} from '@drawline/core/amounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends Omit<TextFieldProps, 'unit' | 'inputMode'> {
  spec: AmountSpec;
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * A decimal field that shows its own parse errors, except for empty text: pass that one as `error`
 * when the user saves.
 */
export function AmountField({
  spec,
  error,
  className = '',
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const result = parseAmount(fieldProps.value, spec);
  const hasParseError = result.status !== 'valid' && result.status !== 'empty';
  return (
    <View className={`gap-2 ${className}`}>
      <TextField
        inputMode="decimal"
        returnKeyType="done"
        autoCorrect={false}
        autoComplete="off"
        unit={spec.unit}
        error={hasParseError ? describeAmountError(result, spec) : error}
        {...fieldProps}
      />
      {result.status === 'ambiguous' && (
        <View className="flex-row gap-3">
          {result.readings.map(({ value, text }) => (
            <Button
              key={text}
              variant="secondary"
              label={`${formatAmount(value)} ${spec.unit}`}
              className="flex-1"
              onPress={() => fieldProps.onChangeText(text)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
