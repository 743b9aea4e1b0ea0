import { describe, expect, it } from 'vitest';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../../../test/support/record-builders';
import {
  createScheduleValues,
  parseSchedule,
  type ScheduleValues,
  toScheduleValues,
} from './schedule-schema';

const INITIAL_VALUES = createScheduleValues({
  now: Date.parse(DEFAULT_NOW),
  timeZone: DEFAULT_TIME_ZONE,
});
const FIVE_ON_TWO_OFF = { type: 'custom', hasCycle: true, daysOn: '5', daysOff: '2' } as const;

function parseValues(values: Partial<ScheduleValues>) {
  return parseSchedule({ ...INITIAL_VALUES, ...values });
}

describe('parseSchedule', () => {
  it.each([
    ['the initial values, which have no type', {}, 'type'],
    ['an interval of 0', { type: 'everyNDays', intervalDays: '0' }, 'intervalDays'],
    ['an interval of 3.5', { type: 'everyNDays', intervalDays: '3.5' }, 'intervalDays'],
    ['an interval of 366', { type: 'everyNDays', intervalDays: '366' }, 'intervalDays'],
    ['a weekly schedule without a weekday', { type: 'weekly' }, 'weekdays'],
    ['a custom schedule without weekdays or a cycle', { type: 'custom' }, 'weekdays'],
    ['a cycle without days off', { ...FIVE_ON_TWO_OFF, daysOff: '' }, 'daysOff'],
    ['weekdays that are always days off', { ...FIVE_ON_TWO_OFF, weekdays: [6, 7] }, 'weekdays'],
    ['no time', { type: 'daily', times: [] }, 'times'],
    ['a repeated time', { type: 'daily', times: ['08:00', '08:00'] }, 'times'],
    ['an end before the start', { type: 'daily', endDate: '2027-01-31' }, 'endDate'],
    [
      'an end before the first dose',
      { type: 'weekly', weekdays: [5], endDate: '2027-02-04' },
      'endDate',
    ],
  ])('rejects %s', (_name, values, fieldName) => {
    expect(parseValues(values)).toEqual({
      rule: null,
      errors: { [fieldName]: expect.any(String) },
    });
  });

  it('accepts an end on the start date', () => {
    expect(parseValues({ type: 'daily', endDate: '2027-02-01' }).errors).toEqual({});
  });

  it('ignores the fields of other types', () => {
    const values = { ...FIVE_ON_TWO_OFF, type: 'daily', intervalDays: 'x', weekdays: [1] };
    expect(parseValues(values).rule).toMatchObject({
      intervalDays: null,
      weekdays: null,
      daysOn: null,
      daysOff: null,
    });
  });

  it('sorts the times', () => {
    const { rule } = parseValues({ type: 'daily', times: ['20:00', '08:00'] });
    expect(rule.times).toEqual(['08:00', '20:00']);
  });

  it('returns a saved rule unchanged', () => {
    const { rule } = parseValues({ ...FIVE_ON_TWO_OFF, weekdays: [1, 3], endDate: '2027-06-01' });
    expect(parseSchedule(toScheduleValues(rule)).rule).toEqual(rule);
  });
});
