import { canAddVial, getTier } from '@drawline/core/plans';
import { deriveRecordId, type Vial } from '@drawline/core/records';
import type { ScheduleRule } from '@drawline/core/schedule';
import { getToday } from '@drawline/core/time';
import { planScheduleChange, type ScheduleChange } from '@drawline/core/vials';
import { addScheduleVersion } from '../courses/course-commands';
import { readCourseWindow } from '../courses/course-reads';
import type { Transaction } from '../database/database';
import { deleteRecord, saveRecord } from '../database/record-store';
import { readSettings } from '../settings/settings-store';
import { readCurrentVials, readStoredVial, type StoredVial, summarizeVial } from './vial-summary';

/** The fields of a vial that the user enters. */
export type VialFields = Omit<
  Vial,
  'id' | 'courseId' | 'previousVialId' | 'createdAt' | 'updatedAt'
>;

async function requireVial({ orm }: Transaction, vialId: string): Promise<StoredVial> {
  const storedVial = await readStoredVial(orm, vialId);
  if (!storedVial) throw new Error(`No vial has the id ${vialId}`);
  return storedVial;
}

async function isBelowVialLimit(transaction: Transaction): Promise<boolean> {
  const { entitlement } = await readSettings(transaction.orm);
  const currentVials = await readCurrentVials(transaction.orm);
  const activeVials = currentVials.filter(
    (storedVial) => summarizeVial(storedVial, getToday(transaction)).status === 'active',
  );
  return canAddVial(getTier(entitlement), activeVials.length);
}

/** Starts a course with its first vial and its first schedule version. */
export async function createVial(
  transaction: Transaction,
  fields: VialFields,
  rule: ScheduleRule,
): Promise<'saved' | 'limit-reached'> {
  if (!(await isBelowVialLimit(transaction))) return 'limit-reached';
  const { now, createUuid } = transaction;
  const courseId = createUuid();
  await saveRecord(transaction, 'course', { id: courseId, setUpAt: now });
  await addScheduleVersion(transaction, courseId, { ...rule, from: rule.startDate });
  await saveRecord(transaction, 'vial', {
    ...fields,
    id: createUuid(),
    courseId,
    previousVialId: null,
    createdAt: now,
  });
  return 'saved';
}

/** Applies `patch` to the stored vial. An archived vial is left unchanged. */
export async function updateVial(
  transaction: Transaction,
  vialId: string,
  patch: Partial<VialFields>,
  scheduleChange: ScheduleChange,
): Promise<'saved' | 'archived'> {
  const { vial, isArchived } = await requireVial(transaction, vialId);
  if (isArchived) return 'archived';
  // Rewriting an unchanged vial would override an edit that another device has yet to sync.
  if (Object.keys(patch).length > 0) await saveRecord(transaction, 'vial', { ...vial, ...patch });
  await changeSchedule(transaction, vial.courseId, scheduleChange);
  return 'saved';
}

/** Writes the successor of the vial, which archives it. The plan's limit does not apply. */
export async function replaceVial(
  transaction: Transaction,
  vialId: string,
  fields: VialFields,
  scheduleChange: ScheduleChange,
): Promise<'saved' | 'archived'> {
  const { vial, isArchived } = await requireVial(transaction, vialId);
  if (isArchived) return 'archived';
  await saveRecord(transaction, 'vial', {
    ...fields,
    id: deriveRecordId('successor-vial', vialId),
    courseId: vial.courseId,
    previousVialId: vialId,
    // `createdAt` orders the vials of a course, also when the device clock is behind.
    createdAt: Math.max(transaction.now, vial.createdAt + 1),
  });
  await changeSchedule(transaction, vial.courseId, scheduleChange);
  return 'saved';
}

export async function archiveVial(transaction: Transaction, vialId: string): Promise<void> {
  const { vial, isArchived } = await requireVial(transaction, vialId);
  if (isArchived) return;
  await saveRecord(transaction, 'vialArchive', {
    id: deriveRecordId('vial-archive', vialId),
    courseId: vial.courseId,
    vialId,
    archivedAt: transaction.now,
  });
}

export async function correctLevel(
  transaction: Transaction,
  vialId: string,
  remainingMl: number,
): Promise<void> {
  const { now, createUuid } = transaction;
  const { vial, readings } = await requireVial(transaction, vialId);
  if (remainingMl > vial.waterMl) {
    throw new RangeError(`remainingMl ${remainingMl} exceeds waterMl ${vial.waterMl}`);
  }
  // A reading stamped by a clock that was ahead would override this one.
  for (const { id } of readings.filter(({ at }) => at >= now)) {
    await deleteRecord(transaction, 'levelReading', id);
  }
  await saveRecord(transaction, 'levelReading', { id: createUuid(), vialId, at: now, remainingMl });
}

/** Plans at commit time, so that a dose logged since the preview is not regraded. */
async function changeSchedule(
  transaction: Transaction,
  courseId: string,
  change: ScheduleChange,
): Promise<void> {
  const courseWindow = await readCourseWindow(transaction.orm, courseId, transaction.now);
  for (const version of planScheduleChange(courseWindow, change, transaction).versions) {
    await addScheduleVersion(transaction, courseId, version);
  }
}
