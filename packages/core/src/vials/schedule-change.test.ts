import { describe, expect, it } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  buildVersion,
} from '../../test/support/course-builders';
import { DAY_MS } from '../time';
import { planScheduleChange } from './schedule-change';

const DEVICE_TIME = buildDeviceTime('02-04 09:00');
const EVERY_THREE_DAYS = { type: 'everyNDays', intervalDays: 3 } as const;

/** Plans `patch` as an edit of the first version of `timeline`. */
function planChange(timeline, patch, { correctsStartDate = false } = {}) {
  const [initialRule] = timeline.versions;
  const rule = { ...initialRule, ...patch };
  return planScheduleChange(timeline, { initialRule, rule, correctsStartDate }, DEVICE_TIME);
}

describe('planScheduleChange', () => {
  it('keeps a field that another device changed meanwhile', () => {
    const versions = [buildVersion(), buildVersion({ times: ['21:00'], from: '2027-02-03' })];
    const plan = planChange(buildCourseTimeline({}, { versions }), { endDate: '2027-03-01' });
    expect(plan.versions).toMatchObject([{ times: ['21:00'], endDate: '2027-03-01' }]);
  });

  it('does not mix the day patterns of two devices', () => {
    const versions = [buildVersion(EVERY_THREE_DAYS), buildVersion({ from: '2027-02-03' })];
    const plan = planChange(buildCourseTimeline({}, { versions }), { intervalDays: 7 });
    expect(plan.versions).toMatchObject([{ type: 'everyNDays', intervalDays: 7 }]);
  });

  it('does not regrade the past for a new start date that is not a correction', () => {
    const plan = planChange(buildCourseTimeline(EVERY_THREE_DAYS), { startDate: '2027-02-02' });
    expect(plan).toMatchObject({ regradesPast: false, appliesFrom: '2027-02-04' });
  });

  it('keeps past times when a correction comes with a new time', () => {
    const patch = { startDate: '2027-01-30', times: ['21:00'] };
    const plan = planChange(buildCourseTimeline(), patch, { correctsStartDate: true });
    expect(plan.versions).toMatchObject([
      { from: '2027-01-30', times: ['08:00'] },
      { from: '2027-02-04', times: ['21:00'] },
    ]);
  });

  it('finds the short gap that a correction creates', () => {
    const timeline = buildCourseTimeline(EVERY_THREE_DAYS, { logs: [buildLog('02-04 08:00')] });
    const plan = planChange(timeline, { startDate: '2027-02-02' }, { correctsStartDate: true });
    expect(plan.shortGap?.gapMs).toBe(DAY_MS);
  });
});
