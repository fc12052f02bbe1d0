import { buildBike, buildChain, buildReminder, getDaysAgo, NOW } from '@test/factories';

import {
  describeDueDate,
  describeLastDone,
  describeLimits,
  describePauseReason,
  describeRemaining,
} from './describeReminder';

test.each([
  ['90 km or 80 days left', { distanceSinceDoneM: 410_000 }],
  ['1 day left', { useDistance: false, lastDoneAt: getDaysAgo(89) }],
  ['0.1 km left', { useTime: false, distanceSinceDoneM: 499_900 }],
  ['Limit reached', { distanceSinceDoneM: 500_000 }],
  ['Limit reached', { distanceSinceDoneM: 500_005 }],
  ['200 km over', { distanceSinceDoneM: 700_000 }],
  ['1 day over', { lastDoneAt: getDaysAgo(91) }],
  ['200 km and 3 days over', { distanceSinceDoneM: 700_000, lastDoneAt: getDaysAgo(93) }],
])('the remainder of 500 km or 90 days reads "%s"', (expected, overrides) => {
  expect(describeRemaining(buildReminder(overrides), 'km', NOW)).toBe(expected);
});

test.each([
  ['Due around 18 Jan', {}],
  ['Could be due today', { distanceSinceDoneM: 495_000 }],
  ['Due on 29 Mar', { useDistance: false }],
  ['Due by 29 Mar', { distanceM: 9_000_000 }],
  ['Due since 7 Jan', { lastDoneAt: getDaysAgo(91) }],
  [null, { distanceSinceDoneM: 700_000 }],
])('at 50 km a day, the due date reads %p', (expected, overrides) => {
  const bike = buildBike({ rateMPerDay: 50_000 });

  expect(describeDueDate(bike, buildReminder(overrides), NOW)).toBe(expected);
});

test('a check at 01:44 on 6 July in Berlin is shown under 6 July', () => {
  const reminder = buildReminder({ lastDoneAt: '2026-07-05T23:44:00Z' });

  expect(describeLastDone(buildBike(), reminder, new Date(2026, 7, 1))).toBe('Last done 6 Jul');
});

test('the date on which a chain was added is not shown as its last degrease', () => {
  const chain = buildChain({ kind: 'oil' });
  const reminder = buildReminder({ type: 'degrease', lastDoneAt: chain.createdAt });

  expect(describeLastDone(buildBike({ chains: [chain] }), reminder, NOW)).toBe('Not logged yet');
});

test('a limit that is switched off is not described', () => {
  expect(describeLimits(buildReminder({ useTime: false }), 'km')).toBe('Every 500 km');
});

test('limits are described in the viewer’s unit', () => {
  expect(describeLimits(buildReminder(), 'mi')).toBe('Every 311 mi or 90 days');
});

test('the pause reason says when no chain is fitted', () => {
  expect(describePauseReason(buildBike({ chains: [] }))).toMatch(/^No chain is fitted/);
});
