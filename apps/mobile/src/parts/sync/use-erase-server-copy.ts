import { useDatabase } from '../../data/database/hooks';
import { readSettings } from '../../data/settings/settings-store';
import { useSyncEngine } from '../../data/sync/hooks';
import type { EraseGroupResult } from '../../data/sync/sync-engine';

/** Returns the first step of "Delete all data". With sync off it contacts no server. */
export function useEraseServerCopy(): () => Promise<EraseGroupResult | 'sync-off'> {
  const engine = useSyncEngine();
  const database = useDatabase();
  return async () => {
    const { cloudSync } = await database.read(readSettings);
    return engine && cloudSync ? engine.eraseGroup() : 'sync-off';
  };
}
