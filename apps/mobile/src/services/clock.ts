import type { EpochMs } from '@drawline/core/time';

export interface Clock {
  getNow: () => EpochMs;
  /** Returns the device's IANA time zone. */
  getTimeZone: () => string;
  /** Calls `listener` on each minute boundary and on return to the foreground. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
