import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAsyncAction } from '../../ui/use-async-action';
import { useNotificationPermission, useRequestPermission } from './use-notification-permission';

/** Renders nothing while notifications are allowed. */
export function NotificationsDeniedBanner(): ReactElement | null {
  const { systemSettings } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();
  const isBlocked = permission === 'blocked';
  const enableNotifications = useAsyncAction(
    isBlocked ? systemSettings.openAppSettings : requestPermission,
    {
      title: 'Could not turn on reminders',
      message: 'Open your phone’s settings and allow notifications for Drawline.',
    },
  );
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="caution"
      icon={BellOff}
      title="Reminders are off"
      message="Allow notifications to get dose reminders and low-supply alerts."
    >
      <Button
        label={isBlocked ? 'Open system settings' : 'Turn on reminders'}
        variant="text"
        onPress={enableNotifications.run}
      />
    </Notice>
  );
}
