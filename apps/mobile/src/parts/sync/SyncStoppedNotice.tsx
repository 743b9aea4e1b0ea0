import type { ReactElement } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { useSyncStatus } from '../../data/sync/hooks';
import { endMembership } from '../../data/sync/sync-state';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAsyncAction } from '../../ui/use-async-action';

const STOP_MESSAGES = {
  'group-erased':
    'The server’s copy was erased. This phone keeps its records, but no longer receives doses logged on your other phones.',
  'key-missing':
    'The sync code does not move to a new phone. Your records are here. Enter the code from another phone in Settings to sync again.',
};

/** Shown after sync has turned itself off, until it is dismissed or sync is on again. */
export function SyncStoppedNotice(): ReactElement | null {
  const database = useDatabase();
  const membership = useSyncStatus().data?.membership;
  const dismissNotice = useAsyncAction(() =>
    database.write((transaction) => endMembership(transaction, 'none')),
  );
  if (membership !== 'group-erased' && membership !== 'key-missing') return null;
  return (
    <Notice tone="caution" title="Sync was turned off" message={STOP_MESSAGES[membership]}>
      <Button
        label="Dismiss"
        accessibilityLabel="Dismiss sync notice"
        variant="text"
        onPress={dismissNotice.run}
      />
    </Notice>
  );
}
