import { useDatabase } from '../../data/database/hooks';
import { eraseDeviceData } from '../../data/erase/erase-device-data';
import { useSyncEngine } from '../../data/sync/hooks';
import { resetSession } from '../../parts/session-reset';
import { useEraseServerCopy } from '../../parts/sync/use-erase-server-copy';
import { useServices } from '../../services/services-context';
import { requestConfirmation } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { type AsyncAction, useAsyncAction } from '../../ui/use-async-action';

const FINAL_CONFIRMATION = {
  title: 'Delete everything?',
  message: 'This cannot be undone. Drawline will start again as if it were new.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

const SERVER_FAILURE_CONFIRMATION = {
  title: 'Could not erase the server’s copy',
  message:
    'Nothing has been deleted from this phone. Try again when you are online. If you go on, the encrypted copy stays on the server, and only a phone with the sync code can erase it.',
  confirmLabel: 'Delete from this phone only',
  isDestructive: true,
};

const FAILURE_ALERT = {
  title: 'Could not delete everything',
  message: 'Some of your data is still on this phone. Try again.',
};

export function useDeleteAllData(): AsyncAction<[]> {
  const database = useDatabase();
  const services = useServices();
  const syncEngine = useSyncEngine();
  const eraseServerCopy = useEraseServerCopy();
  return useAsyncAction(async () => {
    if (!(await requestConfirmation(FINAL_CONFIRMATION))) return;
    if ((await eraseServerCopy()) === 'failed') {
      if (!(await requestConfirmation(SERVER_FAILURE_CONFIRMATION))) return;
      // Sync does not take `eraseLock`. This aborts a running cycle and waits for it to end.
      await syncEngine?.disableSync();
    }
    await eraseDeviceData(database, services);
    resetSession();
    showToast({ message: 'All data deleted' });
  }, FAILURE_ALERT);
}
