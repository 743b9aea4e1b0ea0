import { useEffect } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { eraseLock } from '../../data/erase/erase-lock';
import { useHealthSyncStatus } from '../../data/health/health-sync-status';
import { subscribeToForeground } from '../../services/app-state';
import { useServices } from '../../services/services-context';
import { showAlert } from '../../ui/overlays/dialog-store';
import { coalesceRuns } from '../coalesce-runs';
import { syncHealth } from './sync-health';

/** Syncs at start-up, on return to the foreground, and after a weight or a setting changes. */
export function useHealthSync(): void {
  const database = useDatabase();
  const { health, clock } = useServices();

  useEffect(() => {
    const requestSync = coalesceRuns(async () => {
      const outcome = await eraseLock
        .runShared(() => syncHealth(database, { health, clock }))
        .catch(() => 'failed' as const);
      useHealthSyncStatus.setState({ hasFailed: outcome === 'failed' });
      if (outcome !== 'access-lost') return;
      void showAlert({
        title: 'Health sync is off',
        message: `Drawline no longer has access to ${health.storeName}. Your weights are unchanged. You can turn sync on again in Progress.`,
      });
    });
    requestSync();
    const unsubscribeFromForeground = subscribeToForeground(requestSync);
    const unsubscribeFromChanges = database.subscribe((changes) => {
      if (changes.hasAnyTopic(['weightEntry', 'settings'])) requestSync();
    });
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromChanges();
    };
  }, [database, health, clock]);
}
