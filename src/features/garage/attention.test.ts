import { buildBike, buildChain, buildFlag, buildReminder, NOW } from '@test/factories';

import { findMostUrgentBike, needsAttention } from './attention';

const onTrackBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 269_999 })] });
const dueBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 270_000 })] });
const overdueBike = buildBike({ chains: [buildChain({ distanceSinceApplyM: 300_000 })] });
const flaggedBike = buildBike({ flags: [buildFlag()] });
const reminderBike = buildBike({ reminders: [buildReminder({ distanceSinceDoneM: 500_000 })] });

test('no bike is most urgent while all are on track', () => {
  expect(findMostUrgentBike([onTrackBike], NOW)).toBeUndefined();
});

test.each([
  ['a due reminder outranks a chain on track', reminderBike, onTrackBike],
  ['a due chain outranks a due reminder', dueBike, reminderBike],
  ['an open flag outranks a due chain', flaggedBike, dueBike],
  ['an overdue chain outranks an open flag', overdueBike, flaggedBike],
  ['an own bike outranks a shared one', dueBike, { ...overdueBike, role: 'helper' }],
])('%s', (_title, expectedBike, otherBike) => {
  expect(findMostUrgentBike([otherBike, expectedBike], NOW)).toBe(expectedBike);
});

test('a shelf chain past its interval needs no attention', () => {
  const chains = [buildChain({ state: 'shelf', distanceSinceApplyM: 400_000 })];

  expect(needsAttention(buildBike({ chains }), NOW)).toBe(false);
});
