import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { readNotificationRoute } from '../../data/reminders/notification-route';
import { useServices } from '../../services/services-context';

/**
 * Opens the route of each tapped notification. The navigator behind the disclaimer must be the
 * caller, because the router drops navigation that is requested before it has mounted.
 */
export function useNotificationTaps(): void {
  const database = useDatabase();
  const { notifier, clock } = useServices();

  useEffect(() => {
    async function openNotification(id: string): Promise<void> {
      const deviceTime = { now: clock.getNow(), timeZone: clock.getTimeZone() };
      const route = await database.read((orm) => readNotificationRoute(orm, id, deviceTime));
      if (route === '/') router.dismissTo(route);
      else router.push(route);
    }
    return notifier.subscribeToTaps((id) => void openNotification(id));
  }, [database, notifier, clock]);
}
