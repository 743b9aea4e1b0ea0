import type { Settings } from '@drawline/core/records';
import { createContext, use, useCallback } from 'react';
import { useDatabase } from '../database/hooks';
import { updateSettings } from './settings-store';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsProvider');
  return settings;
}

export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<void> {
  const database = useDatabase();
  return useCallback(
    (patch) => database.write((transaction) => updateSettings(transaction, patch)),
    [database],
  );
}
