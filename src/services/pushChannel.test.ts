import { createFakeServices } from '@test/fakes/services';
import { InMemoryServer } from '@test/InMemoryServer';

import { createSocketPushChannel } from './pushChannel';

function registerChannel(getToken = () => 'token-1') {
  const sockets = [];
  globalThis.WebSocket = jest.fn((url, protocols) => {
    const socket = { url, protocols, close: jest.fn(() => socket.onclose?.()) };
    sockets.push(socket);
    return socket;
  });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const services = createFakeServices(new InMemoryServer());
  const channel = createSocketPushChannel(services);
  const messages = [];
  channel.onMessage((message) => messages.push(message));
  return { sockets, messages, services, registration: channel.register(getToken) };
}

function measureRetryDelayMs(sockets) {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.runOnlyPendingTimers();
  return Date.now() - closedAtMs;
}

afterEach(() => jest.restoreAllMocks());

test('the token is sent as a subprotocol, not in the URL', () => {
  const { sockets } = registerChannel();

  expect(sockets).toMatchObject([
    { url: 'wss://api.quietlink.test/v1/push', protocols: ['quietlink', 'token-1'] },
  ]);
});

test('a frame is reported as a changed bike', () => {
  const { sockets, messages } = registerChannel();

  sockets[0].onmessage({ data: '{"bikeId":"bike-1"}' });

  expect(messages).toEqual(['bike_changed']);
});

test('a reconnection is reported, because messages may have been missed', () => {
  const { sockets, messages } = registerChannel();

  measureRetryDelayMs(sockets);
  sockets[1].onopen();

  expect(messages).toEqual(['connected']);
});

test('a reconnection uses the renewed token', () => {
  const { sockets } = registerChannel(jest.fn(() => 'renewed').mockReturnValueOnce('first'));

  measureRetryDelayMs(sockets);

  expect(sockets[1].protocols).toEqual(['quietlink', 'renewed']);
});

test('the retry delay doubles up to one minute', () => {
  const { sockets } = registerChannel();

  const delaysS = Array.from({ length: 8 }, () => measureRetryDelayMs(sockets) / 1000);

  expect(delaysS).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a successful connection resets the retry delay', () => {
  const { sockets } = registerChannel();
  measureRetryDelayMs(sockets);

  sockets[1].onopen();

  expect(measureRetryDelayMs(sockets)).toBe(1000);
});

test('the socket stays closed while the app is in the background', () => {
  const { sockets, services } = registerChannel();

  services.appState.setActive(false);
  services.network.setConnected(true);
  jest.runOnlyPendingTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('a socket that opens after it was closed is closed again', () => {
  const { sockets, services } = registerChannel();
  services.appState.setActive(false);

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});

test('returning to the foreground reconnects at once', () => {
  const { sockets, services } = registerChannel();

  services.appState.setActive(false);
  services.appState.setActive(true);

  expect(sockets).toHaveLength(2);
});

test('a regained network reconnects without waiting for the retry', () => {
  const { sockets, services } = registerChannel();
  sockets[0].onclose();

  services.network.setConnected(true);

  expect(sockets).toHaveLength(2);
});

test('removing the registration closes the socket permanently', () => {
  const { sockets, services, registration } = registerChannel();

  registration.remove();
  services.appState.setActive(true);
  jest.runOnlyPendingTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
