import { createErrorResponse } from '@test/InMemoryServer';
import { startPhone } from '@test/startPhone';

import { SESSION_KEY } from './SessionManager';
import { UNIT_KEY } from './UserCache';

const DELETED_SESSION = { status: 'signed_out', isAccountDeleted: true };

function dropConnection() {
  throw new TypeError('Network request failed');
}

function refuseExpiredToken() {
  return createErrorResponse(401, 'unauthorized');
}

function refuseDeletedAccount() {
  return createErrorResponse(401, 'account_deleted');
}

async function setUpPhone() {
  const phone = await startPhone();
  const { server, services, manager } = phone;
  const database = await services.openDatabase();

  return {
    ...phone,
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

test('a deletion whose response is lost erases the phone at the next sync', async () => {
  const { server, manager, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = refuseDeletedAccount;

  await requestDeletion(dropConnection);

  expect(manager.session).toEqual(DELETED_SESSION);
  expect(await countStoredBikes()).toBe(0);
});

test('a deletion that did not reach the server erases nothing', async () => {
  const { manager, requestDeletion, countStoredBikes } = await setUpPhone();

  await requestDeletion(dropConnection);

  expect(manager.session.status).toBe('active');
  expect(await countStoredBikes()).toBe(1);
});

test('a deletion with an expired token erases nothing', async () => {
  const { server, manager, requestDeletion, countStoredBikes } = await setUpPhone();
  server.handlers['POST /v1/sync'] = refuseExpiredToken;

  await requestDeletion(refuseExpiredToken);

  expect(manager.session).toEqual({ status: 'expired' });
  expect(await countStoredBikes()).toBe(1);
});

test('after a deletion elsewhere, a queued write erases the phone', async () => {
  const { server, manager, engine, countStoredBikes } = await setUpPhone();
  server.handlers['PATCH /v1/me'] = refuseDeletedAccount;

  await engine.enqueueWrites([{ type: 'set_unit', unit: 'mi' }]);
  await jest.advanceTimersByTimeAsync(0);

  expect(manager.session).toEqual(DELETED_SESSION);
  expect(await countStoredBikes()).toBe(0);
});
