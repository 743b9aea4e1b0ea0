import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { Root } from './src/Root';
import { expoSqlite } from './src/services/expo-sqlite';
import type { Services } from './src/services/services';
import { systemClock } from './src/services/system-clock';

const services: Services = {
  sqlite: expoSqlite,
  clock: systemClock,
  createUuid: randomUUID,
  billing: null,
};

function ReleaseApp(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(ReleaseApp);
