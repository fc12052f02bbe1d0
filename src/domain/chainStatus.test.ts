import { buildBike, buildChain, buildPreset, getDaysAgo, NOW } from '@test/factories';

import { findNextChain, findReadyChain, getChainStatus, getExpectedDueDate } from './chainStatus';

const preset = buildPreset({ intervalM: 300_000 });
const wearAtLimit = { wearPercent: 0.5, at: getDaysAgo(1), totalDistanceM: 0 };

test.each([
  [269_999, 'on_track'],
  [270_000, 'due'],
  [299_999, 'due'],
  [300_000, 'overdue'],
])('a fitted chain at %d m is %s', (distanceSinceApplyM, expected) => {
  expect(getChainStatus(buildChain({ distanceSinceApplyM }), preset)).toBe(expected);
});

test('a chain without a preset is never due', () => {
  expect(getChainStatus(buildChain({ distanceSinceApplyM: 900_000 }), undefined)).toBe('no_preset');
});

test.each([
  [0, 'ready'],
  [400_000, 'used'],
])('a shelf chain at %d m is %s', (distanceSinceApplyM, expected) => {
  expect(getChainStatus(buildChain({ state: 'shelf', distanceSinceApplyM }), preset)).toBe(
    expected,
  );
});

test('200 of 300 km at 10 km a day is due in 7 days', () => {
  const chain = buildChain({ distanceSinceApplyM: 200_000, rateMPerDay: 10_000 });

  expect(getExpectedDueDate(chain, preset, NOW)).toEqual(new Date(getDaysAgo(-7)));
});

test('there is no expected due date at rate 0', () => {
  expect(getExpectedDueDate(buildChain({ rateMPerDay: 0 }), preset, NOW)).toBeNull();
});

test('the suggested chain is the Ready one with the least total distance', () => {
  const chains = [
    buildChain({ id: 'used', state: 'shelf', distanceSinceApplyM: 1, totalDistanceM: 1 }),
    buildChain({ id: 'older', state: 'shelf', totalDistanceM: 900_000 }),
    buildChain({ id: 'newer', state: 'shelf', totalDistanceM: 600_000 }),
  ];

  expect(findReadyChain(buildBike({ chains }))?.id).toBe('newer');
});

test('a worn-out chain is never suggested', () => {
  const bike = buildBike({ chains: [buildChain({ state: 'shelf', latestWear: wearAtLimit })] });

  expect(findReadyChain(bike)).toBeUndefined();
});

test('with none Ready, the next chain is the least ridden one that is not worn out', () => {
  const chains = [
    buildChain({ id: 'worn', state: 'shelf', latestWear: wearAtLimit }),
    buildChain({ id: 'most-ridden', state: 'shelf', distanceSinceApplyM: 290_000 }),
    buildChain({ id: 'least-ridden', state: 'shelf', distanceSinceApplyM: 40_000 }),
  ];

  expect(findNextChain(buildBike({ chains }))?.id).toBe('least-ridden');
});
