import { randomUUID } from 'node:crypto';
import type { RecordDraft } from '@drawline/core/records';

/** A Monday. */
export const DEFAULT_DATE = '2027-02-01';
export const DEFAULT_NOW = '2027-02-01T08:05:00-05:00';
export const DEFAULT_TIME_ZONE = 'America/New_York';

interface CourseOverrides {
  setUpAt?: string;
  vial?: Partial<RecordDraft<'vial'>>;
  schedule?: Partial<RecordDraft<'scheduleVersion'>>;
}

/** Defaults to 5 mg in 2 mL with 250 mcg daily at 08:00, set up the day before its start date. */
export function buildCourse(overrides: CourseOverrides = {}) {
  const startDate = overrides.schedule?.startDate ?? DEFAULT_DATE;
  const createdAt = Date.parse(overrides.setUpAt ?? `${startDate}T00:00:00+15:00`);
  const course: RecordDraft<'course'> = { id: randomUUID(), setUpAt: createdAt };
  const vial: RecordDraft<'vial'> = {
    id: randomUUID(),
    courseId: course.id,
    previousVialId: null,
    compoundId: null,
    customName: 'Peptide A',
    vialMg: 5,
    waterMl: 2,
    doseMcg: 250,
    doseUnit: 'mcg',
    syringeMl: 1,
    blend: [],
    reconstitutedAt: startDate,
    shelfLifeDays: 28,
    createdAt,
    ...overrides.vial,
  };
  const schedule: RecordDraft<'scheduleVersion'> = {
    id: randomUUID(),
    courseId: course.id,
    from: startDate,
    timeZone: DEFAULT_TIME_ZONE,
    type: 'daily',
    intervalDays: null,
    weekdays: null,
    daysOn: null,
    daysOff: null,
    times: ['08:00'],
    startDate,
    endDate: null,
    createdAt,
    ...overrides.schedule,
  };
  return {
    course,
    vial,
    schedule,
    records: { course: [course], vial: [vial], scheduleVersion: [schedule] },
  };
}

export function buildDoseLog(
  vial: RecordDraft<'vial'>,
  takenAt: string,
  overrides: Partial<RecordDraft<'doseLog'>> = {},
): RecordDraft<'doseLog'> {
  return {
    id: randomUUID(),
    courseId: vial.courseId,
    vialId: vial.id,
    scheduledFor: null,
    takenAt: Date.parse(takenAt),
    doseMcg: vial.doseMcg,
    vialMg: vial.vialMg,
    waterMl: vial.waterMl,
    siteId: null,
    note: null,
    ...overrides,
  };
}
