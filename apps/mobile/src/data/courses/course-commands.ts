import { deriveRecordId } from '@drawline/core/records';
import type { PauseInterval, VersionDraft } from '@drawline/core/schedule';
import type { EpochMs } from '@drawline/core/time';
import { and, eq, gt, isNull, max, or } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { deleteRecord, saveRecord } from '../database/record-store';
import { pauses, scheduleVersions } from '../schema';

/** Adds `version` as the newest one, also when the device clock is behind that of an earlier edit. */
export async function addScheduleVersion(
  transaction: Transaction,
  courseId: string,
  version: VersionDraft,
): Promise<void> {
  const { orm, now, createUuid } = transaction;
  const [newest] = await orm
    .select({ createdAt: max(scheduleVersions.createdAt) })
    .from(scheduleVersions)
    .where(eq(scheduleVersions.courseId, courseId));
  const createdAt = Math.max(now, (newest?.createdAt ?? 0) + 1);
  await saveRecord(transaction, 'scheduleVersion', {
    ...version,
    id: createUuid(),
    courseId,
    createdAt,
  });
}

export function pauseCourse(
  transaction: Transaction,
  courseId: string,
  { from, until }: PauseInterval,
): Promise<void> {
  return saveRecord(transaction, 'pause', { id: transaction.createUuid(), courseId, from, until });
}

/** Ends every pause that has not ended yet. One that has not started is deleted. */
export async function resumeCourse(transaction: Transaction, courseId: string): Promise<void> {
  const { orm, now } = transaction;
  const openPauses = await orm
    .select()
    .from(pauses)
    .where(and(eq(pauses.courseId, courseId), or(isNull(pauses.until), gt(pauses.until, now))));
  for (const pause of openPauses) {
    if (pause.from < now) await saveRecord(transaction, 'pause', { ...pause, until: now });
    else await deleteRecord(transaction, 'pause', pause.id);
  }
}

export function getSkipId(courseId: string, scheduledFor: EpochMs): string {
  return deriveRecordId('skip', `${courseId}:${scheduledFor}`);
}

export function skipOccurrence(
  transaction: Transaction,
  courseId: string,
  scheduledFor: EpochMs,
): Promise<void> {
  const id = getSkipId(courseId, scheduledFor);
  return saveRecord(transaction, 'skip', { id, courseId, scheduledFor });
}

export function unskipOccurrence(
  transaction: Transaction,
  courseId: string,
  scheduledFor: EpochMs,
): Promise<void> {
  return deleteRecord(transaction, 'skip', getSkipId(courseId, scheduledFor));
}
