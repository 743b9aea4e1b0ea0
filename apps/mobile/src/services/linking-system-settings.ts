import { Linking, Platform } from 'react-native';
import type { SystemSettings } from './system-settings';

const ANDROID_12_API_LEVEL = 31;

export function createLinkingSystemSettings(): SystemSettings {
  return {
    openAppSettings: () => Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null,
  };
}
