import type { DoseLog, Vial } from '@drawline/core/records';
import { desc, eq, type SQL } from 'drizzle-orm';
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
