import { type CalendarDate, type EpochMs, toInstant, toLocalDateTime } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateField } from './DateField';
import { FieldError } from './Field';
import { TimeField } from './TimeField';

interface PastDateTimeFieldProps {
  value: EpochMs;
  onChange: (instant: EpochMs) => void;
  today: CalendarDate;
  timeZone: string;
  error?: string;
}

/** Edits an instant on `today` or earlier. The caller rejects a time later today. */
export function PastDateTimeField({
  value,
  onChange,
  today,
  timeZone,
  error,
}: PastDateTimeFieldProps): ReactElement {
  const local = toLocalDateTime(value, timeZone);
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <DateField
          label="Date"
          className="flex-1"
          value={local.date}
          today={today}
          maxDate={today}
          onChange={(date) => onChange(toInstant({ ...local, date }, timeZone))}
        />
        <TimeField
          label="Time"
          className="min-w-[132px] flex-1"
          value={local.time}
          onChange={(time) => onChange(toInstant({ ...local, time }, timeZone))}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
