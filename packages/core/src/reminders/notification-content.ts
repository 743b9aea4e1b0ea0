import { type EpochMs, HOUR_MS } from '../time';
import type { NotificationContent, ScheduledNotification } from './notification';
import { createNotificationId } from './notification-id';

// The 24 h notice coincides with the stores' cancellation deadline, so another one precedes it.
const TRIAL_NOTICES = [
  {
    leadTimeMs: 48 * HOUR_MS,
    title: 'Your free trial ends in 2 days',
    body: 'If you do not want to subscribe, cancel in your store account within the next 24 hours.',
  },
  {
    leadTimeMs: 24 * HOUR_MS,
    title: 'Your free trial ends tomorrow',
    body: 'Your paid subscription starts then, unless you have cancelled it.',
  },
];

export const TEST_NOTIFICATION: NotificationContent = {
  id: createNotificationId('test'),
  title: 'Test notification',
  body: 'Drawline can show notifications on this phone.',
};

/** The text has no amounts, because another device can change the vial before the reminder fires. */
export function createDoseReminder(
  fireAt: EpochMs,
  compoundNames: readonly string[],
  showsCompound: boolean,
): ScheduledNotification {
  const countText = compoundNames.length === 1 ? 'A dose is' : `${compoundNames.length} doses are`;
  return {
    id: createNotificationId('dose', fireAt),
    fireAt,
    title: 'Dose reminder',
    body: showsCompound
      ? `On your schedule: ${compoundNames.join(', ')}.`
      : `${countText} on your schedule.`,
  };
}

export function createRefreshNotice(fireAt: EpochMs): ScheduledNotification {
  return {
    id: createNotificationId('refresh', fireAt),
    fireAt,
    title: 'Open Drawline to keep your reminders',
    body: 'Your schedule continues. Reminders are renewed each time you open the app.',
  };
}

export function createTrialNotices(trialEndsAt: EpochMs): ScheduledNotification[] {
  return TRIAL_NOTICES.map(({ leadTimeMs, title, body }) => {
    const fireAt = trialEndsAt - leadTimeMs;
    return { id: createNotificationId('trial', fireAt), fireAt, title, body };
  });
}

export function createLowSupplyAlert(
  vialId: string,
  compoundName: string,
  showsCompound: boolean,
): NotificationContent {
  return {
    id: createNotificationId('low-supply', vialId),
    title: 'Low supply',
    body: `${showsCompound ? compoundName : 'A vial'} is running low.`,
  };
}
