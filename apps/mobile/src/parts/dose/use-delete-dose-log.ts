import type { DoseLog } from '@drawline/core/records';
import { useCurrentTime } from '../../data/current-time';
import { useDatabase } from '../../data/database/hooks';
import { deleteDoseLog } from '../../data/dose-logs/commands';
import { formatDateTime } from '../../ui/format/dates';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { type AsyncAction, useAsyncAction } from '../../ui/use-async-action';

/** Returns an action that deletes a log after a confirmation, and then calls `onDeleted`. */
export function useDeleteDoseLog(
  onDeleted?: () => void,
): AsyncAction<[log: Pick<DoseLog, 'id' | 'takenAt'>]> {
  const database = useDatabase();
  const currentTime = useCurrentTime();
  return useAsyncAction(async (log) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this dose?',
      message: `${formatDateTime(log.takenAt, currentTime)}. It will no longer count toward the vial’s level or your adherence.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => deleteDoseLog(transaction, log.id));
    showToast({ message: 'Dose deleted' });
    onDeleted?.();
  });
}
