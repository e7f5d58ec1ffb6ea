import NetInfo from '@react-native-community/netinfo';

import { createStore } from '@/lib/store';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  const store = createStore({ isOnline: true });
  // The reachability check would poll a third-party server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.updateState({ isOnline: isConnected !== false }),
  );
  return store;
}
