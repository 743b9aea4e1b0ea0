import { create } from 'zustand';

/** The outcome of the latest health sync in this session. */
export const useHealthSyncStatus = create<{ hasFailed: boolean }>(() => ({ hasFailed: false }));
