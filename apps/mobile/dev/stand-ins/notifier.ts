import type { NotificationContent, ScheduledNotification } from '@drawline/core/reminders';
import type { EpochMs } from '@drawline/core/time';
import { partition, sortBy, unionBy } from 'es-toolkit/array';
import type { NotificationPermission, Notifier } from '../../src/services/notifier';
import type { StateStore } from './state-store';

export interface NotifierStandInState {
  notificationPermission: NotificationPermission;
  /** Soonest first. */
  pendingNotifications: ScheduledNotification[];
  /** Newest first. */
  deliveredNotifications: NotificationContent[];
}

export const DEFAULT_NOTIFIER_STATE: NotifierStandInState = {
  notificationPermission: 'requestable',
  pendingNotifications: [],
  deliveredNotifications: [],
};

export interface NotifierStandIn extends Notifier {
  deliverDueNotifications: (now: EpochMs) => void;
  tapNotification: (id: string) => void;
}

function omitId<Item extends NotificationContent>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** `showPrompt` resolves to true when the user allows notifications. */
export function createNotifierStandIn(
  { getState, setState }: StateStore<NotifierStandInState>,
  showPrompt: () => Promise<boolean>,
): NotifierStandIn {
  const tapListeners = new Set<(id: string) => void>();

  function deliverNotification(notification: NotificationContent): void {
    const { notificationPermission, deliveredNotifications: delivered } = getState();
    if (notificationPermission !== 'granted') return;
    setState({ deliveredNotifications: unionBy([notification], delivered, ({ id }) => id) });
  }

  function dismissNotification(id: string): void {
    setState({ deliveredNotifications: omitId(getState().deliveredNotifications, id) });
  }

  function setPending(notifications: ScheduledNotification[]): void {
    setState({ pendingNotifications: sortBy(notifications, ['fireAt']) });
  }

  return {
    getPermission: () => Promise.resolve(getState().notificationPermission),
    async requestPermission() {
      if (getState().notificationPermission === 'requestable') {
        setState({ notificationPermission: (await showPrompt()) ? 'granted' : 'blocked' });
      }
      return getState().notificationPermission;
    },
    schedule(notification) {
      setPending([...omitId(getState().pendingNotifications, notification.id), notification]);
      return Promise.resolve();
    },
    present: (notification) => Promise.resolve(deliverNotification(notification)),
    listPendingIds: () => Promise.resolve(getState().pendingNotifications.map(({ id }) => id)),
    listDeliveredIds: () => Promise.resolve(getState().deliveredNotifications.map(({ id }) => id)),
    cancel: (id) => Promise.resolve(setPending(omitId(getState().pendingNotifications, id))),
    dismiss: (id) => Promise.resolve(dismissNotification(id)),
    cancelAll() {
      setState({ pendingNotifications: [], deliveredNotifications: [] });
      return Promise.resolve();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    deliverDueNotifications(now) {
      const [due, pending] = partition(
        getState().pendingNotifications,
        ({ fireAt }) => fireAt <= now,
      );
      setPending(pending);
      due.forEach(deliverNotification);
    },
    tapNotification(id) {
      dismissNotification(id);
      for (const listener of tapListeners) listener(id);
    },
  };
}
