import { useHealthSync } from './health/use-health-sync';
import { useReminders } from './reminders/use-reminders';
import { useSyncLoop } from './sync/use-sync-loop';
import { useEntitlementRefresh } from './use-entitlement-refresh';

/** Runs the tasks that are active for as long as the database is open. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  useReminders();
  useHealthSync();
  useSyncLoop();
  return null;
}
