import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentTime } from '../../data/current-time';
import type { SyncEngine } from '../../data/sync/sync-engine';
import type { SyncStatus } from '../../data/sync/sync-status';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/Button';
import { formatDateTime } from '../../ui/format/dates';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { formatCount } from '../../ui/format/counts';

const FAILURE_MESSAGES = {
  error:
    'The last sync did not finish. Your changes are safe on this phone, and Drawline will try again.',
  'group-full':
    'The server has no room for more of your records. New ones are safe on this phone, but your other phones will not show them.',
};

interface SyncStatusRowProps {
  engine: SyncEngine;
  status: SyncStatus;
}

export function SyncStatusRow({ engine, status }: SyncStatusRowProps): ReactElement {
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const { isRunning, failure } = useStore(engine.activity);
  const { lastSyncedAt, queuedCount, unreadableCount } = status;
  return (
    <View className="gap-2.5 p-3.5">
      <StatusLine
        label="Last synced"
        value={lastSyncedAt === null ? 'Not yet' : formatDateTime(lastSyncedAt, currentTime)}
      />
      <StatusLine label="Changes waiting" value={String(queuedCount)} />
      {!isOnline && <Notice message="You are offline. Sync continues when you reconnect." />}
      {isOnline && failure && <Notice tone="caution" message={FAILURE_MESSAGES[failure]} />}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(unreadableCount, 'synced record')} cannot be read`}
          message="A dose or a change from another phone may be missing here. Update Drawline and it will try again."
        />
      )}
      <Button
        label="Sync now"
        icon={RefreshCw}
        variant="secondary"
        disabled={!isOnline}
        isBusy={isRunning}
        onPress={() => void engine.syncRecords()}
      />
    </View>
  );
}

function StatusLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="monoCaptionStrong">{value}</Text>
    </View>
  );
}
