import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createAssistantStandIn, DEFAULT_ASSISTANT_STATE } from '../../dev/stand-ins/assistant';
import { createHealthStandIn, DEFAULT_HEALTH_STATE } from '../../dev/stand-ins/health';
import { createNotifierStandIn, DEFAULT_NOTIFIER_STATE } from '../../dev/stand-ins/notifier';
import { createInMemorySyncServer } from '../../dev/stand-ins/sync-server';
import type { Files } from '../../src/services/files';
import type { KeyStore } from '../../src/services/key-store';
import { nodeCipher } from './node-cipher';
import { createTestDatabase } from './test-database';

/** Permission starts as granted. `store` holds the pending and the delivered notifications. */
function createTestNotifier() {
  const store = createStore(() => DEFAULT_NOTIFIER_STATE);
  store.setState({ notificationPermission: 'granted' });
  return { ...createNotifierStandIn(store, async () => true), store };
}

function createTestHealth() {
  const store = createStore(() => DEFAULT_HEALTH_STATE);
  return { ...createHealthStandIn(store), store };
}

function createTestFiles(): Files & { bytesByUri: Map<string, Uint8Array> } {
  const bytesByUri = new Map<string, Uint8Array>();
  const getPhotoUri = (fileName: string) => `file:///photos/${fileName}`;
  return {
    bytesByUri,
    getPhotoUri,
    savePhoto: async (_, fileName) => void bytesByUri.set(getPhotoUri(fileName), new Uint8Array()),
    deletePhoto: async (fileName) => void bytesByUri.delete(getPhotoUri(fileName)),
    async saveExport(fileName, bytes) {
      const uri = `file:///exports/${fileName}`;
      bytesByUri.set(uri, bytes);
      return uri;
    },
    deleteAllFiles: async () => bytesByUri.clear(),
  };
}

function createTestKeyStore(): KeyStore {
  let storedKey: string | null = null;
  return {
    readSyncKey: async () => storedKey,
    saveSyncKey: async (syncKey) => void (storedKey = syncKey),
    deleteSyncKey: async () => void (storedKey = null),
  };
}

function createTestFlags() {
  const names = new Set<string>();
  return {
    names,
    hasFlag: async (name: string) => names.has(name),
    setFlag: async (name: string) => void names.add(name),
    clearFlags: async () => names.clear(),
  };
}

/** Returns in-memory `Services`, together with their open `database`. */
export async function createTestServices() {
  return {
    ...(await createTestDatabase()),
    notifier: createTestNotifier(),
    health: createTestHealth(),
    files: createTestFiles(),
    keyStore: createTestKeyStore(),
    cipher: nodeCipher,
    sync: createInMemorySyncServer(randomUUID),
    assistant: createAssistantStandIn(createStore(() => DEFAULT_ASSISTANT_STATE)),
    flags: createTestFlags(),
    sharing: { shareZipFile: async () => {} },
    connectivity: { isOnline: () => true, subscribe: () => () => {} },
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' as const }) },
    systemSettings: { openAppSettings: async () => {}, openExactAlarmSettings: null },
    billing: null,
  };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
