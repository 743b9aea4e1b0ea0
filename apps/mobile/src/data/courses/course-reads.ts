import type { DoseLog } from '@drawline/core/records';
import {
  buildTimeline,
  type CourseSchedule,
  type CourseTimeline,
  EARLIEST_INSTANT,
  getLogCutoff,
  getWindowStart,
} from '@drawline/core/schedule';
import { DAY_MS, type EpochMs } from '@drawline/core/time';
import { and, eq, gte, lte, max, notExists, or } from 'drizzle-orm';
import type { Topic } from '../database/change-set';
import type { Orm } from '../database/database';
import { findRecord } from '../database/record-store';
import { doseLogs, pauses, scheduleVersions, skips, vialArchives, vials } from '../schema';

/** Everything that a course's timeline is read from. */
export const COURSE_TOPICS: readonly Topic[] = [
  'course',
  'vial',
  'vialArchive',
  'scheduleVersion',
  'pause',
  'skip',
  'doseLog',
];

/** A timeline that holds only the logs and skips needed from a given instant on. */
export type CourseWindow = CourseTimeline<DoseLog>;

const INITIAL_LOG_MARGIN_MS = 2 * DAY_MS;

async function readArchivedAt(orm: Orm, courseId: string): Promise<EpochMs | null> {
  const successors = orm
    .select({ id: vials.id })
    .from(vials)
    .where(eq(vials.previousVialId, vialArchives.vialId));
  const [row] = await orm
    .select({ archivedAt: max(vialArchives.archivedAt) })
    .from(vialArchives)
    .where(and(eq(vialArchives.courseId, courseId), notExists(successors)));
  return row?.archivedAt ?? null;
}

/** A course whose records have not all been synced yet may have no versions. */
export async function readCourseSchedule(orm: Orm, courseId: string): Promise<CourseSchedule> {
  const [course, versions, pauseRows, archivedAt] = await Promise.all([
    findRecord(orm, 'course', courseId),
    orm
      .select()
      .from(scheduleVersions)
      .where(eq(scheduleVersions.courseId, courseId))
      .orderBy(scheduleVersions.createdAt, scheduleVersions.id),
    orm.select().from(pauses).where(eq(pauses.courseId, courseId)),
    readArchivedAt(orm, courseId),
  ]);
  const setUpAt = course?.setUpAt ?? versions[0]?.createdAt ?? EARLIEST_INSTANT;
  return { setUpAt, versions, pauses: pauseRows, archivedAt };
}

async function readSkips(orm: Orm, courseId: string, startAt: EpochMs): Promise<EpochMs[]> {
  const rows = await orm
    .select({ scheduledFor: skips.scheduledFor })
    .from(skips)
    .where(and(eq(skips.courseId, courseId), gte(skips.scheduledFor, startAt)));
  return rows.map((row) => row.scheduledFor);
}

async function readPreviousTakenAt(
  orm: Orm,
  courseId: string,
  instant: EpochMs,
): Promise<EpochMs | null> {
  const [row] = await orm
    .select({ takenAt: max(doseLogs.takenAt) })
    .from(doseLogs)
    .where(and(eq(doseLogs.courseId, courseId), lte(doseLogs.takenAt, instant)));
  return row?.takenAt ?? null;
}

function readLogs(orm: Orm, courseId: string, startAt: EpochMs): Promise<DoseLog[]> {
  // The course is repeated in both terms so that SQLite uses one index range for each.
  const isInCourse = eq(doseLogs.courseId, courseId);
  return orm
    .select()
    .from(doseLogs)
    .where(
      or(
        and(isInCourse, gte(doseLogs.takenAt, startAt)),
        and(isInCourse, gte(doseLogs.scheduledFor, startAt)),
      ),
    );
}

/**
 * Returns a timeline that answers every question about the date of `instant` and later as the
 * whole history would. Its cost does not depend on the history before `instant`.
 */
export async function readCourseWindow(
  orm: Orm,
  courseId: string,
  instant: EpochMs,
): Promise<CourseWindow> {
  const [schedule, previousTakenAt] = await Promise.all([
    readCourseSchedule(orm, courseId),
    readPreviousTakenAt(orm, courseId, instant),
  ]);
  const windowStart = getWindowStart(schedule.versions, instant, previousTakenAt);
  const skipInstants = await readSkips(orm, courseId, windowStart);
  for (let marginMs = INITIAL_LOG_MARGIN_MS; ; marginMs *= 4) {
    const startAt = windowStart - marginMs;
    const logs = await readLogs(orm, courseId, startAt);
    const history = { ...schedule, skips: skipInstants, logs };
    if (getLogCutoff(history, windowStart) >= startAt) return buildTimeline(history);
  }
}

/** Reads the whole history, so its cost grows with the number of logs. */
export async function readCourseTimeline(orm: Orm, courseId: string): Promise<CourseTimeline> {
  const [schedule, skipInstants, logs] = await Promise.all([
    readCourseSchedule(orm, courseId),
    readSkips(orm, courseId, EARLIEST_INSTANT),
    orm
      .select({ id: doseLogs.id, takenAt: doseLogs.takenAt, scheduledFor: doseLogs.scheduledFor })
      .from(doseLogs)
      .where(eq(doseLogs.courseId, courseId))
      .orderBy(doseLogs.takenAt),
  ]);
  return buildTimeline({ ...schedule, skips: skipInstants, logs });
}
