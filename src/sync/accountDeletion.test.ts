import { buildBike } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { createErrorResponse, InMemoryServer } from '@test/InMemoryServer';
import { startSession } from '@test/startSession';

import { getSessionManager, SESSION_KEY, UNIT_KEY } from './SessionManager';

const DELETED_SESSION = { status: 'signed_out', isAccountDeleted: true };

function dropConnection() {
  throw new TypeError('Network request failed');
}

function refuseToken() {
  return createErrorResponse(401, 'unauthorized');
}

async function setUpPhone() {
  const server = new InMemoryServer([buildBike()]);
  const services = createFakeServices(server);
  const { manager, engine } = await startSession(services);
  const database = await services.openDatabase();
  return {
    server,
    services,
    manager,
    engine,
    async requestDeletion(handler) {
      server.handlers['DELETE /v1/me'] = handler;
      await manager.deleteAccount(manager.session).catch(() => {});
      await jest.advanceTimersByTimeAsync(0);
    },
    countStoredBikes: async () => (await database.getAllAsync('select 1 from bikes', [])).length,
  };
}

test('deletion erases everything that the phone stores', async () => {
  const { services, requestDeletion, countStoredBikes } = await setUpPhone();
  await services.preferences.setItem(UNIT_KEY, 'mi');

  await requestDeletion(() => undefined);

  expect(await countStoredBikes()).toBe(0);
  expect(await services.secureStore.getItem(SESSION_KEY)).toBeNull();
  expect(await services.preferences.getItem(UNIT_KEY)).toBeNull();
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test('after a lost response, a sync that gets 401 erases the phone', async () => {
  const { server, manager, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = refuseToken;

  await requestDeletion(dropConnection);

  expect(manager.session).toEqual(DELETED_SESSION);
  expect(await countStoredBikes()).toBe(0);
});

test('after a lost response, a retry that gets 401 erases the phone', async () => {
  const { server, manager, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = dropConnection;
  await requestDeletion(dropConnection);

  await requestDeletion(refuseToken);

  expect(manager.session).toEqual(DELETED_SESSION);
  expect(await countStoredBikes()).toBe(0);
});

test('after a lost response and a restart, a 401 erases the phone', async () => {
  const { server, services, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = dropConnection;
  await requestDeletion(dropConnection);
  server.handlers['POST /v1/sync'] = refuseToken;

  const restartedManager = await getSessionManager({ ...services });
  await restartedManager.session.engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(await countStoredBikes()).toBe(0);
});

test('a first request that gets 401 is an expired session, not a deletion', async () => {
  const { server, manager, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = refuseToken;

  await requestDeletion(refuseToken);

  expect(manager.session).toEqual({ status: 'expired' });
  expect(await countStoredBikes()).toBe(1);
});

test('once a sync shows that the deletion failed, an expired session keeps the cache', async () => {
  const { server, manager, engine, requestDeletion, countStoredBikes } = await setUpPhone();
  await requestDeletion(dropConnection);
  server.handlers['POST /v1/sync'] = refuseToken;

  await engine.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.session).toEqual({ status: 'expired' });
  expect(await countStoredBikes()).toBe(1);
});
