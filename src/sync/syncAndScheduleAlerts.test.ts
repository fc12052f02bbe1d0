import { buildRiddenBike, getDaysAhead } from '@test/alertPlanner';
import { createFakeServices } from '@test/fakes/services';
import { createErrorResponse, InMemoryServer } from '@test/InMemoryServer';
import { startSession } from '@test/startSession';

import { syncAndScheduleAlerts } from './syncAndScheduleAlerts';
import { UserCache } from './UserCache';

const RATE = { rateMPerDay: 10_000 };

/** A phone whose app was closed with the chain at 200 km. Each `runTask` is a new process. */
async function createClosedPhone() {
  const server = new InMemoryServer([buildRiddenBike(200, RATE)]);
  const services = createFakeServices(server);
  await startSession(services);
  await syncAndScheduleAlerts(services);
  services.appState.setActive(false);
  return {
    server,
    services,
    notifications: services.notifications,
    runTask: () => syncAndScheduleAlerts({ ...services }),
  };
}

test('syncs and schedules with no component mounted', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.storeBike(buildRiddenBike(250, RATE));

  expect(await runTask()).toBe(true);

  expect(notifications.listScheduled()).toMatchObject([{ fireAtMs: getDaysAhead(2).getTime() }]);
});

test('a restart delivers nothing new', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.storeBike(buildRiddenBike(275, RATE));

  await runTask();
  await runTask();

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Wax due: Road Bike' }]);
});

test('concurrent runs deliver an alert once', async () => {
  const { server, services, notifications } = await createClosedPhone();
  server.storeBike(buildRiddenBike(275, RATE));

  await Promise.all(Array.from({ length: 5 }, () => syncAndScheduleAlerts(services)));

  expect(notifications.listDelivered()).toHaveLength(1);
});

test('an alert whose scheduling was interrupted is delivered by the next run', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.storeBike(buildRiddenBike(275, RATE));
  notifications.scheduleNotification.mockRejectedValueOnce(new Error('interrupted'));
  await expect(runTask()).rejects.toThrow('interrupted');

  await runTask();

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Wax due: Road Bike' }]);
});

test('an alert that was shown before its key could be stored is not repeated', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.storeBike(buildRiddenBike(275, RATE));
  jest.spyOn(UserCache.prototype, 'writeValue').mockRejectedValueOnce(new Error('interrupted'));
  await expect(runTask()).rejects.toThrow('interrupted');

  await runTask();

  expect(notifications.listDelivered()).toHaveLength(1);
});

test('an alert found at night waits until 08:00', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.storeBike(buildRiddenBike(275, RATE));
  jest.setSystemTime(new Date('2027-01-09T02:00+01:00'));

  await runTask();

  expect(notifications.listScheduled()).toMatchObject([
    { title: 'Wax due: Road Bike', fireAtMs: Date.parse('2027-01-09T08:00+01:00') },
  ]);
});

test('a run without a connection fails and leaves the forecast at its time', async () => {
  const { services, notifications, runTask } = await createClosedPhone();
  services.network.setConnected(false);
  jest.setSystemTime(getDaysAhead(5));

  expect(await runTask()).toBe(false);

  expect(notifications.listScheduled()).toMatchObject([{ fireAtMs: getDaysAhead(7).getTime() }]);
});

test('waits for the rides that the server is reading from Strava', async () => {
  const { server, notifications, runTask } = await createClosedPhone();
  server.account.strava.status = 'syncing';
  const task = runTask();
  await jest.advanceTimersByTimeAsync(4_000);

  server.account.strava.status = 'ok';
  server.storeBike(buildRiddenBike(275, RATE));
  await jest.advanceTimersByTimeAsync(3_000);
  await task;

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Wax due: Road Bike' }]);
});

test('stops waiting for Strava within 20 seconds', async () => {
  const { server, runTask } = await createClosedPhone();
  server.account.strava.status = 'syncing';
  const onFinish = jest.fn();

  void runTask().then(onFinish);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onFinish).toHaveBeenCalledWith(true);
});

test('makes no request when nobody is signed in', async () => {
  const server = new InMemoryServer();

  await syncAndScheduleAlerts(createFakeServices(server));

  expect(server.requests).toEqual([]);
});

test('after a deletion elsewhere, the alerts are cancelled before the task ends', async () => {
  const { server, services, notifications, runTask } = await createClosedPhone();
  server.handlers['POST /v1/sync'] = () => createErrorResponse(401, 'account_deleted');
  // The keychain is slower than the other services.
  services.secureStore.removeItem = () => new Promise((resolve) => setTimeout(resolve, 100));

  const scheduledAtEnd = runTask().then(() => notifications.listScheduled());
  await jest.advanceTimersByTimeAsync(100);

  expect(await scheduledAtEnd).toEqual([]);
});
