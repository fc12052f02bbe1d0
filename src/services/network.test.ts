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

test.each([
  ['a repeated state is reported once', 'WIFI', 1],
  ['a change of network type is reported', 'CELLULAR', 2],
])('%s', (_title, nextType, expectedCallCount) => {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ type: 'WIFI', isConnected: true, isInternetReachable: true });
  emitState({ type: nextType, isConnected: true, isInternetReachable: true });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
