import type { Vial } from '@drawline/core/records';
import type { ScheduleRule } from '@drawline/core/schedule';
import type { ClockTime } from '@drawline/core/time';

/** A `progress` is a fraction of the sample's length, so that a template fits any length. */
export interface CourseTemplate {
  vial: Pick<Vial, 'compoundId' | 'vialMg' | 'waterMl' | 'doseMcg' | 'doseUnit' | 'syringeMl'>;
  rule: Pick<ScheduleRule, 'type' | 'times'> & Partial<ScheduleRule>;
  /** The probability that a dose is missed, skipped or late. */
  lapseProbability: number;
  timeChange?: { progress: number; times: ClockTime[] };
  /** Applies from the first vial that is opened after `progress`. */
  doseChange?: { progress: number; doseMcg: number };
  pause?: { progress: number; dayCount: number };
}

// The amounts are arithmetic examples, not advice.
const SMALL_DOSE_VIAL = { vialMg: 5, waterMl: 2, doseUnit: 'mcg', syringeMl: 0.3 } as const;

export const TYPICAL_COURSES: CourseTemplate[] = [
  {
    vial: { ...SMALL_DOSE_VIAL, compoundId: 'bpc-157', vialMg: 10, waterMl: 4, doseMcg: 250 },
    rule: { type: 'daily', times: ['07:30', '20:00'] },
    lapseProbability: 0.06,
    timeChange: { progress: 0.3, times: ['08:00', '20:00'] },
    pause: { progress: 0.82, dayCount: 3 },
  },
  {
    vial: {
      compoundId: 'tirzepatide',
      vialMg: 20,
      waterMl: 2,
      doseMcg: 2500,
      doseUnit: 'mg',
      syringeMl: 1,
    },
    rule: { type: 'weekly', weekdays: [7], times: ['09:00'] },
    lapseProbability: 0.05,
    doseChange: { progress: 0.3, doseMcg: 5000 },
  },
  {
    vial: { ...SMALL_DOSE_VIAL, compoundId: 'ipamorelin', doseMcg: 200 },
    rule: { type: 'custom', daysOn: 5, daysOff: 2, times: ['22:30'] },
    lapseProbability: 0.08,
    pause: { progress: 0.82, dayCount: 3 },
  },
];

export const HEAVY_COURSES: CourseTemplate[] = ['bpc-157', 'ipamorelin', 'ghk-cu', 'kpv'].map(
  (compoundId, index) => ({
    vial: { ...SMALL_DOSE_VIAL, compoundId, vialMg: 10, doseMcg: 250 + 50 * index },
    rule: { type: 'daily', times: ['07:00', '19:00'] },
    lapseProbability: 0.03,
    timeChange: { progress: 0.2 + 0.1 * index, times: ['08:00', '20:00'] },
    pause: { progress: 0.3 + 0.1 * index, dayCount: 7 },
  }),
);
