import { useEffect } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { useSettings } from '../../data/settings/hooks';
import { useSyncEngine } from '../../data/sync/hooks';
import { subscribeToForeground } from '../../services/app-state';
import { useIsOnline } from '../../services/use-is-online';
import { createSyncScheduler } from './sync-scheduler';

/** While sync is on, runs a cycle at start-up, on reconnect, on return to the foreground and after each change. */
export function useSyncLoop(): void {
  const engine = useSyncEngine();
  const database = useDatabase();
  const { cloudSync } = useSettings();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!engine || !cloudSync || !isOnline) return;
    const scheduler = createSyncScheduler(() => engine.syncRecords());
    const unsubscribeFromForeground = subscribeToForeground(() => scheduler.requestCycle());
    const unsubscribeFromDatabase = database.subscribe((changes) => {
      if (changes.hasAnyTopic(['syncQueue'])) scheduler.requestCycle();
    });
    scheduler.requestCycle();
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromDatabase();
      scheduler.stop();
    };
  }, [engine, database, cloudSync, isOnline]);
}
