import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Subscription } from './subscription';

export interface NetworkService {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Subscription;
}

/**
 * An unknown state counts as connected, so that a request decides. On Android, `isConnected` is false
 * for a transport that expo-network has no type for, even when it reaches the internet.
 */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false || state.isInternetReachable === true;
}

export const network: NetworkService = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),
  onChange(listener) {
    // Android repeats the state whenever a capability changes, such as the signal strength.
    let previousKey: string | undefined;
    return addNetworkStateListener((state) => {
      const key = [state.type, state.isConnected, state.isInternetReachable].join();
      if (key === previousKey) return;
      previousKey = key;
      listener(hasConnection(state));
    });
  },
};
