import { MAX_TIMES_PER_DAY } from '@drawline/core/records';
import { type ClockTime, fromMinuteOfDay } from '@drawline/core/time';
import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields/Field';
import { TimeField } from '../../ui/fields/TimeField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { DEFAULT_DOSE_TIME } from './schedule-schema';

/** An added row takes the first of these that is unused. */
const INITIAL_TIMES: ClockTime[] = [
  DEFAULT_DOSE_TIME,
  '20:00',
  ...range(12, 24).map((hour) => fromMinuteOfDay(hour * 60)),
];

interface TimesFieldProps {
  times: ClockTime[];
  error?: string;
  onChange: (times: ClockTime[]) => void;
}

export function TimesField({ times, error, onChange }: TimesFieldProps): ReactElement {
  return (
    <View className="gap-2">
      {times.map((time, rowIndex) => (
        <View key={rowIndex} className="-mr-3 flex-row items-end">
          <TimeField
            label={`Time ${rowIndex + 1}`}
            value={time}
            onChange={(nextTime) =>
              onChange(times.map((other, index) => (index === rowIndex ? nextTime : other)))
            }
            className="flex-1"
          />
          <IconButton
            icon={X}
            color="muted"
            accessibilityLabel={`Remove time ${rowIndex + 1}`}
            onPress={() => onChange(times.filter((_, index) => index !== rowIndex))}
          />
        </View>
      ))}
      {error !== undefined && <FieldError message={error} />}
      <View className="-my-1 -ml-4 flex-row flex-wrap items-center justify-between">
        <Button
          variant="text"
          icon={Plus}
          label="Add a time"
          disabled={times.length >= MAX_TIMES_PER_DAY}
          onPress={() => onChange([...times, ...difference(INITIAL_TIMES, times).slice(0, 1)])}
        />
        <Text variant="caption" color="muted" className="pl-4">
          Up to {MAX_TIMES_PER_DAY} a day
        </Text>
      </View>
    </View>
  );
}
