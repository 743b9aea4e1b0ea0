import { expect, it, jest } from '@jest/globals';
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { expoNotifier } from '../../../src/services/expo-notifier';
import { createLinkingSystemSettings } from '../../../src/services/linking-system-settings';

it('creates the channel before the permission prompt', async () => {
  await expoNotifier.requestPermission();
  expect(jest.mocked(setNotificationChannelAsync).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(requestPermissionsAsync).mock.invocationCallOrder[0],
  );
});

it('opens the exact-alarm setting on Android 12', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  await createLinkingSystemSettings().openExactAlarmSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

it('offers no exact-alarm setting on Android 11', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  expect(createLinkingSystemSettings().openExactAlarmSettings).toBeNull();
});
