import { buildRiddenBike, getDaysAhead } from '@test/alertPlanner';
import { SAM } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { createErrorResponse, InMemoryServer } from '@test/InMemoryServer';
import { WAX_WRITE } from '@test/startPhone';
import { startSession } from '@test/startSession';

import { startAlertTriggers } from './alertTriggers';

const RATE = { rateMPerDay: 10_000 };

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

/** A signed-in phone whose chain is at 200 km, with its forecast 7 days out. */
async function startTriggers({ permission = 'granted' } = {}) {
  const server = new InMemoryServer([buildRiddenBike(200, RATE)]);
  const services = createFakeServices(server);
  services.notifications.permission = permission;
  const { manager, engine } = await startSession(services);
  startAlertTriggers(manager, services);
  await flushTasks();

  async function runSync() {
    await engine.requestSync();
    await flushTasks();
  }
  return { server, services, notifications: services.notifications, manager, engine, runSync };
}

test('a sync that crosses 90% delivers Due and cancels the forecast', async () => {
  const { server, notifications, runSync } = await startTriggers();

  server.storeBike(buildRiddenBike(275, RATE));
  await runSync();

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Wax due: Road Bike' }]);
  expect(notifications.listScheduled()).toEqual([]);
});

test('a higher stage replaces the lower one in the notification centre', async () => {
  const { server, notifications, runSync } = await startTriggers();
  server.storeBike(buildRiddenBike(275, RATE));
  await runSync();

  server.storeBike(buildRiddenBike(305, RATE));
  await runSync();
  await runSync();

  expect(notifications.listPresented()).toMatchObject([{ title: 'Wax overdue: Road Bike' }]);
});

test('logging a wax offline replaces the old cycle’s forecast', async () => {
  const { services, notifications, engine } = await startTriggers();
  services.network.setConnected(false);

  await engine.enqueueWrites([WAX_WRITE]);
  await flushTasks();

  expect(notifications.listScheduled()).toMatchObject([{ fireAtMs: getDaysAhead(27).getTime() }]);
});

test('logging a wax dismisses the delivered alert', async () => {
  const { server, notifications, engine, runSync } = await startTriggers();
  server.storeBike(buildRiddenBike(275, RATE));
  await runSync();

  await engine.enqueueWrites([WAX_WRITE]);
  await runSync();

  expect(notifications.listPresented()).toEqual([]);
});

test('syncs that change nothing make no native call', async () => {
  const { notifications, runSync } = await startTriggers();
  jest.clearAllMocks();

  for (let syncCount = 0; syncCount < 20; syncCount += 1) {
    await jest.advanceTimersByTimeAsync(60_000);
    await runSync();
  }

  expect(notifications.getPermission).not.toHaveBeenCalled();
  expect(notifications.listNotificationIds).not.toHaveBeenCalled();
  expect(notifications.scheduleNotification).not.toHaveBeenCalled();
  expect(notifications.removeNotification).not.toHaveBeenCalled();
});

test('a unit change rewrites the scheduled text', async () => {
  const { notifications, engine, runSync } = await startTriggers();

  await engine.enqueueWrites([{ type: 'set_unit', unit: 'mi' }]);
  await runSync();

  expect(notifications.listScheduled()).toMatchObject([
    { body: expect.stringContaining('168 mi of 186 mi') },
  ]);
});

test('nothing is scheduled while the permission is denied', async () => {
  const { notifications } = await startTriggers({ permission: 'denied' });

  expect(notifications.scheduleNotification).not.toHaveBeenCalled();
});

test('granting the permission in system settings schedules what is ahead', async () => {
  const { services, notifications } = await startTriggers({ permission: 'denied' });

  notifications.permission = 'granted';
  services.appState.setActive(true);
  await flushTasks();

  expect(notifications.listScheduled()).toMatchObject([{ fireAtMs: getDaysAhead(7).getTime() }]);
});

test('losing a bike cancels its alerts', async () => {
  const { server, notifications, runSync } = await startTriggers();

  server.bikes = [];
  await runSync();

  expect(notifications.listScheduled()).toEqual([]);
});

test('signing out cancels every alert', async () => {
  const { notifications, manager } = await startTriggers();

  await manager.signOut();
  await flushTasks();

  expect(notifications.listScheduled()).toEqual([]);
});

test('deleting the account cancels every alert', async () => {
  const { server, notifications, manager } = await startTriggers();
  server.handlers['DELETE /v1/me'] = () => undefined;

  await manager.deleteAccount(manager.session);
  await flushTasks();

  expect(notifications.listScheduled()).toEqual([]);
});

test('the background task is registered only while a user is signed in', async () => {
  const { services, manager } = await startTriggers();
  expect(services.backgroundTask.registerTask).toHaveBeenCalledTimes(1);
  expect(services.backgroundTask.unregisterTask).not.toHaveBeenCalled();

  await manager.signOut();

  expect(services.backgroundTask.unregisterTask).toHaveBeenCalledTimes(1);
});

test('a deletion elsewhere cancels the scheduled alerts', async () => {
  const { server, notifications, runSync } = await startTriggers();
  server.handlers['POST /v1/sync'] = () => createErrorResponse(401, 'account_deleted');

  await runSync();

  expect(notifications.listScheduled()).toEqual([]);
});

describe('after the session expired', () => {
  async function startExpiredPhone() {
    const phone = await startTriggers();
    phone.server.handlers['POST /v1/sync'] = () => createErrorResponse(401, 'unauthorized');
    await phone.runSync();
    expect(phone.manager.session.status).toBe('expired');
    return phone;
  }

  test('the alerts stay scheduled', async () => {
    const { notifications } = await startExpiredPhone();

    expect(notifications.listScheduled()).toHaveLength(1);
  });

  test('a different user’s sign-in cancels them before the first sync', async () => {
    const { notifications, manager } = await startExpiredPhone();

    await manager.signIn({ userId: SAM.id, token: 'token-of-sam' }, false);
    await flushTasks();

    expect(notifications.listScheduled()).toEqual([]);
  });
});
