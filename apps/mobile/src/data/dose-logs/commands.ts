import type { DoseLog } from '@drawline/core/records';
import { eq } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { deleteRecord, findRecord, saveRecord, saveRecords } from '../database/record-store';
import { sideEffects } from '../schema';

export type DoseLogInput = Pick<
  DoseLog,
  'vialId' | 'takenAt' | 'scheduledFor' | 'doseMcg' | 'siteId' | 'note'
>;

type VialSnapshot = Pick<DoseLog, 'courseId' | 'vialMg' | 'waterMl'>;

/** Returns the id of the new log. */
export async function createDoseLog(
  transaction: Transaction,
  input: DoseLogInput,
): Promise<string> {
  assertNotInFuture(transaction, input);
  const id = transaction.createUuid();
  const snapshot = await readVialSnapshot(transaction.orm, input.vialId);
  await saveRecord(transaction, 'doseLog', { ...input, ...snapshot, id });
  return id;
}

/** The log keeps the `vialMg` and `waterMl` that it was drawn with, unless `vialId` changes. */
export async function updateDoseLog(
  transaction: Transaction,
  id: string,
  input: DoseLogInput,
): Promise<void> {
  const log = await findRecord(transaction.orm, 'doseLog', id);
  if (!log) throw new Error(`Dose log ${id} does not exist`);
  assertNotInFuture(transaction, input);
  const snapshot =
    input.vialId === log.vialId ? log : await readVialSnapshot(transaction.orm, input.vialId);
  await saveRecord(transaction, 'doseLog', { ...snapshot, ...input, id });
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

function assertNotInFuture({ now }: Transaction, { takenAt }: DoseLogInput): void {
  if (takenAt > now) throw new RangeError(`takenAt ${takenAt} is after the current time ${now}`);
}

async function readVialSnapshot(orm: Orm, vialId: string): Promise<VialSnapshot> {
  const vial = await findRecord(orm, 'vial', vialId);
  if (!vial) throw new Error(`Vial ${vialId} does not exist`);
  return { courseId: vial.courseId, vialMg: vial.vialMg, waterMl: vial.waterMl };
}
