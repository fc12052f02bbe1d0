import { buildBike, buildChain, buildFlag, buildReminder, getDaysAgo, NOW } from '@test/factories';

import { listBikesNeedingAttention } from './attention';

const onTrackBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 269_999 })] });
const dueBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 270_000 })] });
const overdueBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 300_000 })] });
const latestWear = { wearPercent: 0.5, at: getDaysAgo(1), totalDistanceM: 0 };
const wornOutBike = buildBike({ chains: [buildChain({ latestWear })] });
const flaggedBike = buildBike({ flags: [buildFlag()] });
const reminderBike = buildBike({ reminders: [buildReminder({ distanceSinceDoneM: 500_000 })] });

test('a bike on track needs no attention', () => {
  expect(listBikesNeedingAttention([onTrackBike], NOW)).toEqual([]);
});

test.each([
  ['a due chain outranks a due reminder', dueBike, reminderBike],
  ['a worn-out chain outranks a due one', wornOutBike, dueBike],
  ['an open flag outranks a worn-out chain', flaggedBike, wornOutBike],
  ['an overdue chain outranks an open flag', overdueBike, flaggedBike],
  ['an own bike outranks a shared one', dueBike, { ...overdueBike, role: 'helper' }],
])('%s', (_title, firstBike, secondBike) => {
  expect(listBikesNeedingAttention([secondBike, firstBike], NOW)).toEqual([firstBike, secondBike]);
});

test('a shelf chain past its interval needs no attention', () => {
  const chains = [buildChain({ state: 'shelf', distanceSinceApplyM: 400_000 })];

  expect(listBikesNeedingAttention([buildBike({ chains })], NOW)).toEqual([]);
});
