import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from './key-store';

const SYNC_KEY_NAME = 'sync-key';

export const expoKeyStore: KeyStore = {
  readSyncKey: () => SecureStore.getItemAsync(SYNC_KEY_NAME),
  saveSyncKey: (syncKey) =>
    SecureStore.setItemAsync(SYNC_KEY_NAME, syncKey, {
      // A backup cannot restore a THIS_DEVICE_ONLY item to another device.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSyncKey: () => SecureStore.deleteItemAsync(SYNC_KEY_NAME),
};
