import { type Entitlement, FREE_ENTITLEMENT } from '@drawline/core/plans';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEV_STATE_STORAGE_KEY } from './automation/automation-api';
import { type AssistantStandInState, DEFAULT_ASSISTANT_STATE } from './stand-ins/assistant';
import { DEFAULT_HEALTH_STATE, type HealthStandInState } from './stand-ins/health';
import { DEFAULT_NOTIFIER_STATE, type NotifierStandInState } from './stand-ins/notifier';

/** The persisted configuration of the stand-ins. */
export interface DevState extends NotifierStandInState, HealthStandInState, AssistantStandInState {
  showsPanelButton: boolean;
  clockOffsetMs: number;
  /** Null selects the device's zone. */
  timeZone: string | null;
  failsDatabaseWrites: boolean;
  isAirplaneMode: boolean;
  deniesCamera: boolean;
  /** Overrides `EXPO_PUBLIC_BACKEND_URL` from the next start. Without either, stand-ins replace the backend. */
  backendUrl: string | null;
  syncMode: 'succeed' | 'slow' | 'fail';
  billingMode: 'succeed' | 'cancel' | 'fail';
  storeEntitlement: Entitlement;
}

const DEFAULT_DEV_STATE: DevState = {
  ...DEFAULT_NOTIFIER_STATE,
  ...DEFAULT_HEALTH_STATE,
  ...DEFAULT_ASSISTANT_STATE,
  showsPanelButton: true,
  clockOffsetMs: 0,
  timeZone: null,
  failsDatabaseWrites: false,
  isAirplaneMode: false,
  deniesCamera: false,
  backendUrl: null,
  syncMode: 'succeed',
  billingMode: 'succeed',
  storeEntitlement: FREE_ENTITLEMENT,
};

export const useDevState = create<DevState>()(
  persist(() => DEFAULT_DEV_STATE, {
    name: DEV_STATE_STORAGE_KEY,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The setting is not the state's default value, because a persisted copy would outlive a change to it. */
export function getBackendUrl(): string | null {
  return useDevState.getState().backendUrl ?? (process.env.EXPO_PUBLIC_BACKEND_URL || null);
}
