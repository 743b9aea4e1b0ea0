import type { DoseLog, Vial } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { desc, eq, gte, type SQL } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { doseLogs, vials } from '../schema';

export interface DoseLogEntry {
  log: DoseLog;
  /** Null until sync delivers the vial. */
  vial: Vial | null;
}

/** Returns at most `limit` logs that satisfy `condition`, newest first. */
export function readDoseLogEntries(
  orm: Orm,
  condition: SQL | undefined,
  limit: number,
): Promise<DoseLogEntry[]> {
  return orm
    .select({ log: doseLogs, vial: vials })
    .from(doseLogs)
    .leftJoin(vials, eq(vials.id, doseLogs.vialId))
    .where(condition)
    .orderBy(desc(doseLogs.takenAt), desc(doseLogs.id))
    .limit(limit);
}

export function readDoseHistory(orm: Orm, since: EpochMs, limit: number): Promise<DoseLogEntry[]> {
  return readDoseLogEntries(orm, gte(doseLogs.takenAt, since), limit);
}

export async function hasDoseLogs(orm: Orm): Promise<boolean> {
  const rows = await orm.select({ id: doseLogs.id }).from(doseLogs).limit(1);
  return rows.length > 0;
}
