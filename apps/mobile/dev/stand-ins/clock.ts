import type { EpochMs } from '@drawline/core/time';
import type { Clock } from '../../src/services/clock';
import { systemClock } from '../../src/services/system-clock';
import { useDevState } from '../dev-state';

export const adjustableClock: Clock = {
  getNow: () => systemClock.getNow() + useDevState.getState().clockOffsetMs,
  getTimeZone: () => useDevState.getState().timeZone ?? systemClock.getTimeZone(),
  subscribe(listener) {
    const unsubscribeFromClock = systemClock.subscribe(listener);
    const unsubscribeFromState = useDevState.subscribe((state, previous) => {
      if (state.clockOffsetMs !== previous.clockOffsetMs || state.timeZone !== previous.timeZone)
        listener();
    });
    return () => {
      unsubscribeFromClock();
      unsubscribeFromState();
    };
  },
};

export function setClockTime(now: EpochMs): void {
  useDevState.setState({ clockOffsetMs: now - systemClock.getNow() });
}
