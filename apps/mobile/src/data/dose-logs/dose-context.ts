import { type CountsAs, type DoseContext, getRemainingMlAt } from '@drawline/core/logging';
import type { DoseLog, Vial } from '@drawline/core/records';
import { omitLog } from '@drawline/core/schedule';
import { findVialInUse } from '@drawline/core/vials';
import { and, eq, lte, ne } from 'drizzle-orm';
import { readCourseWindow } from '../courses/course-reads';
import type { Orm } from '../database/database';
import { findRecord } from '../database/record-store';
import { doseLogs } from '../schema';
import { readCourseVials, readStoredVial } from '../vials/vial-summary';
import { readDoseLogEntries } from './reads';

export interface DoseContextKey extends Pick<DoseLog, 'id' | 'courseId' | 'takenAt'> {
  /** Null selects the vial that was in use at `takenAt`. */
  vialId: string | null;
}

export interface StoredDoseContext extends DoseContext {
  vial: Vial;
  savedLog: DoseLog | null;
  /** What `savedLog` counts as. Null once its `takenAt` or `courseId` differs from the key's. */
  savedCountsAs: CountsAs | null;
  /** The course's last draw up to `takenAt`. */
  previousLog: DoseLog | null;
}

export async function readDoseContext(orm: Orm, key: DoseContextKey): Promise<StoredDoseContext> {
  const { id, courseId, takenAt } = key;
  const vialId = key.vialId ?? findVialInUse(await readCourseVials(orm, courseId), takenAt)?.id;
  const [storedVial, timeline, savedLog, previousLog] = await Promise.all([
    vialId === undefined ? null : readStoredVial(orm, vialId),
    readCourseWindow(orm, courseId, takenAt),
    findRecord(orm, 'doseLog', id),
    readPreviousLog(orm, key),
  ]);
  if (!storedVial) throw new Error(`Course ${courseId} has no vial with id ${vialId}`);

  const { vial, readings, logs } = storedVial;
  const { vialMg, waterMl } = savedLog?.vialId === vial.id ? savedLog : vial;
  const otherLogs = logs.filter((log) => log.id !== id);
  const keepsOccurrence = savedLog?.takenAt === takenAt && savedLog.courseId === courseId;
  return {
    course: omitLog(timeline, id),
    vial,
    solution: { vialMg, waterMl },
    remainingMl: getRemainingMlAt({ vial, readings, logs: otherLogs }, takenAt),
    savedLog,
    savedCountsAs: keepsOccurrence ? (timeline.occurrenceByLogId.get(id)?.at ?? 'extra') : null,
    previousLog,
  };
}

async function readPreviousLog(
  orm: Orm,
  { id, courseId, takenAt }: DoseContextKey,
): Promise<DoseLog | null> {
  const condition = and(
    eq(doseLogs.courseId, courseId),
    lte(doseLogs.takenAt, takenAt),
    ne(doseLogs.id, id),
  );
  const [entry] = await readDoseLogEntries(orm, condition, 1);
  return entry?.log ?? null;
}
