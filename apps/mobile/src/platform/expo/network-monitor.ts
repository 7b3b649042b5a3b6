import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../service-adapters';

/** An unknown state counts as connected, and so does a network without internet: the server may be on it. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkMonitor: NetworkMonitor = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    let lastStateKey: string | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever the signal strength changes. That is no reconnect.
      const stateKey = [state.type, state.isConnected, state.isInternetReachable].join();
      if (stateKey === lastStateKey) return;
      lastStateKey = stateKey;
      listener(hasConnection(state));
    });
    return () => subscription.remove();
  },
};
