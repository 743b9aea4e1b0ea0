import { type Entitlement, FREE_ENTITLEMENT } from '@drawline/core/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEV_STATE_STORAGE_KEY } from './automation/automation-api';

/** The persisted configuration of the stand-ins. */
export interface DevState {
  showsPanelButton: boolean;
  clockOffsetMs: number;
  /** Null selects the device's zone. */
  timeZone: string | null;
  failsDatabaseWrites: boolean;
  billingMode: 'succeed' | 'cancel' | 'fail';
  storeEntitlement: Entitlement;
}

const DEFAULT_DEV_STATE: DevState = {
  showsPanelButton: true,
  clockOffsetMs: 0,
  timeZone: null,
  failsDatabaseWrites: false,
  billingMode: 'succeed',
  storeEntitlement: FREE_ENTITLEMENT,
};

export const useDevState = create<DevState>()(
  persist(() => DEFAULT_DEV_STATE, {
    name: DEV_STATE_STORAGE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
