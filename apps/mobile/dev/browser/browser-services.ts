import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Connectivity } from '../../src/services/connectivity';
import type { KeyStore } from '../../src/services/key-store';
import type { DeviceServices } from '../../src/services/services';
import type { SystemSettings } from '../../src/services/system-settings';
import { requestConfirmation } from '../../src/ui/overlays/dialog-store';
import { adjustableClock } from '../stand-ins/clock';
import { browserSharing, openBrowserFiles } from './files';
import { browserNotifier, setNotificationPermission } from './notifier';

const SYNC_KEY_STORAGE_KEY = 'sync-key';

const browserKeyStore: KeyStore = {
  readSyncKey: () => AsyncStorage.getItem(SYNC_KEY_STORAGE_KEY),
  saveSyncKey: (syncKey) => AsyncStorage.setItem(SYNC_KEY_STORAGE_KEY, syncKey),
  deleteSyncKey: () => AsyncStorage.removeItem(SYNC_KEY_STORAGE_KEY),
};

const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

const browserSystemSettings: SystemSettings = {
  async openAppSettings() {
    const isAllowed = await requestConfirmation({
      title: 'System settings',
      message: 'On a phone, the system settings for Drawline open here.',
      confirmLabel: 'Allow notifications',
    });
    if (isAllowed) setNotificationPermission('granted');
  },
  openExactAlarmSettings: null,
};

export async function createBrowserServices(): Promise<DeviceServices> {
  const deliverDueNotifications = (): void =>
    browserNotifier.deliverDueNotifications(adjustableClock.getNow());
  deliverDueNotifications();
  adjustableClock.subscribe(deliverDueNotifications);
  return {
    notifier: browserNotifier,
    files: await openBrowserFiles(),
    keyStore: browserKeyStore,
    sharing: browserSharing,
    connectivity: browserConnectivity,
    systemSettings: browserSystemSettings,
  };
}
