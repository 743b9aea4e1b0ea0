import { describe, expect, it } from 'vitest';
import { buildCourseTimeline, parseTime } from '../../test/support/course-builders';
import { type CountsAsPreferences, resolveCountsAs } from './counts-as';

const MONDAY_DOSE = parseTime('02-01 08:00');
const TUESDAY_DOSE = parseTime('02-02 08:00');

function resolveAt(
  takenAt: string,
  preferences: Partial<CountsAsPreferences> = {},
  timeline = buildCourseTimeline(),
) {
  const defaults = { selected: null, saved: null, linked: null };
  return resolveCountsAs(timeline, parseTime(takenAt), { ...defaults, ...preferences });
}

describe('resolveCountsAs', () => {
  it('does not offer extra beside an unanswered on-time occurrence', () => {
    expect(resolveAt('02-01 09:00')).toEqual({
      options: [MONDAY_DOSE, TUESDAY_DOSE],
      value: MONDAY_DOSE,
    });
  });

  it('has no value when the next occurrence is nearer than the last', () => {
    expect(resolveAt('02-01 23:00')).toEqual({
      options: [MONDAY_DOSE, TUESDAY_DOSE, 'extra'],
      value: null,
    });
  });

  it('prefers the selection to the default', () => {
    expect(resolveAt('02-01 15:00', { selected: 'extra' }).value).toBe('extra');
  });

  it('ignores a selection that is not an option', () => {
    expect(resolveAt('02-01 09:00', { selected: 'extra' }).value).toBe(MONDAY_DOSE);
  });

  it('keeps the occurrence of a saved log at any distance', () => {
    expect(resolveAt('02-05 09:00', { saved: MONDAY_DOSE }).value).toBe(MONDAY_DOSE);
  });

  it('prefers an on-time linked occurrence to a nearer one', () => {
    const timeline = buildCourseTimeline({ times: ['08:00', '12:00'] });
    expect(resolveAt('02-01 11:00', { linked: MONDAY_DOSE }, timeline).value).toBe(MONDAY_DOSE);
  });

  it('ignores the link of the previous day’s reminder', () => {
    expect(resolveAt('02-02 07:55', { linked: MONDAY_DOSE }).value).toBe(TUESDAY_DOSE);
  });
});
