/** Secure storage for the sync key. On iOS the key outlives an uninstall. */
export interface KeyStore {
  readSyncKey: () => Promise<string | null>;
  saveSyncKey: (syncKey: string) => Promise<void>;
  deleteSyncKey: () => Promise<void>;
}
