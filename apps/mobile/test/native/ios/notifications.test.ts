import { expect, it } from '@jest/globals';
import { requestPermissionsAsync, setNotificationChannelAsync } from 'expo-notifications';
import { expoNotifier } from '../../../src/services/expo-notifier';
import { createLinkingSystemSettings } from '../../../src/services/linking-system-settings';

it('requests alerts and sounds, and no badge', async () => {
  await expoNotifier.requestPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it('creates no channel', async () => {
  await expoNotifier.requestPermission();
  expect(setNotificationChannelAsync).not.toHaveBeenCalled();
});

it('offers no exact-alarm setting', () => {
  expect(createLinkingSystemSettings().openExactAlarmSettings).toBeNull();
});
