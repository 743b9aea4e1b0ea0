import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Card } from '../../src/ui/Card';
import { IconButton } from '../../src/ui/IconButton';
import { LIST_ROW_CLASS, ListRowContent } from '../../src/ui/ListRow';
import { useDevState } from '../dev-state';
import { browserNotifier } from '../browser/notifier';

/** Shows the newest delivered notification, as a phone's system banner would. */
export function NotificationBanner(): ReactElement | null {
  const notification = useDevState((state) => state.deliveredNotifications[0]);
  if (!notification) return null;
  return (
    <Card
      isFlush
      className="absolute left-2 right-2 top-16 flex-row items-center border border-outline"
    >
      <Pressable
        role="button"
        aria-label={`Notification: ${notification.title}`}
        onPress={() => browserNotifier.tapNotification(notification.id)}
        className={`${LIST_ROW_CLASS} flex-1 active:opacity-60`}
      >
        <ListRowContent icon={Bell} title={notification.title} subtitle={notification.body} />
      </Pressable>
      <IconButton
        icon={X}
        color="muted"
        accessibilityLabel="Dismiss notification"
        onPress={() => void browserNotifier.dismiss(notification.id)}
      />
    </Card>
  );
}
