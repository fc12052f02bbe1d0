import { describeError } from '@/api/errors';
import { buildBike, buildChain, buildSharedBike } from '@test/factories';
import { createErrorResponse, type InMemoryServer } from '@test/InMemoryServer';
import {
  buildRideWrite,
  CREATE_EVENT_ROUTE,
  enqueueAndSync,
  restartApp,
  startPhone,
} from '@test/startPhone';

function listSentDistances(server: InMemoryServer) {
  return server.listRequests(CREATE_EVENT_ROUTE).map(({ body }) => body.distanceM);
}

function mockEventHandler(server: InMemoryServer) {
  const handler = jest.fn(server.handlers[CREATE_EVENT_ROUTE]);
  server.handlers[CREATE_EVENT_ROUTE] = handler;
  return handler;
}

function dropNextResponse(server: InMemoryServer) {
  const commitEvent = server.handlers[CREATE_EVENT_ROUTE]!;
  return mockEventHandler(server).mockImplementationOnce((request) => {
    commitEvent(request);
    throw new TypeError('Network request failed');
  });
}

describe('the write queue', () => {
  test('a write made offline shows after a restart', async () => {
    const { services, engine } = await startPhone();
    services.network.setConnected(false);
    await enqueueAndSync(engine, buildRideWrite(45_000));

    const nextEngine = await restartApp(services, engine);

    expect(nextEngine.snapshot?.bikesById['bike-1'].odometerM).toBe(45_000);
  });

  test('a lost response never counts the distance twice', async () => {
    const chains = [buildChain({ distanceSinceApplyM: 220_000 })];
    const { server, engine } = await startPhone([buildBike({ chains })]);
    const shownDistances = new Set();
    engine.changes.subscribe(() =>
      shownDistances.add(engine.snapshot?.bikesById['bike-1'].chains[0].distanceSinceApplyM),
    );
    dropNextResponse(server);

    await enqueueAndSync(engine, buildRideWrite(45_000));
    await engine.requestSync();

    expect([...shownDistances]).toEqual([265_000]);
  });

  test('synced data that contains a write dequeues it', async () => {
    const { server, engine } = await startPhone();
    dropNextResponse(server).mockImplementation(() => createErrorResponse(503, 'unavailable'));

    await enqueueAndSync(engine, buildRideWrite(45_000));
    await engine.requestSync();

    expect(engine.snapshot?.pendingWrites).toEqual([]);
  });

  test('removing an unsent event sends only the removal', async () => {
    const { server, services, engine } = await startPhone();
    services.network.setConnected(false);
    const [ride] = await enqueueAndSync(engine, buildRideWrite(500_000));
    await enqueueAndSync(engine, { type: 'remove_event', bikeId: 'bike-1', eventId: ride.id });
    server.requests.length = 0;

    services.network.setConnected(true);
    await engine.requestSync();

    expect(server.requests.map(({ route }) => route)).toEqual([
      'DELETE /v1/bikes/{bikeId}/events/{id}',
      'POST /v1/sync',
    ]);
  });

  test('a unit change shows while offline', async () => {
    const { services, engine } = await startPhone();
    services.network.setConnected(false);

    await enqueueAndSync(engine, { type: 'set_unit', unit: 'mi' });

    expect(engine.snapshot?.account.user.unit).toBe('mi');
  });
});

describe('a failed write', () => {
  test('a call that hangs times out at 15 seconds and stays queued', async () => {
    const { server, engine } = await startPhone();
    mockEventHandler(server).mockReturnValue(new Promise(() => {}));
    await engine.enqueueWrites([buildRideWrite(1000)]);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(engine.connection).toBe('online');
    await jest.advanceTimersByTimeAsync(1);

    expect(engine.connection).toBe('unreachable');
    expect(engine.snapshot?.pendingWrites).toMatchObject([{ errorCode: null }]);
  });

  test.each([
    ['429', () => createErrorResponse(429, 'rate_limited')],
    ['500', () => createErrorResponse(500, 'internal')],
    ['a proxy’s 404 page', () => new Response('<h1>Not found</h1>', { status: 404 })],
    ['a proxy’s 401 page', () => new Response('<h1>Log in</h1>', { status: 401 })],
    ['200 with a portal’s page', () => new Response('<h1>Hotel Wi-Fi</h1>')],
    ['200 with a portal’s JSON', () => new Response('{"captive":true}')],
    ['200 with null', () => new Response('null')],
    ['200 with no body', () => new Response('')],
  ])('%s keeps it queued and blocks the next', async (_name, createResponse) => {
    const { server, engine } = await startPhone();
    mockEventHandler(server).mockImplementationOnce(createResponse);

    await enqueueAndSync(engine, buildRideWrite(1), buildRideWrite(2));
    await engine.requestSync();

    expect(listSentDistances(server)).toEqual([1, 1, 2]);
  });

  test('a write that a proxy keeps rejecting does not stop changes from arriving', async () => {
    const { server, engine } = await startPhone();
    mockEventHandler(server).mockImplementation(() => new Response('Forbidden', { status: 403 }));
    server.storeBike(buildBike({ name: 'Race Bike' }));

    await enqueueAndSync(engine, buildRideWrite(1000));

    expect(engine.snapshot?.bikesById['bike-1'].name).toBe('Race Bike');
  });

  test('a 500 marks the queue as blocked while the app is online', async () => {
    const { server, engine } = await startPhone();
    mockEventHandler(server).mockReturnValueOnce(createErrorResponse(500, 'internal'));

    await enqueueAndSync(engine, buildRideWrite(1000));

    expect(engine.snapshot).toMatchObject({ connection: 'online', isQueueBlocked: true });
  });

  test.each([
    ['accepted', () => buildBike()],
    ['refused', () => createErrorResponse(422, 'bike_linked')],
  ])('the queue is no longer blocked once the write is %s', async (_outcome, createResponse) => {
    const { server, engine } = await startPhone();
    mockEventHandler(server)
      .mockReturnValueOnce(createErrorResponse(500, 'internal'))
      .mockImplementationOnce(createResponse);
    await enqueueAndSync(engine, buildRideWrite(1000));

    await engine.requestSync();

    expect(engine.snapshot?.isQueueBlocked).toBe(false);
  });

  test('a refused write is not retried and blocks nothing', async () => {
    const { server, engine } = await startPhone();
    mockEventHandler(server).mockReturnValueOnce(createErrorResponse(422, 'bike_linked'));

    await enqueueAndSync(engine, buildRideWrite(1), buildRideWrite(2));
    await engine.requestSync();

    expect(listSentDistances(server)).toEqual([1, 2]);
  });

  test('a refusal keeps its reason through a restart, and is not counted', async () => {
    const { server, services, engine } = await startPhone();
    mockEventHandler(server).mockReturnValueOnce(createErrorResponse(403, 'owner_required'));
    await enqueueAndSync(engine, buildRideWrite(1000));

    const { snapshot } = await restartApp(services, engine);

    expect(snapshot?.pendingWrites).toMatchObject([{ errorCode: 'owner_required' }]);
    expect(snapshot?.bikesById['bike-1'].odometerM).toBe(0);
  });
});

