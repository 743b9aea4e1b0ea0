import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';
import { Root } from '../src/Root';
import { AutomationBridge } from './automation/AutomationBridge';
import { createDevServices } from './create-dev-services';
import { DevPanel } from './panel/DevPanel';

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  return (
    <Root services={use(servicesPromise)}>
      <AutomationBridge />
      <DevPanel />
    </Root>
  );
}

registerRootComponent(DevApp);
