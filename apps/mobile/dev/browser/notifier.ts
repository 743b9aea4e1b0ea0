import type { NotificationPermission } from '../../src/services/notifier';
import { requestConfirmation } from '../../src/ui/overlays/dialog-store';
import { useDevState } from '../dev-state';
import { createNotifierStandIn, type NotifierStandIn } from '../stand-ins/notifier';

export const browserNotifier: NotifierStandIn = createNotifierStandIn(useDevState, () =>
  requestConfirmation({
    title: 'Allow notifications?',
    message: 'On a phone, the system shows its permission prompt here.',
    confirmLabel: 'Allow',
    cancelLabel: 'Deny',
  }),
);

/** Simulates a change in the system settings, followed by the app's return to the foreground. */
export function setNotificationPermission(notificationPermission: NotificationPermission): void {
  useDevState.setState({ notificationPermission });
  document.dispatchEvent(new Event('visibilitychange'));
}
