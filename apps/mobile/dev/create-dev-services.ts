import { randomUUID } from 'expo-crypto';
import { expoSqlite } from '../src/services/expo-sqlite';
import type { Services } from '../src/services/services';
import { billingStandIn } from './stand-ins/billing';
import { adjustableClock } from './stand-ins/clock';
import { injectWriteFailures } from './stand-ins/sqlite';

export function createDevServices(): Services {
  return {
    sqlite: injectWriteFailures(expoSqlite),
    clock: adjustableClock,
    createUuid: randomUUID,
    billing: billingStandIn,
  };
}
