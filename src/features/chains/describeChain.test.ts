import { buildBike, buildChain, buildPreset, NOW } from '@test/factories';

import {
  describeExpectedDate,
  describeNextRideWarning,
  describePace,
  describeRemainingDistance,
} from './describeChain';

const preset = buildPreset({ intervalM: 300_000 });

test.each([
  [275_000, 'km', '25 km left'],
  [275_000, 'mi', '15.5 mi left'],
  [300_000, 'km', '0 km left'],
  [318_000, 'km', '18 km over'],
])('a chain at %d m, in %s, has %s', (distanceSinceApplyM, unit, expected) => {
  expect(describeRemainingDistance(buildChain({ distanceSinceApplyM }), preset, unit)).toBe(
    expected,
  );
});

test.each([
  [200_000, 'due around 15 Jan'],
  [269_000, 'could be due today'],
  [270_000, null],
])('at %d m and 10 km a day, the expected date is %s', (distanceSinceApplyM, expected) => {
  const chain = buildChain({ distanceSinceApplyM, rateMPerDay: 10_000 });

  expect(describeExpectedDate(chain, preset, NOW)).toBe(expected);
});

test.each([
  [{ distanceSinceApplyM: 219_999 }, null],
  [{ distanceSinceApplyM: 220_000 }, 'Next long ride (80 km) would pass the interval'],
  [{ distanceSinceApplyM: 300_000 }, null],
  [{ distanceSinceApplyM: 250_000, state: 'shelf' }, null],
])('after an 80 km day, the next-ride warning of %j is %s', (fields, expected) => {
  const bike = buildBike({ maxRecentDailyDistanceM: 80_000 });

  expect(describeNextRideWarning(bike, buildChain(fields), preset, 'km')).toBe(expected);
});

test.each([
  [0, '0 km/day'],
  [3_428.57, '3.4 km/day'],
  [29_678.57, '30 km/day'],
])('a rate of %d m a day reads %s', (rateMPerDay, expected) => {
  expect(describePace(buildChain({ rateMPerDay }), 'km')).toBe(expected);
});
