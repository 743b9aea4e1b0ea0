import type { EpochMs } from '../time';

export interface NotificationContent {
  /** Stable, so that scheduling the same id again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationContent {
  fireAt: EpochMs;
}
