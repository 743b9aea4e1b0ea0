import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/fields/DateField';
import { DayPatternFields, type DayPatternFieldsProps } from './DayPatternFields';
import { TimesField } from './TimesField';

interface ScheduleFieldsProps extends DayPatternFieldsProps {
  /** Shown under the dates. */
  children?: ReactNode;
}

export function ScheduleFields({ children, ...props }: ScheduleFieldsProps): ReactElement {
  const { values, errors, onChange } = props;
  const { today } = useCurrentTime();
  return (
    <Card>
      <DayPatternFields {...props} />
      <TimesField
        times={values.times}
        error={errors.times}
        onChange={(times) => onChange({ times })}
      />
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
