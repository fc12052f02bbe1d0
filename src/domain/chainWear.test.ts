import { buildChain, getDaysAgo } from '@test/factories';

import { getWearStatus } from './chainWear';

test('a chain without a measurement is unmeasured', () => {
  expect(getWearStatus(buildChain())).toBe('unmeasured');
});

test.each([
  [0, 0.5, 'good'],
  [0.39, 0.5, 'good'],
  [0.4, 0.5, 'near_limit'],
  [0.5, 0.5, 'worn_out'],
  [0.5, 0.75, 'good'],
  [0.6, 0.75, 'near_limit'],
  [0.75, 0.8, 'near_limit'],
  [1.2, 1, 'worn_out'],
])('wear of %d against a limit of %d is %s', (wearPercent, wearLimitPercent, expected) => {
  const latestWear = { wearPercent, at: getDaysAgo(1), totalDistanceM: 0 };

  expect(getWearStatus(buildChain({ latestWear, wearLimitPercent }))).toBe(expected);
});
