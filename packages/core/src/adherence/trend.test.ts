import { expect, test } from 'vitest';
import { buildCourseTimeline, buildLog, parseTime } from '../../test/support/course-builders';
import { listOutcomes } from './outcomes';
import { listWeekRatios } from './trend';

const now = parseTime('02-09 09:00');
const logs = ['02-02 08:00', '02-05 08:00', '02-08 08:00'].map((takenAt) => buildLog(takenAt));
const outcomes = listOutcomes(buildCourseTimeline({}, { logs }), now);

test('each week counts only its scored doses from the first date on', () => {
  expect(listWeekRatios(outcomes, '2027-02-04', '2027-02-14', now)).toEqual([
    { firstDate: '2027-02-04', lastDate: '2027-02-07', metCount: 1, scoredCount: 4, percent: 25 },
    { firstDate: '2027-02-08', lastDate: '2027-02-14', metCount: 1, scoredCount: 1, percent: 100 },
  ]);
});

test('a range that ends before it starts has no weeks', () => {
  expect(listWeekRatios(outcomes, '2027-03-01', '2027-02-14', now)).toEqual([]);
});
