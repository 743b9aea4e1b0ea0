import { describe, expect, it } from 'vitest';
import { buildCourseTimeline, buildLog, parseTime } from '../../test/support/course-builders';
import { getVialSupply } from './supply';

const TWICE_DAILY = { times: ['08:00', '20:00'] };
const OPEN_PAUSE = { pauses: [{ from: parseTime('01-31 00:00'), until: null }] };

function getSupply(state, timeline = buildCourseTimeline(), now = '02-01 08:00') {
  const defaults = { dosesLeft: 20, expiresOn: '2027-03-01', status: 'active' };
  return getVialSupply({ ...defaults, ...state }, timeline, parseTime(now));
}

describe('isLowSupply', () => {
  it.each([
    [3, true],
    [4, false],
  ])('with %i weekly doses left is %s', (dosesLeft, expected) => {
    const timeline = buildCourseTimeline({ type: 'weekly', weekdays: [1] });
    expect(getSupply({ dosesLeft }, timeline).isLowSupply).toBe(expected);
  });

  it.each([
    ['02-01 07:59', false],
    ['02-01 08:00', true],
  ])('with the first uncovered dose on 02-04 08:00 is, at %s, %s', (now, expected) => {
    const timeline = buildCourseTimeline(TWICE_DAILY);
    expect(getSupply({ dosesLeft: 6 }, timeline, now).isLowSupply).toBe(expected);
  });

  it.each([
    ['taken', { logs: [buildLog('02-01 07:55')] }],
    ['skipped', { skips: [parseTime('02-02 08:00')] }],
    ['paused', OPEN_PAUSE],
  ])('does not count a %s dose as use', (_name, history) => {
    const timeline = buildCourseTimeline(TWICE_DAILY, history);
    expect(getSupply({ dosesLeft: 6 }, timeline).isLowSupply).toBe(false);
  });

  it('is false for an empty vial', () => {
    expect(getSupply({ dosesLeft: 0, status: 'empty' }).isLowSupply).toBe(false);
  });
});

describe('dosesBeforeExpiry', () => {
  it('includes a late dose on the expiry date', () => {
    const timeline = buildCourseTimeline({ times: ['23:30'] });
    expect(getSupply({ expiresOn: '2027-02-05' }, timeline).dosesBeforeExpiry).toBe(5);
  });

  it('is null when the vial runs out on its expiry date', () => {
    expect(getSupply({ dosesLeft: 5, expiresOn: '2027-02-05' }).dosesBeforeExpiry).toBeNull();
  });

  it('is null during an open pause', () => {
    expect(getSupply({}, buildCourseTimeline({}, OPEN_PAUSE)).dosesBeforeExpiry).toBeNull();
  });
});
