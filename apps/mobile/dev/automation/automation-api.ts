import type { Entitlement } from '@drawline/core/plans';
import type { RecordKind, Settings, SyncedRecord } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import type { DevState } from '../dev-state';
import type { RecordSet } from '../sample-data/record-set';

export const DEV_STATE_STORAGE_KEY = 'drawline-dev-state';

/** Lets browser tests and benchmarks arrange and inspect the dev entry. */
export interface AutomationApi {
  getDevState: () => DevState;
  setDevState: (patch: Partial<DevState>) => void;
  setClockTime: (now: EpochMs) => void;
  grantPlan: (plan: Entitlement['plan']) => Promise<void>;
  readSettings: () => Promise<Settings>;
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
  readRecords: (kind: RecordKind) => Promise<SyncedRecord<RecordKind>[]>;
  saveRecordSets: (recordSets: RecordSet[]) => Promise<void>;
  readRows: (statement: string) => Promise<unknown[][]>;
  /** Returns the names of the photos and the export in the browser's storage. */
  listFileNames: () => string[];
  /** Returns the storage keys of the flags and the sync key. */
  listStorageKeys: () => Promise<string[]>;
  openRoute: (href: string) => void;
}

declare global {
  var drawlineAutomation: AutomationApi | undefined;
}
