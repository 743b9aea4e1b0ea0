import { randomUUID } from 'node:crypto';
import { buildCourse, buildDoseLog } from '../../apps/mobile/test/support/record-builders';

/** At `DEFAULT_NOW`: a twice-daily course that is due, a weekly one that is low, and a paused one. */
export function buildMixedStack() {
  const daily = buildCourse({ schedule: { startDate: '2027-01-30', times: ['08:00', '20:00'] } });
  const weekly = buildCourse({
    vial: { customName: 'Peptide B', vialMg: 10, waterMl: 1, doseMcg: 2500, doseUnit: 'mg' },
    schedule: { type: 'weekly', weekdays: [4], times: ['09:00'], startDate: '2027-01-21' },
  });
  const paused = buildCourse({ vial: { customName: 'Peptide C', doseMcg: 310 } });
  const pause = {
    id: randomUUID(),
    courseId: paused.course.id,
    from: paused.course.setUpAt,
    until: null,
  };
  const logs = [
    buildDoseLog(weekly.vial, '2027-01-21T19:30:00-05:00', { siteId: 'thigh-left' }),
    buildDoseLog(weekly.vial, '2027-01-28T09:10:00-05:00', { siteId: 'thigh-right' }),
    buildDoseLog(daily.vial, '2027-01-30T08:00:00-05:00', { siteId: 'abd-left-upper' }),
    buildDoseLog(daily.vial, '2027-01-30T20:15:00-05:00'),
    buildDoseLog(daily.vial, '2027-01-31T07:50:00-05:00', {
      siteId: 'abd-right-upper',
      note: 'New box of syringes',
    }),
    buildDoseLog(daily.vial, '2027-01-31T20:05:00-05:00', { siteId: 'abd-left-lower' }),
  ];
  return [daily.records, weekly.records, paused.records, { pause: [pause], doseLog: logs }];
}
