import type { ScheduleRule } from '@drawline/core/schedule';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import type { DayPatternFieldsProps } from './DayPatternFields';
import { parseSchedule, type ScheduleValues } from './schedule-schema';

/** The fields that a schedule editor needs in the enclosing form. */
export interface ScheduleFormValues {
  schedule: ScheduleValues;
  correctsStartDate: boolean;
}

interface ScheduleField {
  /** Null while the schedule is incomplete or invalid. */
  rule: ScheduleRule | null;
  fieldProps: DayPatternFieldsProps;
}

export function useScheduleField(): ScheduleField {
  const { field, formState } = useController<ScheduleFormValues, 'schedule'>({ name: 'schedule' });
  const { rule, errors } = useMemo(() => parseSchedule(field.value), [field.value]);
  return {
    rule,
    fieldProps: {
      values: field.value,
      errors,
      isSubmitted: formState.isSubmitted,
      onChange: (patch) => field.onChange({ ...field.value, ...patch }),
    },
  };
}
