import type { NotificationContent } from '@drawline/core/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android needs the channel before the permission prompt and before a notification. Idempotent. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides. */
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function submitRequest(
  { id, title, body }: NotificationContent,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}

export const expoNotifier: Notifier = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await ensureChannel();
    return toPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  schedule: (notification) =>
    submitRequest(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAt,
      channelId: CHANNEL_ID,
    }),
  present: (notification) => submitRequest(notification, { channelId: CHANNEL_ID }),
  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async listDeliveredIds() {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map(({ request }) => request.identifier);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The native module keeps the response, and would report it to the next subscriber again.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
