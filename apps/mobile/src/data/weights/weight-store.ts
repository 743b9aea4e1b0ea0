import type { WeightEntry } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { getEditedKg, toKg, type WeightSample, type WeightUnit } from '@drawline/core/weight';
import { asc, desc, gte } from 'drizzle-orm';
import type { Orm, Transaction } from '../database/database';
import { saveRecord } from '../database/record-store';
import { weightEntries } from '../schema';
import { updateSettings } from '../settings/settings-store';

export interface WeightInput {
  at: EpochMs;
  amount: number;
  unit: WeightUnit;
}

/** Returns at most `limit` entries from `since` on, newest first. */
export function readWeightEntries(orm: Orm, since: EpochMs, limit: number): Promise<WeightEntry[]> {
  return orm
    .select()
    .from(weightEntries)
    .where(gte(weightEntries.at, since))
    .orderBy(desc(weightEntries.at), desc(weightEntries.id))
    .limit(limit);
}

/** Returns every weight from `since` on, oldest first. */
export function readWeightSamples(orm: Orm, since: EpochMs): Promise<WeightSample[]> {
  return orm
    .select({ at: weightEntries.at, kg: weightEntries.kg })
    .from(weightEntries)
    .where(gte(weightEntries.at, since))
    .orderBy(asc(weightEntries.at), asc(weightEntries.id));
}

/** Updates `entry`, or adds a manual entry when `entry` is null. `unit` becomes the displayed unit. */
export async function saveWeightEntry(
  transaction: Transaction,
  entry: WeightEntry | null,
  { at, amount, unit }: WeightInput,
): Promise<void> {
  await updateSettings(transaction, { unitsWeight: unit });
  await saveRecord(transaction, 'weightEntry', {
    id: entry?.id ?? transaction.createUuid(),
    at,
    kg: entry ? getEditedKg(entry.kg, amount, unit) : toKg(amount, unit),
    source: entry?.source ?? 'manual',
  });
}
