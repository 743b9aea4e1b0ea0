import { type ClockTime, fromMinuteOfDay, toMinuteOfDay } from '@drawline/core/time';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { formatClockTime, formatHour } from '../format/dates';
import { IconButton } from '../IconButton';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { SelectField } from './SelectField';

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const minuteOfDay = toMinuteOfDay(value);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  function setMinuteOfDay(nextMinuteOfDay: number): void {
    onChange(fromMinuteOfDay(nextMinuteOfDay));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Clock}
        valueVariant="mono"
        valueText={formatClockTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setIsOpen(false)}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        >
          <View className="flex-row items-center justify-between">
            <IconButton
              icon={Minus}
              accessibilityLabel="One minute earlier"
              className="bg-brandSoft"
              disabled={value === '00:00'}
              onPress={() => setMinuteOfDay(minuteOfDay - 1)}
            />
            <Text variant="monoTitle" color="brand" aria-live="polite" className="shrink">
              {formatClockTime(value)}
            </Text>
            <IconButton
              icon={Plus}
              accessibilityLabel="One minute later"
              className="bg-brandSoft"
              disabled={value === '23:59'}
              onPress={() => setMinuteOfDay(minuteOfDay + 1)}
            />
          </View>
          <NumberGrid
            label="Hour"
            options={range(24)}
            value={hour}
            formatOption={(option) => formatHour(fromMinuteOfDay(option * 60))}
            onChange={(option) => setMinuteOfDay(option * 60 + minute)}
          />
          <NumberGrid
            label="Minute"
            options={range(0, 60, 5)}
            value={minute}
            formatOption={(option) => `:${String(option).padStart(2, '0')}`}
            onChange={(option) => setMinuteOfDay(hour * 60 + option)}
          />
        </Sheet>
      )}
    </>
  );
}

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
}

function NumberGrid({
  label,
  options,
  value,
  formatOption,
  onChange,
}: NumberGridProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="gap-1">
        {chunk(options, 6).map((row, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1">
            {row.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={formatOption(option)}
                isSelected={option === value}
                onPress={() => onChange(option)}
                className="flex-1"
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}
