import type {
  AssistantMessage,
  Course,
  DoseLog,
  LevelReading,
  Pause,
  ProgressPhoto,
  ScheduleVersion,
  Settings,
  SideEffect,
  Skip,
  VialArchive,
  WeightEntry,
} from '@drawline/core/records';
import type { CalendarDate } from '@drawline/core/time';
import type { Orm } from '../database/database';
import {
  assistantMessages,
  courses,
  doseLogs,
  levelReadings,
  pauses,
  progressPhotos,
  scheduleVersions,
  sideEffects,
  skips,
  vialArchives,
  weightEntries,
} from '../schema';
import { readSettings } from '../settings/settings-store';
import { readAllVialSummaries, type VialSummary } from '../vials/vial-summary';

/** Every record of the user, oldest first. The sync state is not part of it. */
export interface ExportSnapshot {
  vials: VialSummary[];
  courses: Course[];
  vialArchives: VialArchive[];
  levelReadings: LevelReading[];
  schedules: ScheduleVersion[];
  pauses: Pause[];
  skips: Skip[];
  doseLogs: DoseLog[];
  weightEntries: WeightEntry[];
  sideEffects: SideEffect[];
  photos: ProgressPhoto[];
  messages: AssistantMessage[];
  settings: Settings;
}

export async function readExportSnapshot(orm: Orm, today: CalendarDate): Promise<ExportSnapshot> {
  return {
    vials: await readAllVialSummaries(orm, today),
    courses: await orm.select().from(courses).orderBy(courses.setUpAt),
    vialArchives: await orm.select().from(vialArchives).orderBy(vialArchives.archivedAt),
    levelReadings: await orm.select().from(levelReadings).orderBy(levelReadings.at),
    schedules: await orm.select().from(scheduleVersions).orderBy(scheduleVersions.createdAt),
    pauses: await orm.select().from(pauses).orderBy(pauses.from),
    skips: await orm.select().from(skips).orderBy(skips.scheduledFor),
    doseLogs: await orm.select().from(doseLogs).orderBy(doseLogs.takenAt),
    weightEntries: await orm.select().from(weightEntries).orderBy(weightEntries.at),
    sideEffects: await orm.select().from(sideEffects).orderBy(sideEffects.at),
    photos: await orm.select().from(progressPhotos).orderBy(progressPhotos.takenAt),
    messages: await orm.select().from(assistantMessages).orderBy(assistantMessages.createdAt),
    settings: await readSettings(orm),
  };
}
