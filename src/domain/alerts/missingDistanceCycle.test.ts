import { createPlanner, getDaysAhead } from '@test/alertPlanner';
import { buildBike, buildChain, buildEvent, getDaysAgo } from '@test/factories';

const bike = buildBike({ lastDistanceEntryAt: getDaysAgo(5) });

test('is scheduled 21 days after the latest distance entry', () => {
  expect(createPlanner()(bike).schedule).toEqual({ missing_distance: getDaysAhead(16) });
});

test('counts from the bike’s creation when it has no entry', () => {
  expect(createPlanner()(buildBike({ createdAt: getDaysAgo(1) })).schedule).toEqual({
    missing_distance: getDaysAhead(20),
  });
});

test('fires once per entry', () => {
  expect(createPlanner(bike)(bike, { now: getDaysAhead(60) }).notifications).toEqual([]);
});

test('a new entry schedules it again', () => {
  const now = getDaysAhead(30);

  const { schedule } = createPlanner(bike)(
    { ...bike, lastDistanceEntryAt: now.toISOString() },
    { now },
  );

  expect(schedule).toEqual({ missing_distance: getDaysAhead(51) });
});

test('an entry backdated by 30 days counts from when it was saved', () => {
  const ride = buildEvent({ kind: 'ride', at: getDaysAgo(30), createdAt: getDaysAgo(0) });

  const { schedule } = createPlanner()(buildBike({ lastDistanceEntryAt: ride.at, events: [ride] }));

  expect(schedule).toEqual({ missing_distance: getDaysAhead(21) });
});

test.each([
  ['a linked bike', { stravaLinkStatus: 'ok' }],
  ['a chain without a preset', { chains: [buildChain({ presetId: null })] }],
  ['a bike with no fitted chain', { chains: [buildChain({ state: 'shelf' })] }],
])('is absent for %s', (_, overrides) => {
  expect(createPlanner()({ ...bike, ...overrides }).notifications).toEqual([]);
});
