import { act, screen } from '@testing-library/react-native';

import { buildBike, buildEvent, getDaysAgo } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, pressControl, renderApp, setConnected } from '@test/renderApp';

const LIST_ROUTE = 'GET /v1/bikes/{bikeId}/events';
const PAGE_SIZE = 2;

/** A longer ride is a newer one. */
function buildRide(distanceKm: number) {
  return buildEvent({
    id: String(distanceKm),
    kind: 'ride',
    chainId: null,
    distanceM: distanceKm * 1000,
    at: getDaysAgo(20 - distanceKm),
  });
}

function buildPage(distancesKm: number[]) {
  return {
    events: distancesKm.slice(0, PAGE_SIZE).map(buildRide),
    hasOlderEvents: distancesKm.length > PAGE_SIZE,
  };
}

async function openTimeline(initialDistancesKm: number[]) {
  let distancesKm = initialDistancesKm;
  const app = await renderApp({ bikes: [buildBike(buildPage(distancesKm))] });
  const listEvents = jest.fn(({ params }): unknown =>
    buildPage(distancesKm.filter((distanceKm) => distanceKm < Number(params.before))),
  );
  app.server.handlers[LIST_ROUTE] = listEvents;
  await pressControl(/^Road Bike/);
  await pressControl('Timeline', 'tab');

  async function syncRides(nextDistancesKm: number[]) {
    distancesKm = nextDistancesKm;
    app.server.storeBike(buildBike(buildPage(distancesKm)));
    await act(() => app.engine.requestSync());
    await advanceTime();
  }
  return { ...app, listEvents, syncRides };
}

function listShownDistances() {
  return screen.getAllByText(/^Rode/).map((title) => parseInt(title.props.children.slice(5)));
}

async function removeEntry(title: string) {
  await pressControl(title);
  await pressControl('Remove entry');
  await pressControl('Remove');
}

const createServerError = () => createErrorResponse(500, 'internal');

test('older pages load one at a time until the history ends', async () => {
  await openTimeline([5, 4, 3, 2, 1]);

  await pressControl('Show older entries');
  expect(listShownDistances()).toEqual([5, 4, 3, 2]);
  await pressControl('Show older entries');

  expect(listShownDistances()).toEqual([5, 4, 3, 2, 1]);
  expect(screen.queryByText('Show older entries')).toBeNull();
});

test('a failed page can be retried', async () => {
  const { listEvents } = await openTimeline([3, 2, 1]);
  listEvents.mockImplementationOnce(createServerError);
  await pressControl('Show older entries');

  await pressControl('Try again');

  expect(listShownDistances()).toEqual([3, 2, 1]);
});

test('offline, the end of the list says that older entries need a connection', async () => {
  const { services } = await openTimeline([3, 2, 1]);

  await setConnected(services, false);

  expect(screen.getByText('Older entries need a connection')).toBeOnTheScreen();
});

test('an entry pushed out of the newest page stays listed before the pages refresh', async () => {
  const { listEvents, syncRides } = await openTimeline([4, 3, 2, 1]);
  await pressControl('Show older entries');
  listEvents.mockImplementation(createServerError);

  await syncRides([5, 4, 3, 2, 1]);

  expect(listShownDistances()).toEqual([5, 4, 3, 2, 1]);
});

test('an entry pulled into the newest page is listed once', async () => {
  const { listEvents, syncRides } = await openTimeline([4, 3, 2, 1]);
  await pressControl('Show older entries');
  listEvents.mockImplementation(createServerError);

  await syncRides([3, 2, 1]);

  expect(listShownDistances()).toEqual([3, 2, 1]);
});

test('stale pages that would leave a gap are not shown', async () => {
  const { listEvents, syncRides } = await openTimeline([3, 2, 1]);
  await pressControl('Show older entries');
  listEvents.mockImplementation(createServerError);

  await syncRides([6, 5, 4, 3, 2, 1]);

  expect(listShownDistances()).toEqual([6, 5]);
});

test('an older entry that someone else removed is unlisted at the next sync', async () => {
  const { syncRides } = await openTimeline([4, 3, 2, 1]);
  await pressControl('Show older entries');

  await syncRides([4, 3, 1]);

  expect(listShownDistances()).toEqual([4, 3, 1]);
});

test('a removed older entry does not return while its page is stale', async () => {
  const { listEvents } = await openTimeline([3, 2, 1]);
  await pressControl('Show older entries');
  listEvents.mockImplementation(createServerError);

  await removeEntry('Rode 1 km');

  expect(listShownDistances()).toEqual([3, 2]);
});

test('an older entry stays listed after its removal is refused twice', async () => {
  const { server } = await openTimeline([3, 2, 1]);
  await pressControl('Show older entries');
  server.handlers['DELETE /v1/bikes/{bikeId}/events/{id}'] = () =>
    createErrorResponse(409, 'later_event_exists');

  await removeEntry('Rode 1 km');
  await removeEntry('Rode 1 km');

  expect(listShownDistances()).toEqual([3, 2, 1]);
});
