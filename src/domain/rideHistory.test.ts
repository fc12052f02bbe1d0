import { buildBike, buildEvent, getDaysAgo } from '@test/factories';

import { getRideHistoryStart } from './rideHistory';

const createdAt = getDaysAgo(10);

test('an unlinked bike’s history starts at its creation', () => {
  expect(getRideHistoryStart(buildBike({ createdAt }))).toEqual(new Date(createdAt));
});

test('a backdated distance extends the history', () => {
  const bike = buildBike({ createdAt, events: [buildEvent({ kind: 'ride', at: getDaysAgo(20) })] });

  expect(getRideHistoryStart(bike)).toEqual(new Date(getDaysAgo(20)));
});

test('an imported bike’s history starts 35 days before its import', () => {
  const bike = buildBike({ createdAt, stravaLinkStatus: 'ok' });

  expect(getRideHistoryStart(bike)).toEqual(new Date(getDaysAgo(45)));
});

test('linking a bike that has typed distances does not extend its history', () => {
  const bike = buildBike({ createdAt, stravaLinkStatus: 'ok', lastDistanceEntryAt: getDaysAgo(5) });

  expect(getRideHistoryStart(bike)).toEqual(new Date(createdAt));
});
