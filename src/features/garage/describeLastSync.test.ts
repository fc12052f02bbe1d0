import { subSeconds } from 'date-fns/subSeconds';

import { NOW } from '@test/factories';

import { describeLastSync } from './describeLastSync';

test.each([
  [-30, 'Synced just now'],
  [59, 'Synced just now'],
  [120, 'Synced 2 min ago'],
  [3600, 'Synced 1 hour ago'],
  [86_399, 'Synced 23 hours ago'],
  [86_400, 'Synced 7 Jan'],
])('an age of %d seconds reads "%s"', (ageSeconds, expected) => {
  expect(describeLastSync(subSeconds(NOW, ageSeconds).toISOString(), NOW)).toBe(expected);
});
