import type { DoseLog, LevelReading, Vial } from '@drawline/core/records';
import type { CalendarDate } from '@drawline/core/time';
import { getVialState, type VialState } from '@drawline/core/vials';
import { asc, eq, exists, inArray, not, type SQL, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/sqlite-core';
import { groupBy } from 'es-toolkit/array';
import type { Orm } from '../database/database';
import { doseLogs, levelReadings, vialArchives, vials } from '../schema';
import { getVialName } from '../vial-name';

export const VIAL_TOPICS = ['vial', 'vialArchive', 'levelReading', 'doseLog'] as const;

/** A vial and the records that its level and status are derived from. */
export interface StoredVial {
  vial: Vial;
  isArchived: boolean;
  readings: LevelReading[];
  logs: DoseLog[];
}

export interface VialSummary extends VialState {
  vial: Vial;
  name: string;
}

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });
const successors = alias(vials, 'successors');
const hasSuccessor = exists(
  queryBuilder.select().from(successors).where(eq(successors.previousVialId, vials.id)),
);
const hasArchiveRecord = exists(
  queryBuilder.select().from(vialArchives).where(eq(vialArchives.vialId, vials.id)),
);
const isArchived = sql`(${hasSuccessor} or ${hasArchiveRecord})`.mapWith(Boolean);

async function readStoredVials(orm: Orm, condition?: SQL): Promise<StoredVial[]> {
  const rows = await orm
    .select({ vial: vials, isArchived })
    .from(vials)
    .where(condition)
    .orderBy(asc(vials.createdAt), asc(vials.id));
  const vialIds = orm.select({ id: vials.id }).from(vials).where(condition);
  const readings = await orm
    .select()
    .from(levelReadings)
    .where(inArray(levelReadings.vialId, vialIds));
  const logs = await orm.select().from(doseLogs).where(inArray(doseLogs.vialId, vialIds));
  const readingsByVialId = groupBy(readings, (reading) => reading.vialId);
  const logsByVialId = groupBy(logs, (log) => log.vialId);
  return rows.map((row) => ({
    ...row,
    readings: readingsByVialId[row.vial.id] ?? [],
    logs: logsByVialId[row.vial.id] ?? [],
  }));
}

export function summarizeVial(storedVial: StoredVial, today: CalendarDate): VialSummary {
  const { vial } = storedVial;
  return { vial, name: getVialName(vial), ...getVialState(storedVial, today) };
}

/** Reads the vials that are not archived, oldest first. */
export function readCurrentVials(orm: Orm): Promise<StoredVial[]> {
  return readStoredVials(orm, not(isArchived));
}

export async function readStoredVial(orm: Orm, vialId: string): Promise<StoredVial | null> {
  const [storedVial] = await readStoredVials(orm, eq(vials.id, vialId));
  return storedVial ?? null;
}

/** Includes archived vials, so the cost grows with the history. */
export async function readAllVialSummaries(orm: Orm, today: CalendarDate): Promise<VialSummary[]> {
  const storedVials = await readStoredVials(orm);
  return storedVials.map((storedVial) => summarizeVial(storedVial, today));
}

/** Reads every vial of the course, oldest first. */
export async function readCourseVials(orm: Orm, courseId: string): Promise<Vial[]> {
  return orm
    .select()
    .from(vials)
    .where(eq(vials.courseId, courseId))
    .orderBy(asc(vials.createdAt), asc(vials.id));
}
