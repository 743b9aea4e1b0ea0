import type { ScheduleType } from '@drawline/core/records';
import { chunk, xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/fields/Chip';
import { DayCountField } from '../../ui/fields/DayCountField';
import { Field } from '../../ui/fields/Field';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { FIRST_WEEKDAY, formatWeekday } from '../../ui/format/dates';
import { PERIOD_RANGE, type ScheduleErrors, type ScheduleValues } from './schedule-schema';

const TYPE_OPTIONS: { type: ScheduleType; label: string }[] = [
  { type: 'daily', label: 'Daily' },
  { type: 'weekly', label: 'Weekly' },
  { type: 'everyNDays', label: 'Every few days' },
  { type: 'custom', label: 'Custom' },
];
const WEEKDAYS = range(7).map((index) => ((FIRST_WEEKDAY - 1 + index) % 7) + 1);
// Seven 44 pt targets do not fit a narrow phone, where the two groups wrap onto two rows.
const WEEKDAY_GROUPS = chunk(WEEKDAYS, 4);

export interface DayPatternFieldsProps {
  values: ScheduleValues;
  errors: ScheduleErrors;
  /** A missing choice is an error only once this is true. */
  isSubmitted: boolean;
  onChange: (patch: Partial<ScheduleValues>) => void;
}

/** Edits the days on which a schedule has doses. */
export function DayPatternFields(props: DayPatternFieldsProps): ReactElement {
  const { values, errors, isSubmitted, onChange } = props;

  function renderPeriod(name: 'intervalDays' | 'daysOn' | 'daysOff', label: string): ReactElement {
    return (
      <DayCountField
        label={label}
        range={PERIOD_RANGE}
        value={values[name]}
        isSubmitted={isSubmitted}
        onChangeText={(text) => onChange({ [name]: text })}
        className="flex-1"
      />
    );
  }

  return (
    <>
      <Field label="How often" error={isSubmitted ? errors.type : undefined}>
        <View role="radiogroup" aria-label="How often" className="flex-row flex-wrap gap-1.5">
          {TYPE_OPTIONS.map(({ type, label }) => (
            <Chip
              key={type}
              role="radio"
              label={label}
              isSelected={type === values.type}
              onPress={() => onChange({ type })}
              className="grow basis-[45%]"
            />
          ))}
        </View>
      </Field>
      {values.type === 'everyNDays' && (
        <View className="flex-row">{renderPeriod('intervalDays', 'Every')}</View>
      )}
      {(values.type === 'weekly' || values.type === 'custom') && <WeekdayField {...props} />}
      {values.type === 'custom' && (
        <>
          <View className="-mx-3.5 -my-2">
            <SwitchRow
              title="Days on and days off"
              subtitle="Counted from the first day"
              value={values.hasCycle}
              onChange={(hasCycle) => onChange({ hasCycle })}
            />
          </View>
          {values.hasCycle && (
            <View className="flex-row gap-3">
              {renderPeriod('daysOn', 'Days on')}
              {renderPeriod('daysOff', 'Days off')}
            </View>
          )}
        </>
      )}
    </>
  );
}

function WeekdayField({
  values: { type, hasCycle, weekdays },
  errors,
  isSubmitted,
  onChange,
}: DayPatternFieldsProps): ReactElement {
  const isOptional = type === 'custom' && hasCycle;
  return (
    <Field
      label="Weekdays"
      hint={isOptional ? 'Optional. Limits the days on to these weekdays.' : undefined}
      error={isSubmitted || weekdays.length > 0 ? errors.weekdays : undefined}
    >
      <View role="group" aria-label="Weekdays" className="flex-row flex-wrap gap-[3px]">
        {WEEKDAY_GROUPS.map((group, index) => (
          <View key={index} className="flex-row gap-[3px]" style={{ flexGrow: group.length }}>
            {group.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, 'short')}
                accessibilityLabel={formatWeekday(weekday, 'long')}
                isSelected={weekdays.includes(weekday)}
                onPress={() => onChange({ weekdays: xor(weekdays, [weekday]).sort() })}
                className="w-11 grow"
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}
