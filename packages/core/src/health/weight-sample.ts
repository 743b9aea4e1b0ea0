import type { EpochMs } from '../time';

/** A weight in the device's health store. */
export interface WeightSample {
  at: EpochMs;
  kg: number;
  /** True when this app wrote the sample. */
  isOwn: boolean;
}
