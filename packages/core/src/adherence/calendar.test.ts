import { expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  parseTime,
} from '../../test/support/course-builders';
import { getFirstCalendarDate, listCalendarDoses, summarizeDay } from './calendar';

const MORNING_LOG = buildLog('02-01 08:00');
const EVENING_PAUSE = { from: parseTime('02-01 12:00'), until: null };
const ALL_DAY_PAUSE = { from: parseTime('02-01 00:00'), until: null };

function summarizeFirstDay(history, now = '02-03 12:00') {
  const timeline = buildCourseTimeline({ times: ['08:00', '20:00'] }, history);
  return summarizeDay(
    listCalendarDoses(timeline, '2027-02-01', '2027-02-01', buildDeviceTime(now)),
  );
}

test.each([
  { expected: 'met', history: { logs: [MORNING_LOG, buildLog('02-01 20:00')] } },
  { expected: 'partly-met', history: { logs: [MORNING_LOG] } },
  { expected: 'in-progress', history: { logs: [MORNING_LOG] }, now: '02-01 12:00' },
  {
    expected: 'off-schedule',
    history: { logs: [buildLog('02-01 15:00', '02-01 08:00')], pauses: [EVENING_PAUSE] },
  },
  { expected: 'skipped', history: { skips: [parseTime('02-01 08:00'), parseTime('02-01 20:00')] } },
  { expected: 'missed', history: { skips: [parseTime('02-01 08:00')] } },
  { expected: 'upcoming', history: {}, now: '01-31 12:00' },
  { expected: 'paused', history: { pauses: [ALL_DAY_PAUSE] } },
  {
    expected: 'unscored-dose',
    history: { pauses: [ALL_DAY_PAUSE], logs: [buildLog('02-01 01:00')] },
  },
  { expected: 'rest', history: { archivedAt: parseTime('01-31 12:00') } },
])('a day has the status $expected', ({ expected, history, now }) => {
  expect(summarizeFirstDay(history, now).status).toBe(expected);
});

test('a paused dose does not make a day partly met', () => {
  expect(summarizeFirstDay({ logs: [MORNING_LOG], pauses: [EVENING_PAUSE] })).toEqual({
    status: 'met',
    metCount: 1,
    expectedCount: 1,
  });
});

test('the calendar reaches back to a log from before the start date', () => {
  const timeline = buildCourseTimeline({}, { logs: [buildLog('01-20 23:00')] });
  expect(getFirstCalendarDate([timeline], buildDeviceTime('03-01 12:00'))).toBe('2027-01-20');
});
