import { expect, test } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  buildVersion,
  parseTime,
} from '../../test/support/course-builders';
import { planStartCorrection } from '../schedule';
import { countMissedAtSetUp, previewRegrade } from './regrade';

function previewStartDate(startDate) {
  const timeline = buildCourseTimeline(
    {},
    { logs: [buildLog('01-31 08:00'), buildLog('02-03 08:00')] },
  );
  return previewRegrade(
    timeline,
    planStartCorrection(timeline, startDate),
    buildDeviceTime('02-03 09:00'),
  );
}

test('a later start date removes the missed doses before it', () => {
  expect(previewStartDate('2027-02-03')).toMatchObject({
    removedCount: 2,
    addedCount: 0,
    scoreBefore: { days7: { percent: 33 } },
    scoreAfter: { days7: { percent: 100 } },
  });
});

test('an earlier start date adds doses, which are missed unless a log answers them', () => {
  expect(previewStartDate('2027-01-29')).toMatchObject({
    removedCount: 0,
    addedCount: 3,
    addedMissedCount: 2,
  });
});

test.each([
  { now: '02-01 23:00', expectedCount: 0 },
  { now: '02-04 14:00', expectedCount: 3 },
  { now: '02-04 14:01', expectedCount: 4 },
])(
  'a course from 1 February that is set up at $now has missed $expectedCount',
  ({ now, expectedCount }) => {
    expect(countMissedAtSetUp(buildVersion(), parseTime(now))).toBe(expectedCount);
  },
);
