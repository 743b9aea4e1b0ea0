import type {
  BlendComponent,
  DoseUnit,
  ScheduleType,
  SyringeMl,
  WeightEntry,
} from '@drawline/core/records';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Sync can deliver a child before its parent, so these tables have no foreign or secondary unique keys.
const recordColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
};

export const courses = sqliteTable('courses', {
  ...recordColumns,
  setUpAt: integer().notNull(),
});

export const vials = sqliteTable(
  'vials',
  {
    ...recordColumns,
    courseId: text().notNull(),
    previousVialId: text(),
    compoundId: text(),
    customName: text(),
    vialMg: real().notNull(),
    waterMl: real().notNull(),
    doseMcg: real().notNull(),
    doseUnit: text().$type<DoseUnit>().notNull(),
    syringeMl: real().$type<SyringeMl>().notNull(),
    blend: text({ mode: 'json' }).$type<BlendComponent[]>().notNull(),
    reconstitutedAt: text().notNull(),
    shelfLifeDays: integer().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('vials_by_course').on(table.courseId, table.createdAt),
    index('vials_by_previous_vial').on(table.previousVialId),
  ],
);

export const vialArchives = sqliteTable(
  'vial_archives',
  {
    ...recordColumns,
    courseId: text().notNull(),
    vialId: text().notNull(),
    archivedAt: integer().notNull(),
  },
  (table) => [index('vial_archives_by_vial').on(table.vialId)],
);

export const levelReadings = sqliteTable(
  'level_readings',
  {
    ...recordColumns,
    vialId: text().notNull(),
    at: integer().notNull(),
    remainingMl: real().notNull(),
  },
  (table) => [index('level_readings_by_vial').on(table.vialId)],
);

export const scheduleVersions = sqliteTable(
  'schedule_versions',
  {
    ...recordColumns,
    courseId: text().notNull(),
    from: text().notNull(),
    timeZone: text().notNull(),
    type: text().$type<ScheduleType>().notNull(),
    intervalDays: integer(),
    weekdays: text({ mode: 'json' }).$type<number[]>(),
    daysOn: integer(),
    daysOff: integer(),
    times: text({ mode: 'json' }).$type<string[]>().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('schedule_versions_by_course').on(table.courseId)],
);

export const pauses = sqliteTable(
  'pauses',
  {
    ...recordColumns,
    courseId: text().notNull(),
    from: integer().notNull(),
    until: integer(),
  },
  (table) => [index('pauses_by_course').on(table.courseId)],
);

export const skips = sqliteTable(
  'skips',
  {
    ...recordColumns,
    courseId: text().notNull(),
    scheduledFor: integer().notNull(),
  },
  (table) => [index('skips_by_course').on(table.courseId, table.scheduledFor)],
);

export const doseLogs = sqliteTable(
  'dose_logs',
  {
    ...recordColumns,
    courseId: text().notNull(),
    vialId: text().notNull(),
    scheduledFor: integer(),
    takenAt: integer().notNull(),
    doseMcg: real().notNull(),
    vialMg: real().notNull(),
    waterMl: real().notNull(),
    siteId: text(),
    note: text(),
  },
  (table) => [
    index('dose_logs_by_time').on(table.takenAt),
    index('dose_logs_by_course').on(table.courseId, table.takenAt),
    index('dose_logs_by_occurrence').on(table.courseId, table.scheduledFor),
    index('dose_logs_by_vial').on(table.vialId, table.takenAt),
    index('dose_logs_by_site').on(table.siteId, table.takenAt),
  ],
);

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    ...recordColumns,
    at: integer().notNull(),
    kg: real().notNull(),
    source: text().$type<WeightEntry['source']>().notNull(),
  },
  (table) => [index('weight_entries_by_time').on(table.at)],
);

export const sideEffects = sqliteTable(
  'side_effects',
  {
    ...recordColumns,
    at: integer().notNull(),
    symptom: text().notNull(),
    severity: integer().notNull(),
    doseLogId: text(),
    note: text(),
  },
  (table) => [
    index('side_effects_by_time').on(table.at),
    index('side_effects_by_dose_log').on(table.doseLogId),
  ],
);

/** The table of each `RecordKind`. */
export const recordTables = {
  course: courses,
  vial: vials,
  vialArchive: vialArchives,
  levelReading: levelReadings,
  scheduleVersion: scheduleVersions,
  pause: pauses,
  skip: skips,
  doseLog: doseLogs,
  weightEntry: weightEntries,
  sideEffect: sideEffects,
};
