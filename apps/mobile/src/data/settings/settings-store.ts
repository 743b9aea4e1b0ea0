import { type Settings, settingsSchema } from '@drawline/core/records';
import type { Orm, Transaction } from '../database/database';
import { readLocalState, updateLocalState } from '../database/local-state';

export function readSettings(orm: Orm): Promise<Settings> {
  return readLocalState(orm, 'settings', settingsSchema);
}

export async function updateSettings(
  transaction: Transaction,
  patch: Partial<Settings>,
): Promise<void> {
  await updateLocalState(transaction, 'settings', settingsSchema, patch);
}
