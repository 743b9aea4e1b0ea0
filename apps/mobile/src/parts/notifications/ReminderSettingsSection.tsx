import { TEST_NOTIFICATION } from '@drawline/core/reminders';
import { toLocalDateTime } from '@drawline/core/time';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../data/current-time';
import { type ReminderStatus, useReminderStatus } from '../../data/reminders/reminder-status';
import { useSettings, useUpdateSettings } from '../../data/settings/hooks';
import { useServices } from '../../services/services-context';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { formatClockTime, formatDate } from '../../ui/format/dates';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { showAlert } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { Section } from '../../ui/Section';
import { useAsyncAction } from '../../ui/use-async-action';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { useRequestPermission } from './use-notification-permission';

const TEST_FAILURE_ALERT = {
  title: 'Could not send the notification',
  message: 'Open your phone’s settings and allow notifications for Drawline.',
};
const EXACT_ALARM_FAILURE_ALERT = {
  title: 'Could not open the setting',
  message: 'In your phone’s settings, search for “Alarms & reminders” and allow Drawline.',
};

function describeStatus(
  status: ReminderStatus,
  timeZone: string,
): { title: string; subtitle?: string } {
  switch (status.kind) {
    case 'unknown':
      return { title: 'Checking reminders' };
    case 'not-permitted':
      return { title: 'No reminders set', subtitle: 'Notifications are not allowed' };
    case 'no-doses':
      return { title: 'No reminders set', subtitle: 'No dose is coming up' };
    case 'failed':
      return {
        title: 'Some reminders could not be set',
        subtitle: 'Drawline tries again every minute while it is open',
      };
    case 'scheduled': {
      const { date, time } = toLocalDateTime(status.coveredUntil, timeZone);
      return {
        title: `Set through ${formatDate(date, 'weekdayDayMonth')}, ${formatClockTime(time)}`,
        subtitle: 'Extended each time you open Drawline',
      };
    }
  }
}

function ExactAlarmRow({ openSetting }: { openSetting: () => Promise<void> }): ReactElement {
  const { run } = useAsyncAction(openSetting, EXACT_ALARM_FAILURE_ALERT);
  return (
    <ListRow
      icon={AlarmClock}
      title="On-time reminders"
      subtitle="Allow “Alarms & reminders” for Drawline, or Android can deliver them an hour late"
      onPress={run}
    />
  );
}

export function ReminderSettingsSection(): ReactElement {
  const { notifier, systemSettings } = useServices();
  const { timeZone } = useCurrentTime();
  const { notificationsShowCompound } = useSettings();
  const { status } = useReminderStatus();
  const requestPermission = useRequestPermission();
  const saveSettings = useAsyncAction(useUpdateSettings());

  const sendTest = useAsyncAction(async () => {
    if ((await requestPermission()) !== 'granted') return showAlert(TEST_FAILURE_ALERT);
    await notifier.present(TEST_NOTIFICATION);
    showToast({ message: 'Test notification sent' });
  }, TEST_FAILURE_ALERT);

  return (
    <Section title="Reminders">
      <NotificationsDeniedBanner />
      <ListGroup>
        <ListRow icon={CalendarClock} {...describeStatus(status, timeZone)} />
        <SwitchRow
          icon={Eye}
          title="Show compound names"
          subtitle="Notifications can be read on the lock screen"
          value={notificationsShowCompound}
          onChange={(value) => saveSettings.run({ notificationsShowCompound: value })}
        />
        {systemSettings.openExactAlarmSettings && (
          <ExactAlarmRow openSetting={systemSettings.openExactAlarmSettings} />
        )}
        <ListRow icon={BellRing} title="Send a test notification" onPress={sendTest.run} />
      </ListGroup>
    </Section>
  );
}
