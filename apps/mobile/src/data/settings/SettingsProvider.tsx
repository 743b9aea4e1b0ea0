import type { Settings } from '@drawline/core/records';
import type { ReactElement, ReactNode } from 'react';
import { useDatabaseQuery } from '../database/hooks';
import { SettingsContext } from './hooks';
import { readSettings } from './settings-store';

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { data: settings = initialSettings } = useDatabaseQuery({
    key: ['settings'],
    topics: ['settings'],
    read: readSettings,
  });
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
