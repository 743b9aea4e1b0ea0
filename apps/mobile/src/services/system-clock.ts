import { MINUTE_MS } from '@drawline/core/time';
import { getCalendars } from 'expo-localization';
import { subscribeToForeground } from './app-state';
import type { Clock } from './clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    const unsubscribeFromForeground = subscribeToForeground(listener);
    return () => {
      clearTimeout(timer);
      unsubscribeFromForeground();
    };
  },
};
