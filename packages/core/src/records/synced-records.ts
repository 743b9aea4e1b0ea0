import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_BLEND_COMPONENT_COUNT = 8;
export const MAX_SHELF_LIFE_DAYS = 365;
export const MAX_SCHEDULE_PERIOD_DAYS = 365;
export const MAX_TIMES_PER_DAY = 12;
export const MIN_RECORD_DATE = '2000-01-01';
export const MAX_RECORD_DATE = '2199-12-31';

const instant = z.int().min(0).max(Date.parse(MAX_RECORD_DATE));
const calendarDate = z.iso
  .date()
  .refine(
    (date) => date >= MIN_RECORD_DATE && date <= MAX_RECORD_DATE,
    `date must be from ${MIN_RECORD_DATE} to ${MAX_RECORD_DATE}`,
  );
const name = z.string().min(1).max(MAX_NAME_LENGTH);
const note = z.string().max(MAX_NOTE_LENGTH).nullable();
const periodDays = z.int().min(1).max(MAX_SCHEDULE_PERIOD_DAYS).nullable();
const amount = z.number().positive();

const baseRecord = z.object({ id: z.uuid(), updatedAt: instant });

/** The sequence of vials that shares one schedule. */
const courseSchema = baseRecord.extend({ setUpAt: instant });

const blendComponentSchema = z.looseObject({ name, vialMg: amount });

/** Level and status are derived from logs, readings and archives, and are never stored. */
const vialSchema = baseRecord.extend({
  courseId: z.uuid(),
  previousVialId: z.uuid().nullable(),
  compoundId: name.nullable(),
  customName: name.nullable(),
  vialMg: amount,
  waterMl: amount,
  doseMcg: amount,
  /** The unit in which the user entered the dose. It affects display only. */
  doseUnit: z.enum(['mcg', 'mg']),
  syringeMl: z.literal([0.3, 0.5, 1]),
  /** The other compounds in the vial. `vialMg` and `doseMcg` exclude them. */
  blend: z.array(blendComponentSchema).max(MAX_BLEND_COMPONENT_COUNT),
  reconstitutedAt: calendarDate,
  shelfLifeDays: z.int().min(0).max(MAX_SHELF_LIFE_DAYS),
  createdAt: instant,
});

/** Separate from the vial so that a stale edit of the vial cannot revert the archival. */
const vialArchiveSchema = baseRecord.extend({
  courseId: z.uuid(),
  vialId: z.uuid(),
  archivedAt: instant,
});

const levelReadingSchema = baseRecord.extend({
  vialId: z.uuid(),
  at: instant,
  remainingMl: z.number().nonnegative(),
});

/** Immutable. The newest version has the greatest `createdAt`; `id` breaks a tie. */
const scheduleVersionSchema = baseRecord.extend({
  courseId: z.uuid(),
  from: calendarDate,
  timeZone: name,
  type: z.enum(['daily', 'weekly', 'everyNDays', 'custom']),
  intervalDays: periodDays,
  /** ISO weekdays: Monday is 1 and Sunday is 7. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).nullable(),
  daysOn: periodDays,
  daysOff: periodDays,
  times: z
    .array(z.iso.time({ precision: -1 }))
    .min(1)
    .max(MAX_TIMES_PER_DAY),
  startDate: calendarDate,
  endDate: calendarDate.nullable(),
  createdAt: instant,
});

/** Covers the half-open interval [`from`, `until`). `until` is null while the pause is open. */
const pauseSchema = baseRecord.extend({
  courseId: z.uuid(),
  from: instant,
  until: instant.nullable(),
});

const skipSchema = baseRecord.extend({ courseId: z.uuid(), scheduledFor: instant });

/** Copies `vialMg` and `waterMl`, so that a later edit of the vial cannot change the volume. */
const doseLogSchema = baseRecord.extend({
  courseId: z.uuid(),
  vialId: z.uuid(),
  scheduledFor: instant.nullable(),
  takenAt: instant,
  doseMcg: amount,
  vialMg: amount,
  waterMl: amount,
  siteId: name.nullable(),
  note,
});

const weightEntrySchema = baseRecord.extend({
  at: instant,
  kg: amount,
  source: z.enum(['manual', 'health']),
});

const sideEffectSchema = baseRecord.extend({
  at: instant,
  symptom: name,
  severity: z.int().min(1).max(5),
  doseLogId: z.uuid().nullable(),
  note,
});

export const syncedRecordSchemas = {
  course: courseSchema,
  vial: vialSchema,
  vialArchive: vialArchiveSchema,
  levelReading: levelReadingSchema,
  scheduleVersion: scheduleVersionSchema,
  pause: pauseSchema,
  skip: skipSchema,
  doseLog: doseLogSchema,
  weightEntry: weightEntrySchema,
  sideEffect: sideEffectSchema,
};

export type RecordKind = keyof typeof syncedRecordSchemas;
export const RECORD_KINDS = Object.keys(syncedRecordSchemas) as RecordKind[];

export type SyncedRecord<Kind extends RecordKind> = z.infer<(typeof syncedRecordSchemas)[Kind]>;
/** A record before the database assigns its `updatedAt`. */
export type RecordDraft<Kind extends RecordKind> = Omit<SyncedRecord<Kind>, 'updatedAt'>;

export type Course = SyncedRecord<'course'>;
export type Vial = SyncedRecord<'vial'>;
export type VialArchive = SyncedRecord<'vialArchive'>;
export type LevelReading = SyncedRecord<'levelReading'>;
export type ScheduleVersion = SyncedRecord<'scheduleVersion'>;
export type Pause = SyncedRecord<'pause'>;
export type Skip = SyncedRecord<'skip'>;
export type DoseLog = SyncedRecord<'doseLog'>;
export type WeightEntry = SyncedRecord<'weightEntry'>;
export type SideEffect = SyncedRecord<'sideEffect'>;

export type BlendComponent = Vial['blend'][number];
export type DoseUnit = Vial['doseUnit'];
export type SyringeMl = Vial['syringeMl'];
export type ScheduleType = ScheduleVersion['type'];
