import {
  type HealthExportPlan,
  type HealthSample,
  planHealthExport,
  planHealthImport,
} from '@drawline/core/health';
import { chunk } from 'es-toolkit/array';
import { z } from 'zod';
import type { Orm, Transaction } from '../database/database';
import { readLocalState, updateLocalState } from '../database/local-state';
import {
  deleteRecord,
  MAX_ROWS_PER_STATEMENT,
  readUpdatedAtById,
  saveRecords,
} from '../database/record-store';
import { weightEntries } from '../schema';
import { updateSettings } from '../settings/settings-store';

const healthStateSchema = z.object({
  lastSyncedAt: z.int().nullable().default(null),
  exportedVersions: z.record(z.string(), z.int()).default({}),
});

type HealthState = z.infer<typeof healthStateSchema>;

export function readHealthState(orm: Orm): Promise<HealthState> {
  return readLocalState(orm, 'healthState', healthStateSchema);
}

export async function updateHealthState(
  transaction: Transaction,
  patch: Partial<HealthState>,
): Promise<void> {
  await updateLocalState(transaction, 'healthState', healthStateSchema, patch);
}

/** Resets `lastSyncedAt`, because a new grant changes how far back the store can be read. */
export async function enableHealthSync(transaction: Transaction): Promise<void> {
  await updateHealthState(transaction, { lastSyncedAt: null });
  await updateSettings(transaction, { healthSync: true });
}

/** An imported entry that was edited or deleted is not imported again. */
export async function importHealthSamples(
  transaction: Transaction,
  samples: readonly HealthSample[],
): Promise<void> {
  const { orm } = transaction;
  const entries = await orm.select().from(weightEntries);
  const { candidates, duplicateIds } = planHealthImport(samples, entries);
  for (const batch of chunk(candidates, MAX_ROWS_PER_STATEMENT)) {
    const ids = batch.map(({ id }) => id);
    const updatedAtById = await readUpdatedAtById(orm, 'weightEntry', ids);
    const newEntries = batch.filter(({ id }) => !updatedAtById.has(id));
    await saveRecords(transaction, 'weightEntry', newEntries);
  }
  for (const id of duplicateIds) await deleteRecord(transaction, 'weightEntry', id);
}

export async function readHealthExportPlan(
  orm: Orm,
  samples: readonly HealthSample[],
): Promise<HealthExportPlan> {
  const { exportedVersions } = await readHealthState(orm);
  return planHealthExport(samples, await orm.select().from(weightEntries), exportedVersions);
}
