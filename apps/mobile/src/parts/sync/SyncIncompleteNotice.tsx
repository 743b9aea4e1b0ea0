import type { EpochMs } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCurrentTime } from '../../data/current-time';
import { useSettings } from '../../data/settings/hooks';
import { useSyncEngine, useSyncStatus } from '../../data/sync/hooks';
import type { SyncEngine } from '../../data/sync/sync-engine';
import { useIsOnline } from '../../services/use-is-online';
import { formatDateTime } from '../../ui/format/dates';
import { Notice } from '../../ui/Notice';

/** Warns while records of other devices may be missing, because a taken dose can then look due. */
export function SyncIncompleteNotice(): ReactElement | null {
  const engine = useSyncEngine();
  const { cloudSync } = useSettings();
  const { data: status } = useSyncStatus();
  // Pages arrive oldest first, so until the last one an old vial can look current.
  if (status?.hasMorePages) {
    return (
      <Notice
        tone="caution"
        title="Sync has not finished"
        message="Vials, doses and levels here may be out of date. Use your other phone until all records have arrived."
      />
    );
  }
  if (!engine || !cloudSync || !status) return null;
  return <SyncFailureNotice engine={engine} lastSyncedAt={status.lastSyncedAt} />;
}

interface SyncFailureNoticeProps {
  engine: SyncEngine;
  lastSyncedAt: EpochMs | null;
}

function SyncFailureNotice({ engine, lastSyncedAt }: SyncFailureNoticeProps): ReactElement | null {
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const failure = useStore(engine.activity, (activity) => activity.failure);
  if (isOnline && failure === null) return null;
  const lastSyncText =
    lastSyncedAt === null ? 'not yet' : formatDateTime(lastSyncedAt, currentTime);
  return (
    <Notice
      tone="caution"
      title="Cannot sync right now"
      message={`A dose logged on another phone may still show as due here. Last synced: ${lastSyncText}.`}
    />
  );
}
