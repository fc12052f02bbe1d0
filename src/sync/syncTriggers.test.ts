import { createErrorResponse } from '@test/InMemoryServer';
import { buildRideWrite, CREATE_EVENT_ROUTE, startPhone } from '@test/startPhone';

import { startPushSync } from './pushSync';
import type { ActiveSession } from './SessionManager';
import { startSyncTriggers } from './syncTriggers';

/** `syncSeconds` records when each sync after the launch's own ended. */
async function startTriggers() {
  const phone = await startPhone();
  const { engine, manager, services } = phone;
  startSyncTriggers(engine, services);
  startPushSync(manager.session as ActiveSession, services.pushChannel);
  await advanceSeconds(0);
  const startMs = Date.now();
  const syncSeconds: number[] = [];
  engine.syncResults.subscribe(() => syncSeconds.push((Date.now() - startMs) / 1000));
  return { ...phone, syncSeconds };
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

test('an active app syncs every 60 seconds', async () => {
  const { syncSeconds } = await startTriggers();

  await advanceSeconds(180);

  expect(syncSeconds).toEqual([60, 120, 180]);
});

test('an app in the background syncs only when it returns', async () => {
  const { services, syncSeconds } = await startTriggers();

  services.appState.setActive(false);
  await advanceSeconds(600);
  services.appState.setActive(true);
  await advanceSeconds(0);

  expect(syncSeconds).toEqual([600]);
});

test('reconnecting syncs at once', async () => {
  const { services, syncSeconds } = await startTriggers();

  services.network.setConnected(false);
  await advanceSeconds(5);
  services.network.setConnected(true);
  await advanceSeconds(0);

  expect(syncSeconds).toEqual([5]);
});

test('failed syncs back off from 2 to 60 seconds', async () => {
  const { server, engine, syncSeconds } = await startTriggers();
  server.isReachable = false;

  await engine.requestSync();
  await advanceSeconds(200);

  expect(syncSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a success ends the backoff', async () => {
  const { server, engine, syncSeconds } = await startTriggers();
  server.isReachable = false;
  await engine.requestSync();

  server.isReachable = true;
  await advanceSeconds(70);

  expect(syncSeconds).toEqual([0, 2, 62]);
});

test('a running Strava sync is polled every 3 seconds, for up to 20', async () => {
  const { server, engine, syncSeconds } = await startTriggers();
  server.account.strava.status = 'syncing';

  await engine.requestSync();
  await advanceSeconds(80);

  expect(syncSeconds).toEqual([0, 3, 6, 9, 12, 15, 18, 78]);
});

test('a new write during an outage adds one attempt and does not restart the backoff', async () => {
  const { server, engine, syncSeconds } = await startTriggers();
  server.isReachable = false;
  await engine.requestSync();
  await advanceSeconds(7);

  await engine.enqueueWrites([buildRideWrite(1000)]);
  await advanceSeconds(20);

  expect(syncSeconds).toEqual([0, 2, 6, 7, 23]);
});

test('a failing write that causes a push message still backs off', async () => {
  const { server, services, engine, syncSeconds } = await startTriggers();
  server.handlers[CREATE_EVENT_ROUTE] = () => {
    services.pushChannel.sendMessage();
    return createErrorResponse(500, 'internal');
  };

  await engine.enqueueWrites([buildRideWrite(1000)]);
  await advanceSeconds(30);

  expect(syncSeconds).toEqual([0, 0, 4, 12, 28]);
});

test('a burst of push messages syncs at its start and once after it', async () => {
  const { services, syncSeconds } = await startTriggers();

  for (let index = 0; index < 40; index += 1) {
    services.pushChannel.sendMessage();
    await advanceSeconds(0.01);
  }
  await advanceSeconds(5);

  expect(syncSeconds).toEqual([0, 0.5]);
});

test('a socket that reconnects every second syncs every 10 seconds', async () => {
  const { services, syncSeconds } = await startTriggers();

  for (let index = 0; index < 25; index += 1) {
    services.pushChannel.sendMessage('connected');
    await advanceSeconds(1);
  }

  expect(syncSeconds).toEqual([0, 10, 20]);
});
