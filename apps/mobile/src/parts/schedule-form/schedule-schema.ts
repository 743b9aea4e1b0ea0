import { MAX_SCHEDULE_PERIOD_DAYS, type ScheduleType } from '@drawline/core/records';
import { EARLIEST_INSTANT, listNextOccurrences, type ScheduleRule } from '@drawline/core/schedule';
import { type DeviceTime, getToday } from '@drawline/core/time';
import { z } from 'zod';
import { createDayCountSchema, type DayRange } from '../../ui/fields/day-count-schema';

export const PERIOD_RANGE: DayRange = { min: 1, max: MAX_SCHEDULE_PERIOD_DAYS };
export const DEFAULT_DOSE_TIME = '08:00';

/** Keeps the fields of every type, so that switching the type loses no input. */
export interface ScheduleValues extends Pick<
  ScheduleRule,
  'times' | 'startDate' | 'endDate' | 'timeZone'
> {
  type: ScheduleType | null;
  intervalDays: string;
  weekdays: number[];
  /** A custom schedule uses `daysOn` and `daysOff`. */
  hasCycle: boolean;
  daysOn: string;
  daysOff: string;
}

export type ScheduleErrors = Partial<Record<keyof ScheduleValues, string>>;

export type ScheduleResult = { rule: ScheduleRule | null; errors: ScheduleErrors };

/** No type is preselected: a weekly compound that is taken daily is an overdose. */
export function createScheduleValues(deviceTime: DeviceTime): ScheduleValues {
  return {
    type: null,
    intervalDays: '',
    weekdays: [],
    hasCycle: false,
    daysOn: '',
    daysOff: '',
    times: [DEFAULT_DOSE_TIME],
    startDate: getToday(deviceTime),
    endDate: null,
    timeZone: deviceTime.timeZone,
  };
}

export function toScheduleValues(rule: ScheduleRule): ScheduleValues {
  return {
    type: rule.type,
    intervalDays: String(rule.intervalDays ?? ''),
    weekdays: rule.weekdays ?? [],
    hasCycle: rule.daysOn !== null,
    daysOn: String(rule.daysOn ?? ''),
    daysOff: String(rule.daysOff ?? ''),
    times: rule.times,
    startDate: rule.startDate,
    endDate: rule.endDate,
    timeZone: rule.timeZone,
  };
}

/** Returns the rule, or null with the error of each invalid field. Fields of other types are ignored. */
export function parseSchedule(values: ScheduleValues): ScheduleResult {
  const { type, times, startDate, endDate, timeZone } = values;
  const errors: ScheduleErrors = {};

  function parsePeriod(fieldName: 'intervalDays' | 'daysOn' | 'daysOff'): number | null {
    const { data, error } = createDayCountSchema(PERIOD_RANGE).safeParse(values[fieldName]);
    if (error) errors[fieldName] = error.issues[0]?.message;
    return data ?? null;
  }

  const hasCycle = type === 'custom' && values.hasCycle;
  const hasWeekdays = (type === 'weekly' || type === 'custom') && values.weekdays.length > 0;
  const pattern = {
    intervalDays: type === 'everyNDays' ? parsePeriod('intervalDays') : null,
    weekdays: hasWeekdays ? [...values.weekdays].sort() : null,
    daysOn: hasCycle ? parsePeriod('daysOn') : null,
    daysOff: hasCycle ? parsePeriod('daysOff') : null,
  };

  if (type === null) errors.type = 'Choose how often.';
  if (type === 'weekly' && !hasWeekdays) errors.weekdays = 'Choose at least one weekday.';
  if (type === 'custom' && !hasWeekdays && !hasCycle) {
    errors.weekdays = 'Choose at least one weekday, or set days on and days off.';
  }
  if (times.length === 0) errors.times = 'Add at least one time.';
  if (new Set(times).size < times.length) errors.times = 'Two of these times are the same.';
  if (endDate !== null && endDate < startDate) {
    errors.endDate = 'The last day is before the first day.';
  }
  if (type === null || Object.keys(errors).length > 0) return { rule: null, errors };

  const rule = { type, ...pattern, times: [...times].sort(), startDate, endDate, timeZone };
  if (hasOccurrence(rule)) return { rule, errors };
  return hasOccurrence({ ...rule, endDate: null })
    ? { rule: null, errors: { endDate: 'No dose falls between the first and the last day.' } }
    : { rule: null, errors: { weekdays: 'These weekdays always fall on days off.' } };
}

function hasOccurrence(rule: ScheduleRule): boolean {
  return listNextOccurrences([{ ...rule, from: rule.startDate }], EARLIEST_INSTANT, 1).length > 0;
}

export const scheduleSchema = z.custom<ScheduleValues>().transform((values, context) => {
  const { rule, errors } = parseSchedule(values);
  for (const message of Object.values(errors)) context.addIssue({ code: 'custom', message });
  return rule ?? z.NEVER;
});
