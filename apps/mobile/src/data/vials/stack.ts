import { getCourseLocks, getTier } from '@drawline/core/plans';
import type { DoseLog, Settings } from '@drawline/core/records';
import { type DeviceTime, type EpochMs, getToday } from '@drawline/core/time';
import { getVialSupply, type VialSupply } from '@drawline/core/vials';
import { desc, eq } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { COURSE_TOPICS, type CourseWindow, readCourseWindow } from '../courses/course-reads';
import type { Topic } from '../database/change-set';
import type { Orm } from '../database/database';
import { doseLogs } from '../schema';
import { readSettings } from '../settings/settings-store';
import { readCurrentVials, type StoredVial, summarizeVial, type VialSummary } from './vial-summary';

/** The records that the stack is read from. Its locks also depend on the settings. */
export const STACK_TOPICS: readonly Topic[] = [...COURSE_TOPICS, 'levelReading'];

interface CourseContext {
  course: CourseWindow;
  /** The latest log of the course, from any of its vials. */
  lastLog: DoseLog | null;
}

interface StackRecord extends CourseContext {
  storedVial: StoredVial;
}

export interface StackEntry extends VialSummary, VialSupply, CourseContext {
  /** True for an active vial beyond the plan's limit. */
  isLocked: boolean;
}

export interface Stack {
  /** The current vial of each course, oldest course first. */
  entries: StackEntry[];
  /** True while the plan's limit is exceeded and the user has not selected the vial that stays. */
  needsSelection: boolean;
}

/** The result is valid from `instant` on. */
export async function readStackRecords(orm: Orm, instant: EpochMs): Promise<StackRecord[]> {
  const currentVials = await readCurrentVials(orm);
  // A course has two vials without a successor while sync has yet to deliver one between them.
  const newestVials = uniqBy(currentVials.reverse(), ({ vial }) => vial.courseId);
  const records = await Promise.all(
    newestVials.map(async (storedVial) => {
      const { courseId } = storedVial.vial;
      const [course, lastLog] = await Promise.all([
        readCourseWindow(orm, courseId, instant),
        readLastLog(orm, courseId),
      ]);
      return { storedVial, course, lastLog };
    }),
  );
  return sortBy(records, [
    ({ course }) => course.setUpAt,
    ({ storedVial }) => storedVial.vial.courseId,
  ]);
}

async function readLastLog(orm: Orm, courseId: string): Promise<DoseLog | null> {
  const [log] = await orm
    .select()
    .from(doseLogs)
    .where(eq(doseLogs.courseId, courseId))
    .orderBy(desc(doseLogs.takenAt), desc(doseLogs.id))
    .limit(1);
  return log ?? null;
}

export function buildStack(
  records: readonly StackRecord[],
  { entitlement, unlockedCourseId }: Settings,
  deviceTime: DeviceTime,
): Stack {
  const today = getToday(deviceTime);
  const entries = records.map(({ storedVial, course, lastLog }) => {
    const summary = summarizeVial(storedVial, today);
    return { ...summary, ...getVialSupply(summary, course, deviceTime.now), course, lastLog };
  });
  const { lockedCourseIds, needsSelection } = getCourseLocks(
    getTier(entitlement),
    entries.filter(({ status }) => status === 'active').map(({ vial }) => vial.courseId),
    unlockedCourseId,
  );
  return {
    entries: entries.map((entry) => ({
      ...entry,
      isLocked: lockedCourseIds.includes(entry.vial.courseId),
    })),
    needsSelection,
  };
}

export async function readStack(orm: Orm, deviceTime: DeviceTime): Promise<Stack> {
  const records = await readStackRecords(orm, deviceTime.now);
  return buildStack(records, await readSettings(orm), deviceTime);
}
