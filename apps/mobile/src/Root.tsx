import '../global.css';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackgroundTasks } from './background/BackgroundTasks';
import { DataProvider } from './data/DataProvider';
import { useDatabaseStartup } from './data/use-database-startup';
import { DatabaseErrorScreen } from './features/errors/DatabaseErrorScreen';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import { AppFrame } from './ui/layout/AppFrame';
import { useAppFonts } from './ui/theme/hooks';

void preventAutoHideAsync();

const routeContext = require.context('../app');

interface RootProps {
  services: Services;
  /** Rendered above the routes, with access to the database. */
  children?: ReactNode;
}

export function Root({ services, children }: RootProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const startup = useDatabaseStartup(services);
  const isReady = areFontsReady && startup.status !== 'opening';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <AppFrame>
        {startup.status === 'open' ? (
          <DataProvider session={startup.session}>
            <ExpoRoot context={routeContext} />
            <BackgroundTasks />
            {children}
          </DataProvider>
        ) : (
          <DatabaseErrorScreen cause={startup.cause} onRetry={startup.retry} />
        )}
      </AppFrame>
    </ServicesContext>
  );
}
