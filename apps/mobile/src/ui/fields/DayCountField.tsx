import type { ReactElement } from 'react';
import { createDayCountSchema, type DayRange } from './day-count-schema';
import { TextField, type TextFieldProps } from './TextField';

interface DayCountFieldProps extends Omit<TextFieldProps, 'unit' | 'inputMode' | 'hint' | 'error'> {
  range: DayRange;
  value: string;
  /** An empty field is an error only once this is true. */
  isSubmitted: boolean;
}

/** A whole-number field that states its range and shows its own errors. */
export function DayCountField({
  range,
  isSubmitted,
  ...fieldProps
}: DayCountFieldProps): ReactElement {
  const { error } = createDayCountSchema(range).safeParse(fieldProps.value);
  const showsError = isSubmitted || fieldProps.value.trim() !== '';
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      unit="days"
      hint={`${range.min} to ${range.max}`}
      error={showsError ? error?.issues[0]?.message : undefined}
      {...fieldProps}
    />
  );
}
