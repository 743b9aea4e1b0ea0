import { useEffect } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { eraseLock } from '../../data/erase/erase-lock';
import { type ReminderStatus, useReminderStatus } from '../../data/reminders/reminder-status';
import { STACK_TOPICS } from '../../data/vials/stack';
import { subscribeToForeground } from '../../services/app-state';
import { useServices } from '../../services/services-context';
import { coalesceRuns } from '../coalesce-runs';
import { ReminderReconciler } from './reminder-reconciler';

/** Reconciles at start-up, on return to the foreground, each minute, and after each relevant change. */
export function useReminders(): void {
  const database = useDatabase();
  const { notifier, flags, clock } = useServices();

  useEffect(() => {
    const reconciler = new ReminderReconciler(database, { notifier, flags, clock });
    const requestRun = coalesceRuns(async () => {
      const status = await eraseLock
        .runShared(() => reconciler.reconcileNotifications())
        .catch((): ReminderStatus => ({ kind: 'failed' }));
      useReminderStatus.setState({ status });
    });
    requestRun();
    const unsubscribeFunctions = [
      clock.subscribe(requestRun),
      subscribeToForeground(() => {
        reconciler.invalidateCache();
        requestRun();
      }),
      database.subscribe((changes) => {
        if (changes.hasAnyTopic([...STACK_TOPICS, 'settings'])) requestRun();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [database, notifier, flags, clock]);
}
