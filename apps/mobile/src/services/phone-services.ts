import { expoFiles } from './expo-files';
import { expoKeyStore } from './expo-key-store';
import { expoNotifier } from './expo-notifier';
import { expoSharing } from './expo-sharing';
import { createLinkingSystemSettings } from './linking-system-settings';
import { createNetInfoConnectivity } from './net-info-connectivity';
import type { DeviceServices } from './services';

export function createPhoneServices(): DeviceServices {
  return {
    notifier: expoNotifier,
    files: expoFiles,
    keyStore: expoKeyStore,
    sharing: expoSharing,
    connectivity: createNetInfoConnectivity(),
    systemSettings: createLinkingSystemSettings(),
  };
}