describe('a lost bike', () => {
  test('its writes are dropped, and another bike’s write arrives', async () => {
    const ownBike = buildBike({ id: 'bike-2' });
    const { server, engine } = await startPhone([buildSharedBike(), ownBike]);
    server.bikes = [ownBike];

    await enqueueAndSync(engine, buildRideWrite(1), buildRideWrite(2), buildRideWrite(3, 'bike-2'));

    expect(listSentDistances(server)).toEqual([1, 3]);
    expect(Object.keys(engine.snapshot!.bikesById)).toEqual(['bike-2']);
  });

  test('its notice survives a restart', async () => {
    const { server, services, engine } = await startPhone([buildSharedBike()]);
    server.bikes = [];
    await enqueueAndSync(engine, buildRideWrite(45_000));

    const { snapshot } = await restartApp(services, engine);

    expect(snapshot?.lostBikes[0].details).toEqual({
      bikeName: 'Road Bike',
      ownerName: 'Sam Okafor',
      droppedWriteTitles: ['Rode 45 km'],
    });
  });

  test('a bike that the user deletes leaves no notice', async () => {
    const { server, engine } = await startPhone();

    await engine.runBikeRemovalRequest('bike-1', async () => (server.bikes = []));
    await engine.requestSync();

    expect(engine.snapshot?.lostBikes).toEqual([]);
  });
});

describe('syncing', () => {
  test('a captive portal’s response to a sync keeps the cached bikes', async () => {
    const { server, engine } = await startPhone();
    server.handlers['POST /v1/sync'] = () => ({ captive: true });

    await engine.requestSync();

    expect(engine.snapshot).toMatchObject({
      connection: 'unreachable',
      bikesById: { 'bike-1': { name: 'Road Bike' } },
    });
  });

  test('losing the network during a sync reads as offline', async () => {
    const { server, services, engine } = await startPhone();
    server.handlers['POST /v1/sync'] = () => {
      services.network.setConnected(false);
      throw new TypeError('Network request failed');
    };

    await engine.requestSync();

    expect(engine.connection).toBe('offline');
  });

  test('requests made before a sync starts share it', async () => {
    const { server, engine } = await startPhone();
    server.requests.length = 0;

    await Promise.all([engine.requestSync(), engine.requestSync(), engine.requestSync()]);

    expect(server.requests).toHaveLength(1);
  });
});

describe('a SQLite failure', () => {
  async function failStatements(services, pattern: RegExp) {
    const database = await services.openDatabase();
    const { runAsync } = database;
    return jest.spyOn(database, 'runAsync').mockImplementation(async (sql, parameters) => {
      if (pattern.test(sql)) throw new Error('database or disk is full');
      return runAsync(sql, parameters);
    });
  }

  test('a write that cannot be stored is rejected with the cause, and not shown', async () => {
    const { services, engine } = await startPhone();
    await failStatements(services, /pending_writes/);

    const message = await engine.enqueueWrites([buildRideWrite(1000)]).catch(describeError);

    expect(message).toMatch(/Free some storage/);
    expect(engine.snapshot?.pendingWrites).toEqual([]);
  });

  test('a sync that cannot be stored is not reported as a server outage', async () => {
    const { services, engine } = await startPhone();
    await failStatements(services, /sync_state/);

    await engine.requestSync();

    expect(engine.connection).toBe('storage_failed');
  });

  test('a result that cannot be stored is rolled back whole', async () => {
    const { services, engine } = await startPhone();
    await failStatements(services, /delete from pending_writes/);
    await enqueueAndSync(engine, buildRideWrite(45_000));

    const { cache } = await restartApp(services, engine);

    expect(cache.state.bikes.get('bike-1')?.odometerM).toBe(0);
    expect(cache.state.pendingWrites).toHaveLength(1);
  });
});
