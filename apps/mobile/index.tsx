import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Root } from './src/Root';
import { asyncStorageFlags } from './src/services/async-storage-flags';
import { expoCipher } from './src/services/expo-cipher';
import { expoPhotoPicker } from './src/services/expo-photo-picker';
import { expoSqlite } from './src/services/expo-sqlite';
import { healthStore } from './src/services/health-store';
import { createHttpAssistantClient } from './src/services/http-assistant-client';
import { createHttpSyncClient } from './src/services/http-sync-client';
import { createPhoneServices } from './src/services/phone-services';
import type { Services } from './src/services/services';
import { systemClock } from './src/services/system-clock';

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;

const services: Services = {
  ...createPhoneServices(),
  sqlite: expoSqlite,
  clock: systemClock,
  createUuid: randomUUID,
  cipher: expoCipher,
  sync: backendUrl ? createHttpSyncClient(backendUrl) : null,
  assistant: backendUrl ? createHttpAssistantClient(backendUrl) : null,
  flags: asyncStorageFlags,
  photoPicker: expoPhotoPicker,
  health: healthStore,
  billing: null,
};

function ReleaseApp(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(ReleaseApp);
