import type { DoseDraft } from '@drawline/core/logging';
import type { DoseLog } from '@drawline/core/records';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { deleteRecord, findRecord, saveRecord, saveRecords } from '../database/record-store';
import { sideEffects } from '../schema';

export type DoseLogInput = DoseDraft & Pick<DoseLog, 'id' | 'courseId' | 'siteId' | 'note'>;

/**
 * Creates or updates the log `input.id`. A saved log keeps the `vialMg` and `waterMl` that it was
 * drawn with, unless its `vialId` changes.
 */
export async function saveDoseLog(transaction: Transaction, input: DoseLogInput): Promise<void> {
  const { orm, now, changes } = transaction;
  const { id, vialId, takenAt } = input;
  if (takenAt > now) throw new RangeError(`takenAt ${takenAt} is after the current time ${now}`);
  const savedLog = await findRecord(orm, 'doseLog', id);
  const solution = savedLog?.vialId === vialId ? savedLog : await findRecord(orm, 'vial', vialId);
  if (!solution) throw new Error(`Vial ${vialId} does not exist`);
  const { vialMg, waterMl } = solution;
  await saveRecord(transaction, 'doseLog', { ...input, vialMg, waterMl });
  // A log that moves to another course also changes the course that it leaves.
  if (savedLog) changes.addTopic('doseLog', savedLog.courseId);
}

/** Also clears the `doseLogId` of every side effect that is linked to the log. */
export async function deleteDoseLog(transaction: Transaction, id: string): Promise<void> {
  const linkedSideEffects = await transaction.orm
    .select()
    .from(sideEffects)
    .where(eq(sideEffects.doseLogId, id));
  await saveRecords(
    transaction,
    'sideEffect',
    linkedSideEffects.map((sideEffect) => ({ ...sideEffect, doseLogId: null })),
  );
  await deleteRecord(transaction, 'doseLog', id);
}
