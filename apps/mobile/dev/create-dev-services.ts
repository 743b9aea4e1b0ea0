import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { asyncStorageFlags } from '../src/services/async-storage-flags';
import { expoCipher } from '../src/services/expo-cipher';
import { expoPhotoPicker } from '../src/services/expo-photo-picker';
import { expoSqlite } from '../src/services/expo-sqlite';
import { createHttpAssistantClient } from '../src/services/http-assistant-client';
import { createHttpSyncClient } from '../src/services/http-sync-client';
import type { DeviceServices, Services } from '../src/services/services';
import { createBrowserServices } from './browser/browser-services';
import { getBackendUrl, useDevState } from './dev-state';
import { createAssistantStandIn } from './stand-ins/assistant';
import { billingStandIn } from './stand-ins/billing';
import { adjustableClock } from './stand-ins/clock';
import { injectAirplaneMode } from './stand-ins/connectivity';
import { createHealthStandIn } from './stand-ins/health';
import { injectCameraDenial } from './stand-ins/photo-picker';
import { injectWriteFailures } from './stand-ins/sqlite';
import { syncStandIn } from './stand-ins/sync';

async function createDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') return createBrowserServices();
  // The phone adapters call native modules when they are imported.
  const { createPhoneServices } = await import('../src/services/phone-services');
  return createPhoneServices();
}

export async function createDevServices(): Promise<Services> {
  await useDevState.persist.rehydrate();
  const backendUrl = getBackendUrl();
  const deviceServices = await createDeviceServices();
  return {
    ...deviceServices,
    connectivity: injectAirplaneMode(deviceServices.connectivity),
    sqlite: injectWriteFailures(expoSqlite),
    clock: adjustableClock,
    createUuid: randomUUID,
    cipher: expoCipher,
    sync: backendUrl ? createHttpSyncClient(backendUrl) : syncStandIn,
    assistant: backendUrl
      ? createHttpAssistantClient(backendUrl)
      : createAssistantStandIn(useDevState),
    flags: asyncStorageFlags,
    photoPicker: injectCameraDenial(expoPhotoPicker),
    health: createHealthStandIn(useDevState),
    billing: billingStandIn,
  };
}
