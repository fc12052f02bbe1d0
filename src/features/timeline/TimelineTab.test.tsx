import { act, screen } from '@testing-library/react-native';

import {
  buildBike,
  buildChain,
  buildEvent,
  buildFlag,
  buildSharedBike,
  getDaysAgo,
  SAM,
} from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, pressControl, renderApp, setConnected } from '@test/renderApp';
import { buildRideWrite, CREATE_EVENT_ROUTE } from '@test/startPhone';

const REMOVE_ROUTE = 'DELETE /v1/bikes/{bikeId}/events/{id}';
const BY_SAM = { actorId: SAM.id, actorName: SAM.displayName };

async function openTimeline(bike) {
  const app = await renderApp({ bikes: [bike] });
  await pressControl(/^Road Bike/);
  await pressControl('Timeline', 'tab');
  return app;
}

async function runAction(action) {
  await act(async () => action());
  await advanceTime();
}

async function requestRemoval(name: RegExp) {
  await pressControl(name);
  await pressControl('Remove entry');
}

test('an empty timeline says what will appear', async () => {
  await openTimeline(buildBike());

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('entries are grouped by the viewer’s day, not the UTC day', async () => {
  const events = [
    buildEvent({ id: 'after-midnight', at: '2027-01-07T23:30:00Z' }),
    buildEvent({ id: 'before-midnight', at: '2027-01-07T22:30:00Z' }),
    buildEvent({ id: 'noon', at: '2027-01-07T11:00:00Z' }),
  ];

  await openTimeline(buildBike({ events }));

  const headings = screen.getAllByRole('heading', { name: /day$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('an entry shows its odometer and note', async () => {
  const events = [buildEvent({ odometerM: 8_137_000, note: 'Two dips' })];

  await openTimeline(buildBike({ events }));

  expect(screen.getByRole('button', { name: /Waxed/ })).toHaveTextContent(/8,137 km.*Two dips/);
});

test('an unsent entry is marked Pending until it is sent', async () => {
  const { services, engine } = await openTimeline(buildBike());
  await setConnected(services, false);

  await runAction(() => engine.enqueueWrites([buildRideWrite(45_000)]));
  expect(screen.getByRole('button', { name: /Rode 45 km/ })).toHaveTextContent(/Pending/);

  await setConnected(services, true);
  expect(screen.getByRole('button', { name: /Rode 45 km/ })).not.toHaveTextContent(/Pending/);
});

test('Resolve closes an open flag', async () => {
  const flag = buildFlag();
  const events = [buildEvent({ id: flag.id, kind: 'flag', chainId: null, note: flag.text })];
  await openTimeline(buildBike({ events, flags: [flag] }));

  await pressControl('Resolve: Rear brake rubs');

  expect(screen.getByText('Resolved: Rear brake rubs')).toBeOnTheScreen();
  expect(screen.queryByText('Resolve')).toBeNull();
});

describe('removal', () => {
  const EARLIER_WAX = buildEvent({ id: 'earlier', at: getDaysAgo(9), presetName: 'Old wax' });

  test('the confirmation states what the counter returns to', async () => {
    const chains = [buildChain({ distanceSinceApplyM: 40_000 })];
    const events = [buildEvent({ prevCounters: { distanceSinceApplyM: 275_000 } })];
    await openTimeline(buildBike({ odometerM: 40_000, chains, events }));

    await requestRemoval(/Waxed/);

    expect(screen.getByText('Chain A goes back to 315 km')).toBeOnTheScreen();
  });

  test('a confirmed removal takes the entry off the timeline', async () => {
    await openTimeline(buildBike({ events: [buildEvent(BY_SAM)] }));

    await requestRemoval(/Waxed/);
    await pressControl('Remove');

    expect(screen.queryByText('Waxed Chain A')).toBeNull();
  });

  test('offline, the entry reads Removed and Pending', async () => {
    const { services } = await openTimeline(buildBike({ events: [buildEvent()] }));
    await setConnected(services, false);

    await requestRemoval(/Waxed/);
    await pressControl('Remove');

    expect(screen.getByTestId('timeline')).toHaveTextContent(/Waxed Chain A.*Pending.*Removed/);
  });

  test('a helper is not offered the removal of another person’s entry', async () => {
    await openTimeline(buildSharedBike({ events: [buildEvent(BY_SAM)] }));

    await pressControl(/Waxed/);

    expect(screen.getByText('Odometer')).toBeOnTheScreen();
    expect(screen.queryByText('Remove entry')).toBeNull();
  });

  test('offline, a later wax is named as the entry to remove first', async () => {
    const { services } = await openTimeline(buildBike({ events: [buildEvent(), EARLIER_WAX] }));
    await setConnected(services, false);

    await requestRemoval(/Old wax/);

    expect(screen.getByText(/^“Waxed Chain A” \(7 Jan, 12:00\) has since reset/)).toBeOnTheScreen();
  });

  test('a helper is told whom to ask when the later entry is not theirs', async () => {
    await openTimeline(buildSharedBike({ events: [buildEvent(BY_SAM), EARLIER_WAX] }));

    await requestRemoval(/Old wax/);

    expect(screen.getByText(/Sam Okafor logged it/)).toBeOnTheScreen();
  });

  test('a removal that the server refuses names the entry that arrived meanwhile', async () => {
    const { server } = await openTimeline(buildBike({ events: [EARLIER_WAX] }));
    server.storeBike(buildBike({ events: [buildEvent(BY_SAM), EARLIER_WAX] }));
    server.handlers[REMOVE_ROUTE] = () => createErrorResponse(409, 'later_event_exists');

    await requestRemoval(/Old wax/);
    await pressControl('Remove');

    expect(screen.getByText('Removal of “Waxed Chain A”')).toBeOnTheScreen();
    expect(screen.getByText(/\(7 Jan, 12:00\) has since reset/)).toBeOnTheScreen();
  });
});

describe('a refused write', () => {
  async function refuseRide() {
    const { server, engine } = await renderApp({ bikes: [buildBike()] });
    server.handlers[CREATE_EVENT_ROUTE] = () => createErrorResponse(422, 'bike_linked');
    await runAction(() => engine.enqueueWrites([buildRideWrite(45_000)]));
  }

  test('the Garage leads to its reason', async () => {
    await refuseRide();

    await pressControl('Review');

    expect(screen.getByText('This bike now gets its distance from Strava.')).toBeOnTheScreen();
  });

  test('another tab of the bike leads to its reason', async () => {
    await refuseRide();
    await pressControl(/^Road Bike/);
    await pressControl('Chains', 'tab');

    await pressControl('Review');

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });

  test('Discard removes it', async () => {
    await refuseRide();
    await pressControl('Review');

    await pressControl('Discard: Rode 45 km');

    expect(screen.queryByText('Rode 45 km')).toBeNull();
  });
});
