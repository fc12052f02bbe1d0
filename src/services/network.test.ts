import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: true }, true],
  [{}, true],
])('network state %j gives isConnected %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await network.isConnected()).toBe(expected);
});

test('a lost connection reaches the listener', () => {
  const listener = jest.fn();
  network.onChange(listener);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
