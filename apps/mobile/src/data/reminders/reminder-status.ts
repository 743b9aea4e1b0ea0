import type { EpochMs } from '@drawline/core/time';
import { create } from 'zustand';

export type ReminderStatus =
  | { kind: 'unknown' | 'not-permitted' | 'no-doses' | 'failed' }
  | { kind: 'scheduled'; coveredUntil: EpochMs };

/** The outcome of the reconciler's latest run. */
export const useReminderStatus = create<{ status: ReminderStatus }>(() => ({
  status: { kind: 'unknown' },
}));
