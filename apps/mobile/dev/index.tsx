import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ReactElement, useSyncExternalStore } from 'react';
import { Root } from '../src/Root';
import { AutomationBridge } from './automation/AutomationBridge';
import { createDevServices } from './create-dev-services';
import { useDevState } from './dev-state';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();

function DevApp(): ReactElement | null {
  const isHydrated = useSyncExternalStore(
    useDevState.persist.onFinishHydration,
    useDevState.persist.hasHydrated,
  );
  if (!isHydrated) return null;
  return (
    <Root services={services}>
      <AutomationBridge />
      <DevPanel />
    </Root>
  );
}

registerRootComponent(DevApp);
