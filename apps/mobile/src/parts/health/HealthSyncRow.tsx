import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { useHealthSyncStatus } from '../../data/health/health-sync-status';
import { enableHealthSync } from '../../data/health/health-sync-store';
import { useSettings, useUpdateSettings } from '../../data/settings/hooks';
import { useServices } from '../../services/services-context';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { showAlert } from '../../ui/overlays/dialog-store';
import { useAsyncAction } from '../../ui/use-async-action';

export function HealthSyncRow(): ReactElement {
  const database = useDatabase();
  const { health } = useServices();
  const { healthSync } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasFailed = useHealthSyncStatus((status) => status.hasFailed);

  async function turnOnSync(): Promise<void> {
    const access = await health.requestAccess();
    if (access === 'granted') return database.write(enableHealthSync);
    void showAlert({
      title: 'Health sync is off',
      message:
        access === 'denied'
          ? `Drawline was not allowed to read and write weight. Allow both in ${health.storeName}, then turn sync on again.`
          : `${health.storeName} is not available on this phone, or needs an update.`,
    });
  }

  const setSync = useAsyncAction(
    (isOn: boolean) => (isOn ? turnOnSync() : updateSettings({ healthSync: false })),
    { title: 'Could not change health sync', message: 'Nothing was changed. Try again.' },
  );

  return (
    <SwitchRow
      icon={HeartPulse}
      title={`Sync with ${health.storeName}`}
      subtitle={
        healthSync && hasFailed
          ? 'The last sync failed. Drawline tries again when you next open it.'
          : 'Weight only, in both directions'
      }
      value={healthSync}
      disabled={setSync.isRunning}
      onChange={setSync.run}
    />
  );
}
