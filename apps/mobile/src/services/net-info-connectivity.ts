import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The reachability test polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineStore = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown, which must not disable anything.
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected !== false));
  return { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe };
}
