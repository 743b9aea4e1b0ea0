import { getHealthReadStart } from '@drawline/core/health';
import type { Database } from '../../data/database/database';
import {
  importHealthSamples,
  readHealthExportPlan,
  readHealthState,
  updateHealthState,
} from '../../data/health/health-sync-store';
import { readSettings, updateSettings } from '../../data/settings/settings-store';
import type { Services } from '../../services/services';

export type HealthSyncOutcome = 'synced' | 'disabled' | 'access-lost';

/** Imports, then exports. Without access to the store it turns the `healthSync` setting off. */
export async function syncHealth(
  database: Database,
  { health, clock }: Pick<Services, 'health' | 'clock'>,
): Promise<HealthSyncOutcome> {
  const { healthSync } = await database.read(readSettings, 'background');
  if (!healthSync) return 'disabled';
  if ((await health.getAccess()) !== 'granted') {
    await database.write((transaction) => updateSettings(transaction, { healthSync: false }));
    return 'access-lost';
  }

  const now = clock.getNow();
  const { lastSyncedAt } = await database.read(readHealthState, 'background');
  const readStart = getHealthReadStart(lastSyncedAt, health.canReadFullHistory, now);
  const samples = await health.readWeights(readStart, now);
  await database.write((transaction) => importHealthSamples(transaction, samples), 'background');

  const { addedEntries, updatedEntries, deletedIds, exportedVersions } = await database.read(
    (orm) => readHealthExportPlan(orm, samples),
    'background',
  );
  await health.addWeights(addedEntries);
  await health.updateWeights(updatedEntries);
  await health.deleteWeights(deletedIds);
  await database.write(
    (transaction) => updateHealthState(transaction, { lastSyncedAt: now, exportedVersions }),
    'background',
  );
  return 'synced';
}
