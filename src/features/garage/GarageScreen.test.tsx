import { act, screen } from '@testing-library/react-native';

import * as chainStatusTag from '@/features/chains/ChainStatusTag';
import { glow } from '@/theme';
import { buildBike, buildChain, buildFlag, buildSharedBike, getDaysAgo } from '@test/factories';
import { advanceTime, enterText, pressControl, renderApp } from '@test/renderApp';

const dueChains = [buildChain({ distanceSinceApplyM: 275_000 })];

function buildSharedBikes(count) {
  return Array.from({ length: count }, (_, index) =>
    buildSharedBike({
      id: `bike-${index}`,
      name: `Bike ${index}`,
      createdAt: getDaysAgo(count - index),
    }),
  );
}

function listCards() {
  return screen.queryAllByTestId('bike-card');
}

afterEach(() => jest.restoreAllMocks());

test('the empty garage offers to import, add and join', async () => {
  await renderApp();

  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from Strava' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Add a bike by hand' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Join with their code/ })).toBeEnabled();
});

test('own bikes precede the "Shared with me" section', async () => {
  await renderApp({ bikes: [buildSharedBike({ id: 'shared', name: 'Gravel Bike' }), buildBike()] });

  const [first, second, third] = screen.getAllByText(/^(Road Bike|Shared with me|Gravel Bike)$/);

  expect(first).toHaveTextContent('Road Bike');
  expect(second).toHaveTextContent('Shared with me');
  expect(third).toHaveTextContent('Gravel Bike');
});

test('only the most urgent card glows', async () => {
  const overdueChains = [buildChain({ distanceSinceApplyM: 310_000 })];
  await renderApp({
    bikes: [buildBike({ chains: dueChains }), buildBike({ id: 'bike-2', chains: overdueChains })],
  });

  const [dueCard, overdueCard] = listCards();

  expect(dueCard).not.toHaveStyle(glow);
  expect(overdueCard).toHaveStyle(glow);
});

test('the sync button asks the server to read Strava', async () => {
  const { server } = await renderApp({ bikes: [buildBike()] });

  await pressControl('Sync now');

  expect(server.listRequests('POST /v1/strava/sync')).toHaveLength(1);
});

test('offline, the bikes stay and the header gives the age of the last sync', async () => {
  const { services } = await renderApp({ bikes: [buildBike()] });

  act(() => services.network.setConnected(false));
  await advanceTime(190_000);

  expect(screen.getByText('Offline, showing last sync')).toBeOnTheScreen();
  expect(screen.getByText('Synced 3 min ago')).toBeOnTheScreen();
  expect(listCards()).toHaveLength(1);
});

test('a garage of 50 bikes mounts only the first cards', async () => {
  await renderApp({ bikes: buildSharedBikes(50) });

  expect(listCards()).toHaveLength(10);
});

test('a sync that changes one bike of 50 re-renders one card', async () => {
  const renderStatusTag = jest.spyOn(chainStatusTag, 'ChainStatusTag');
  const bikes = buildSharedBikes(50);
  const { server } = await renderApp({ bikes });
  renderStatusTag.mockClear();

  server.storeBike({ ...bikes[3], chains: dueChains });
  await pressControl('Sync now');

  expect(renderStatusTag.mock.calls.map(([props]) => props.status)).toEqual(['due']);
});

test('a small garage has no search', async () => {
  await renderApp({ bikes: buildSharedBikes(6) });

  expect(screen.queryByLabelText('Bike or owner')).toBeNull();
});

test('search finds one bike of 30', async () => {
  await renderApp({ bikes: buildSharedBikes(30) });

  await enterText('Bike or owner', 'bike 27');

  expect(screen.getByTestId('bike-card')).toHaveTextContent(/^Bike 27/);
});

test('a search without a match offers all bikes again', async () => {
  await renderApp({ bikes: buildSharedBikes(7) });
  await enterText('Bike or owner', 'tandem');
  expect(screen.getByText('No bike matches')).toBeOnTheScreen();

  await pressControl('Show all bikes');

  expect(listCards()).toHaveLength(7);
});

test('the attention filter lists the bikes that need work, most urgent first', async () => {
  const bikes = buildSharedBikes(30);
  bikes[20].chains = dueChains;
  bikes[29].flags = [buildFlag()];
  await renderApp({ bikes });

  await pressControl('Needs attention · 2', 'radio');

  const cards = listCards();
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveTextContent(/^Bike 29/);
  expect(cards[1]).toHaveTextContent(/^Bike 20/);
});

test('a match that the attention filter hides is shown in one tap', async () => {
  await renderApp({ bikes: buildSharedBikes(7) });
  await pressControl('Needs attention · 0', 'radio');
  await enterText('Bike or owner', 'bike 5');

  await pressControl('Show 1 bike');

  expect(screen.getByTestId('bike-card')).toHaveTextContent(/^Bike 5/);
});
