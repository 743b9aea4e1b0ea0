import { type CalendarDate, type EpochMs, toLocalDateTime } from '@drawline/core/time';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import type { Clock } from '../services/clock';
import { useServices } from '../services/services-context';
import { useDatabase } from './database/hooks';

export interface CurrentTime {
  now: EpochMs;
  timeZone: string;
  today: CalendarDate;
}

const CurrentTimeContext = createContext<CurrentTime | null>(null);

function readCurrentTime(clock: Clock): CurrentTime {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, timeZone, today: toLocalDateTime(now, timeZone).date };
}

export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const database = useDatabase();
  const [currentTime, setCurrentTime] = useState(() => readCurrentTime(clock));

  useEffect(() => clock.subscribe(() => setCurrentTime(readCurrentTime(clock))), [clock]);
  // These records take effect at their commit time, which must not lie after `now`.
  useEffect(
    () =>
      database.subscribe((changes) => {
        if (changes.hasAnyTopic(['course', 'vial', 'vialArchive', 'pause', 'doseLog'])) {
          setCurrentTime(readCurrentTime(clock));
        }
      }),
    [clock, database],
  );

  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}

/** Returns the shared time for rendering. It updates each minute and on return to the foreground. */
export function useCurrentTime(): CurrentTime {
  const currentTime = use(CurrentTimeContext);
  if (!currentTime) throw new Error('useCurrentTime requires a CurrentTimeProvider');
  return currentTime;
}
