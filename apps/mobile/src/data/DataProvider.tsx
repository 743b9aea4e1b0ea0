import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { CurrentTimeProvider } from './current-time';
import { DatabaseContext } from './database/hooks';
import { SettingsProvider } from './settings/SettingsProvider';
import type { DatabaseSession } from './use-database-startup';

interface DataProviderProps {
  session: DatabaseSession;
  children: ReactNode;
}

export function DataProvider({ session, children }: DataProviderProps): ReactElement {
  return (
    <DatabaseContext value={session.database}>
      <QueryClientProvider client={session.queryClient}>
        <SettingsProvider initialSettings={session.initialSettings}>
          <CurrentTimeProvider>{children}</CurrentTimeProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </DatabaseContext>
  );
}
