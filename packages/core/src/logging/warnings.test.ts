import Fraction from 'fraction.js';
import { describe, expect, it } from 'vitest';
import {
  buildCourseTimeline,
  buildDeviceTime,
  buildLog,
  parseTime,
} from '../../test/support/course-builders';
import type { DoseContext } from './dose-context';
import { listDoseWarnings } from './warnings';

const VIAL_EXPIRING_FEBRUARY_1 = { reconstitutedAt: '2027-01-04', shelfLifeDays: 28 };

function buildDraft(takenAt: string) {
  return { vialId: 'vial', takenAt: parseTime(takenAt), scheduledFor: null, doseMcg: 250 };
}

function listWarningKinds(takenAt: string, overrides: Partial<DoseContext> = {}, now = takenAt) {
  const context = {
    course: buildCourseTimeline(),
    vial: { reconstitutedAt: '2027-02-01', shelfLifeDays: 28 },
    solution: { vialMg: 5, waterMl: 2 },
    remainingMl: new Fraction(2),
    savedLog: null,
    ...overrides,
  };
  const warnings = listDoseWarnings(buildDraft(takenAt), context, buildDeviceTime(now));
  return warnings.map(({ kind }) => kind);
}

describe('listDoseWarnings', () => {
  it('has no warning for an on-time dose', () => {
    expect(listWarningKinds('02-01 08:05')).toEqual([]);
  });

  it.each([
    ['02-01 14:00', ['already-logged']],
    ['02-01 14:01', []],
  ])('after a log at 08:00, a scheduled dose at %s has %j', (takenAt, expectedKinds) => {
    const course = buildCourseTimeline(
      { times: ['08:00', '14:00'] },
      { logs: [buildLog('02-01 08:00')] },
    );
    expect(listWarningKinds(takenAt, { course })).toEqual(expectedKinds);
  });

  it('warns on the day after the expiry date', () => {
    expect(listWarningKinds('02-02 08:00', { vial: VIAL_EXPIRING_FEBRUARY_1 })).toEqual([
      'expired',
    ]);
  });

  it('does not warn about a dose that is back-dated to the expiry date', () => {
    expect(
      listWarningKinds('02-01 08:00', { vial: VIAL_EXPIRING_FEBRUARY_1 }, '02-05 12:00'),
    ).toEqual([]);
  });

  it('warns about the gap from an off-schedule dose to the next one', () => {
    expect(listWarningKinds('02-01 18:00')).toEqual(['short-gap']);
  });

  it.each([
    ['0.1', []],
    ['0.0999', ['not-enough-left']],
  ])('with %s mL left, a dose of 0.1 mL has %j', (remainingMl, expectedKinds) => {
    expect(listWarningKinds('02-01 08:00', { remainingMl: new Fraction(remainingMl) })).toEqual(
      expectedKinds,
    );
  });

  it.each([
    [250, []],
    [200, ['expired']],
  ])('an edit from %i to 250 mcg in an expired vial has %j', (doseMcg, expectedKinds) => {
    const savedLog = { ...buildDraft('02-02 08:00'), doseMcg };
    expect(listWarningKinds('02-02 08:00', { vial: VIAL_EXPIRING_FEBRUARY_1, savedLog })).toEqual(
      expectedKinds,
    );
  });
});
