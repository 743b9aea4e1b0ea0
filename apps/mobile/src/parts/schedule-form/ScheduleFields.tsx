import { getUtcOffsetMs } from '@drawline/core/time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/fields/DateField';
import { formatTimeZone } from '../../ui/format/time-zones';
import { Notice } from '../../ui/Notice';
import { DayPatternFields, type DayPatternFieldsProps } from './DayPatternFields';
import { TimesField } from './TimesField';

interface ScheduleFieldsProps extends DayPatternFieldsProps {
  /** Shown under the dates. */
  children?: ReactNode;
}

export function ScheduleFields({ children, ...props }: ScheduleFieldsProps): ReactElement {
  const { values, errors, onChange } = props;
  const { now, timeZone, today } = useCurrentTime();
  const isDeviceTime = getUtcOffsetMs(now, values.timeZone) === getUtcOffsetMs(now, timeZone);
  return (
    <Card>
      <DayPatternFields {...props} />
      <TimesField
        times={values.times}
        error={errors.times}
        onChange={(times) => onChange({ times })}
      />
      {!isDeviceTime && (
        <Notice
          message={`This schedule is in ${formatTimeZone(values.timeZone)} time, which differs from your phone's.`}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <DateField
          label="First day"
          value={values.startDate}
          today={today}
          onChange={(startDate) => onChange({ startDate })}
          className="min-w-[144px] flex-1"
        />
        <DateField
          label="Last day"
          placeholder="No end"
          value={values.endDate}
          today={today}
          error={errors.endDate}
          onChange={(endDate) => onChange({ endDate })}
          onClear={() => onChange({ endDate: null })}
          className="min-w-[144px] flex-1"
        />
      </View>
      {children}
    </Card>
  );
}
