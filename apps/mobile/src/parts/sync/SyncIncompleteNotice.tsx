import type { ReactElement } from 'react';
import { useSyncStatus } from '../../data/sync/hooks';
import { Notice } from '../../ui/Notice';

/** Pages arrive oldest first, so until the last one an old vial can look current and a taken dose due. */
export function SyncIncompleteNotice(): ReactElement | null {
  const { data: status } = useSyncStatus();
  if (!status?.hasMorePages) return null;
  return (
    <Notice
      tone="caution"
      title="Sync has not finished"
      message="Vials, doses and levels here may be out of date. Use your other phone until all records have arrived."
    />
  );
}
