import { appendVersions, type CourseTimeline, type ScheduleRule } from '@drawline/core/schedule';
import { planScheduleChange } from '@drawline/core/vials';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/fields/Field';
import { RadioRow } from '../../ui/fields/RadioRow';
import { formatDate } from '../../ui/format/dates';
import { Notice } from '../../ui/Notice';
import { describeShortGap } from '../dose/short-gap-text';
import type { ScheduleValues } from './schedule-schema';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleSummary } from './ScheduleSummary';
import { type ScheduleFormValues, useScheduleField } from './use-schedule-field';

interface SavedScheduleEditorProps {
  timeline: CourseTimeline;
  /** The rule that the form opened with. */
  initialRule: ScheduleRule;
}

export function SavedScheduleEditor({
  timeline,
  initialRule,
}: SavedScheduleEditorProps): ReactElement {
  const currentTime = useCurrentTime();
  const { today } = currentTime;
  const { rule, fieldProps } = useScheduleField();
  const {
    field: { value: correctsStartDate, onChange: setCorrectsStartDate },
  } = useController<ScheduleFormValues, 'correctsStartDate'>({ name: 'correctsStartDate' });
  const plan =
    rule && planScheduleChange(timeline, { initialRule, rule, correctsStartDate }, currentTime);
  const { startDate } = fieldProps.values;
  const canCorrectStartDate =
    startDate !== initialRule.startDate && (startDate < today || initialRule.startDate <= today);

  function handleChange(patch: Partial<ScheduleValues>): void {
    // A past date before the saved one is most likely a correction.
    if (patch.startDate !== undefined) {
      setCorrectsStartDate(patch.startDate < initialRule.startDate && patch.startDate < today);
    }
    fieldProps.onChange(patch);
  }

  return (
    <>
      <ScheduleFields {...fieldProps} onChange={handleChange}>
        {canCorrectStartDate && (
          <Field label="Why the new first day">
            <View role="radiogroup" aria-label="Why the new first day" className="gap-1.5">
              <RadioRow
                title="Count from this day"
                subtitle="Past days stay as they are."
                isSelected={!correctsStartDate}
                onPress={() => setCorrectsStartDate(false)}
              />
              <RadioRow
                title="Correct a mistake"
                subtitle="Past days are regraded. You see how before it is saved."
                isSelected={correctsStartDate}
                onPress={() => setCorrectsStartDate(true)}
              />
            </View>
          </Field>
        )}
      </ScheduleFields>
      {plan && (
        <Card accent={plan.shortGap ? 'caution' : 'none'}>
          <ScheduleSummary timeline={appendVersions(timeline, plan.versions)} />
          {plan.appliesFrom !== null && (
            <Notice
              tone="brand"
              icon={CalendarClock}
              title={`Applies from ${formatDate(plan.appliesFrom, 'full')}`}
              message="Earlier days keep their times."
            />
          )}
          {plan.shortGap && (
            <Notice
              tone="caution"
              title="Shorter gap than usual"
              message={describeShortGap(plan.shortGap, currentTime)}
            />
          )}
        </Card>
      )}
    </>
  );
}
