import { expect, it, jest } from '@jest/globals';
import * as ExpoNotifications from 'expo-notifications';
import { expoNotifier } from '../../src/services/expo-notifier';

const Notifications = jest.mocked(ExpoNotifications);
const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const CONTENT = { id: 'dose:1', title: 'Title', body: 'Body' };
const TAP_RESPONSE = { notification: { request: { identifier: 'dose:1' } } };

it('shows notifications in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])('maps $status with canAskAgain $canAskAgain to $expected', async ({ expected, ...response }) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await expoNotifier.getPermission()).toBe(expected);
});

it('schedules a date trigger under the stable id', async () => {
  await expoNotifier.schedule({ ...CONTENT, fireAt: 1_800_000_000_000 });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'dose:1',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('presents immediately on the reminder channel', async () => {
  await expoNotifier.present(CONTENT);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: 'reminders' } }),
  );
});

it('lists pending ids', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'dose:1' }]);
  expect(await expoNotifier.listPendingIds()).toEqual(['dose:1']);
});

it('cancels one notification by id', async () => {
  await expoNotifier.cancel('dose:1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('dose:1');
});

it('removes both pending and delivered notifications in cancelAll', async () => {
  await expoNotifier.cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();
  expoNotifier.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['dose:1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  expoNotifier.subscribeToTaps(listener);
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([['dose:1']]);
});
