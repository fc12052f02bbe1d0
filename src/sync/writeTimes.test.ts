import { buildBike, buildChain, buildEvent } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import {
  buildRideWrite,
  CREATE_EVENT_ROUTE,
  enqueueAndSync,
  restartApp,
  startPhone,
  WAX_WRITE,
} from '@test/startPhone';

const HOUR_MS = 3_600_000;

const getCounter = (engine) => engine.snapshot.bikesById['bike-1'].chains[0].distanceSinceApplyM;

test('a write keeps the time at which it was made', async () => {
  const { server, services, engine } = await startPhone();
  services.network.setConnected(false);
  const expectedTime = new Date().toISOString();
  await enqueueAndSync(engine, buildRideWrite(1000));
  jest.advanceTimersByTime(HOUR_MS);

  services.network.setConnected(true);
  await engine.requestSync();

  expect(server.listRequests(CREATE_EVENT_ROUTE)[0].body.at).toBe(expectedTime);
});

test('the writes of one save get increasing times', async () => {
  const { engine } = await startPhone();

  const [first, second] = await enqueueAndSync(engine, buildRideWrite(1), buildRideWrite(2));

  expect(Date.parse(second.createdAt)).toBeGreaterThan(Date.parse(first.createdAt));
});

test('with the clock behind, a wax still resets a synced ride', async () => {
  const ride = buildEvent({
    kind: 'ride',
    at: new Date(Date.now() + HOUR_MS).toISOString(),
    distanceM: 45_000,
    odometerM: 45_000,
    prevCounters: { fittedChainId: 'chain-a' },
  });
  const chains = [buildChain({ distanceSinceApplyM: 45_000 })];
  const { engine } = await startPhone([buildBike({ odometerM: 45_000, chains, events: [ride] })]);

  await enqueueAndSync(engine, WAX_WRITE);

  expect(getCounter(engine)).toBe(0);
});

test('after the clock is set back, a wax still resets an unsent ride', async () => {
  const { services, engine } = await startPhone();
  services.network.setConnected(false);
  await enqueueAndSync(engine, buildRideWrite(45_000));
  jest.setSystemTime(Date.now() - HOUR_MS);
  const nextEngine = await restartApp(services, engine);

  await enqueueAndSync(nextEngine, WAX_WRITE);

  expect(getCounter(nextEngine)).toBe(0);
});

test('a refused write dated in the future does not postpone the next write', async () => {
  const { server, engine } = await startPhone();
  server.handlers[CREATE_EVENT_ROUTE] = () => createErrorResponse(422, 'bike_linked');
  await enqueueAndSync(engine, buildRideWrite(1000));
  jest.setSystemTime(Date.now() - HOUR_MS);

  const [write] = await enqueueAndSync(engine, WAX_WRITE);

  expect(write.createdAt).toBe(new Date().toISOString());
});
