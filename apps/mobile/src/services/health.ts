import type { HealthSample } from '@drawline/core/health';
import type { WeightEntry } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

/** The weights in the device's health store. Reads and writes require a preceding `granted`. */
export interface Health {
  /** The name that users know the store by. */
  storeName: string;
  /** False when the store refuses reads from more than 30 days before access was granted. */
  canReadFullHistory: boolean;
  getAccess: () => Promise<HealthAccess>;
  requestAccess: () => Promise<HealthAccess>;
  readWeights: (from: EpochMs, until: EpochMs) => Promise<HealthSample[]>;
  addWeights: (entries: WeightEntry[]) => Promise<void>;
  /** Replaces the samples that were added for `entries`. A no-op where samples are immutable. */
  updateWeights: (entries: WeightEntry[]) => Promise<void>;
  /** Deletes the samples that were added for `entryIds`. A no-op where samples are immutable. */
  deleteWeights: (entryIds: string[]) => Promise<void>;
}
