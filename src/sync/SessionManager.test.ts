import { SAM } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import {
  buildRideWrite,
  CREATE_EVENT_ROUTE,
  enqueueAndSync,
  restartApp,
  startPhone,
} from '@test/startPhone';
import { startSession } from '@test/startSession';

/** Alex's session has expired with one write queued and one draft stored. */
async function expireSession() {
  const phone = await startPhone();
  const { server, engine } = phone;
  server.handlers[CREATE_EVENT_ROUTE] = jest
    .fn(server.handlers[CREATE_EVENT_ROUTE])
    .mockReturnValueOnce(createErrorResponse(401, 'unauthorized'));
  await engine.cache.writeValue('draft', 'Saddle 74 cm');
  await enqueueAndSync(engine, buildRideWrite(45_000));
  await jest.advanceTimersByTimeAsync(0);
  server.requests.length = 0;
  return phone;
}

test('a 401 ends the session', async () => {
  const { manager } = await expireSession();

  expect(manager.session.status).toBe('expired');
});

test('the same user’s next sign-in sends the queue', async () => {
  const { server, services } = await expireSession();

  await startSession(services);

  expect(server.bikes[0].odometerM).toBe(45_000);
});

test('another user sees nothing of the previous one’s', async () => {
  const { server, services } = await expireSession();
  server.isReachable = false;

  const { engine } = await startSession(services, SAM.id);

  expect(engine.cache.state).toMatchObject({ lastSync: null, bikes: new Map(), pendingWrites: [] });
  expect(await engine.cache.readValue('draft')).toBeNull();
});

test('a queue persists through another user’s session, and is sent only with its own user’s token', async () => {
  const { server, services, manager } = await expireSession();
  await startSession(services, SAM.id);
  await manager.signOut();

  await startSession(services);

  expect(server.listRequests(CREATE_EVENT_ROUTE)).toMatchObject([{ token: 'token-of-user-alex' }]);
});

test('writes dropped from a bike that is no longer cached still leave a notice', async () => {
  const { server, services } = await expireSession();
  await startSession(services, SAM.id);
  server.bikes = [];

  const { engine } = await startSession(services);

  expect(engine.snapshot?.lostBikes).toMatchObject([{ droppedWriteCount: 1, details: null }]);
});

test('signing out leaves no row in any table', async () => {
  const { services, manager, engine } = await startPhone();
  services.network.setConnected(false);
  await enqueueAndSync(engine, buildRideWrite(1000));
  await engine.cache.writeValue('draft', 'Saddle 74 cm');

  await manager.signOut();

  const database = await services.openDatabase();
  const tables = await database.getAllAsync<{ name: string }>(
    "select name from sqlite_schema where type = 'table' and name not like 'sqlite%'",
    [],
  );
  const rows = tables.map(({ name }) => database.getAllAsync(`select * from ${name}`, []));
  expect((await Promise.all(rows)).flat()).toEqual([]);
});

test('a renewed token is used after a restart', async () => {
  const { server, services, engine } = await startPhone();
  const createResponse = server.handlers['POST /v1/sync']!;
  server.handlers['POST /v1/sync'] = (request) => ({
    ...(createResponse(request) as object),
    renewedToken: 'renewed-token',
  });
  await engine.requestSync();

  await (await restartApp(services, engine)).requestSync();

  expect(server.requests.at(-1)?.token).toBe('renewed-token');
});
