import { createStore } from 'zustand';
import type { Connectivity } from '../../src/services/connectivity';
import { useDevState } from '../dev-state';

/** Reports offline while `isAirplaneMode` is set. */
export function injectAirplaneMode(connectivity: Connectivity): Connectivity {
  const isOnline = (): boolean => connectivity.isOnline() && !useDevState.getState().isAirplaneMode;
  const onlineStore = createStore(isOnline);
  const updateStore = (): void => onlineStore.setState(isOnline());
  connectivity.subscribe(updateStore);
  useDevState.subscribe(updateStore);
  return { isOnline, subscribe: onlineStore.subscribe };
}
