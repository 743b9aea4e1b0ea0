import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../services/services-context';
import type { Database } from '../database/database';
import { useDatabase, useDatabaseQuery } from '../database/hooks';
import { SyncEngine } from './sync-engine';
import { readSyncStatus, type SyncStatus } from './sync-status';

const engineByDatabase = new WeakMap<Database, SyncEngine>();

/** Returns the one engine of the open database, or null in a build without a backend address. */
export function useSyncEngine(): SyncEngine | null {
  const services = useServices();
  const database = useDatabase();
  if (!services.sync) return null;
  const engine =
    engineByDatabase.get(database) ?? new SyncEngine(database, services.sync, services);
  engineByDatabase.set(database, engine);
  return engine;
}

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  return useDatabaseQuery({
    key: ['syncStatus'],
    topics: ['syncQueue', 'syncState'],
    read: readSyncStatus,
  });
}
