import type { ReactElement } from 'react';
import { useCurrentTime } from '../../src/data/current-time';
import { Field } from '../../src/ui/fields/Field';
import { formatDateTime } from '../../src/ui/format/dates';
import { Text } from '../../src/ui/Text';
import { setNotificationPermission } from '../browser/notifier';
import { useDevState } from '../dev-state';
import { ChoiceField } from './ChoiceField';

export function NotificationControls(): ReactElement {
  const currentTime = useCurrentTime();
  const { notificationPermission, pendingNotifications } = useDevState();
  return (
    <>
      <ChoiceField
        label="Notification permission"
        options={['requestable', 'granted', 'blocked']}
        value={notificationPermission}
        onChange={setNotificationPermission}
      />
      <Field label={`Pending notifications (${pendingNotifications.length})`}>
        {pendingNotifications.map(({ id, fireAt, title }) => (
          <Text key={id} variant="caption">
            <Text variant="monoCaption" color="muted">
              {formatDateTime(fireAt, currentTime)}
            </Text>
            {`  ${title}`}
          </Text>
        ))}
      </Field>
    </>
  );
}
