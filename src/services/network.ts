import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Subscription } from './subscription';

export interface NetworkService {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Subscription;
}

/** An unknown state counts as connected, so that a request decides. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: NetworkService = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),
  onChange: (listener) => addNetworkStateListener((state) => listener(hasConnection(state))),
};
