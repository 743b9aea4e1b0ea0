import type { Settings } from '@drawline/core/records';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { type Database, openDatabase } from './database/database';
import { UnsupportedFormatError } from './database/migrate';
import { createQueryClient } from './database/query-client';
import { readSettings } from './settings/settings-store';

export interface DatabaseSession {
  database: Database;
  queryClient: QueryClient;
  initialSettings: Settings;
}

export type DatabaseFailureCause = 'newer-format' | 'unavailable';

type DatabaseStartup =
  | { status: 'opening' }
  | { status: 'open'; session: DatabaseSession }
  | { status: 'failed'; cause: DatabaseFailureCause; retry: () => void };

async function openSession(services: Services): Promise<DatabaseSession> {
  const database = await openDatabase(services);
  const initialSettings = await database.read(readSettings);
  return { database, queryClient: createQueryClient(database), initialSettings };
}

export function useDatabaseStartup(services: Services): DatabaseStartup {
  const [startup, setStartup] = useState<DatabaseStartup>({ status: 'opening' });

  useEffect(() => {
    function startOpening(): void {
      openSession(services).then(
        (session) => setStartup({ status: 'open', session }),
        (error: unknown) => {
          const cause = error instanceof UnsupportedFormatError ? 'newer-format' : 'unavailable';
          setStartup({ status: 'failed', cause, retry: startOpening });
        },
      );
    }
    startOpening();
  }, [services]);

  return startup;
}
