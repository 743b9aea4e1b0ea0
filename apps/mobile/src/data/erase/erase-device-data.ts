import type { Services } from '../../services/services';
import type { Database } from '../database/database';
import { eraseLock } from './erase-lock';

/**
 * Deletes everything that the app stores on this phone. Sync must already be off. The rows go last,
 * because their removal opens Onboarding: after an earlier failure the user can still retry.
 */
export function eraseDeviceData(
  database: Database,
  services: Pick<Services, 'notifier' | 'flags' | 'files' | 'keyStore'>,
): Promise<void> {
  return eraseLock.runExclusive(async () => {
    await services.notifier.cancelAll();
    await services.flags.clearFlags();
    await services.files.deleteAllFiles();
    await services.keyStore.deleteSyncKey();
    await database.eraseAllRows();
  });
}
