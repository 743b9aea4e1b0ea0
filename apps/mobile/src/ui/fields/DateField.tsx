import { MAX_RECORD_DATE, MIN_RECORD_DATE } from '@drawline/core/records';
import { type CalendarDate, getMonthStart } from '@drawline/core/time';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../Button';
import { formatDate, formatRelativeDate } from '../format/dates';
import { MonthGrid } from '../MonthGrid';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  placeholder?: string;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

export function DateField({
  value,
  today,
  onChange,
  onClear,
  minDate = MIN_RECORD_DATE,
  maxDate = MAX_RECORD_DATE,
  ...fieldProps
}: DateFieldProps): ReactElement {
  // Null while the sheet is closed.
  const [monthStart, setMonthStart] = useState<CalendarDate | null>(null);

  function selectDate(date: CalendarDate | null): void {
    setMonthStart(null);
    if (date === null) onClear?.();
    else onChange(date);
  }

  function renderDay(date: CalendarDate): ReactElement {
    const isSelected = date === value;
    const isDisabled = date < minDate || date > maxDate;
    return (
      <Pressable
        role="radio"
        aria-label={formatDate(date, 'full')}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => selectDate(date)}
        className={`min-h-11 items-center justify-center rounded-lg border-2 active:opacity-60 ${isSelected ? 'bg-brand' : 'bg-card'} ${isSelected || date === today ? 'border-brand' : 'border-card'} ${isDisabled ? 'opacity-30' : ''}`}
      >
        <Text variant="mono" color={isSelected ? 'onBrand' : 'ink'} maxFontSizeMultiplier={1.6}>
          {Number(date.slice(8))}
        </Text>
      </Pressable>
    );
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        valueText={value === null ? null : formatRelativeDate(value, today)}
        onPress={() => setMonthStart(getMonthStart(value ?? today))}
      />
      {monthStart !== null && (
        <Sheet title={fieldProps.label} onClose={() => setMonthStart(null)}>
          {/* The height of six weeks keeps the month buttons stationary while paging. */}
          <View className="-mx-2.5 min-h-[336px]">
            <MonthGrid
              monthStart={monthStart}
              onMonthChange={setMonthStart}
              minDate={minDate}
              maxDate={maxDate}
              renderDay={renderDay}
            />
          </View>
          {onClear && value !== null && (
            <Button label="Clear date" variant="secondary" onPress={() => selectDate(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}
