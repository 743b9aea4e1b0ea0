import type { NotificationContent, ScheduledNotification } from '@drawline/core/reminders';

/** `requestable` means that the system will show its prompt; `blocked` changes only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** Local notifications. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces a pending notification with the same id. `fireAt` must be in the future. */
  schedule: (notification: ScheduledNotification) => Promise<void>;
  /** Delivers `notification` immediately. */
  present: (notification: NotificationContent) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  listDeliveredIds: () => Promise<string[]>;
  /** Removes a pending notification. */
  cancel: (id: string) => Promise<void>;
  /** Removes a delivered notification. */
  dismiss: (id: string) => Promise<void>;
  /** Removes every pending and every delivered notification. */
  cancelAll: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
}
