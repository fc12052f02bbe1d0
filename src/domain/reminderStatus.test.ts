import { buildBike, buildChain, buildReminder, getDaysAgo, NOW } from '@test/factories';

import {
  getExpectedReminderDate,
  getReminderDueDay,
  getReminderStatus,
  listDueReminders,
  sortRemindersByUrgency,
} from './reminderStatus';

describe('with limits of 60 days and 1,500 km', () => {
  function isDueAfter(dayCount, distanceKm, overrides = {}) {
    const reminder = buildReminder({
      days: 60,
      distanceM: 1_500_000,
      lastDoneAt: getDaysAgo(dayCount),
      distanceSinceDoneM: distanceKm * 1000,
      ...overrides,
    });
    return getReminderStatus(reminder, NOW).isDue;
  }

  test('it is due at 1,500 km on day 10', () => {
    expect(isDueAfter(10, 1500)).toBe(true);
  });

  test('it is due on day 60 at 0 km', () => {
    expect(isDueAfter(60, 0)).toBe(true);
  });

  test('it is not due at 1,499 km on day 59', () => {
    expect(isDueAfter(59, 1499)).toBe(false);
  });

  test('a distance limit that is switched off never makes it due', () => {
    expect(isDueAfter(10, 9000, { useDistance: false })).toBe(false);
  });

  test('a time limit that is switched off never makes it due', () => {
    expect(isDueAfter(900, 0, { useTime: false })).toBe(false);
  });
});

describe('checked at 01:44 on 6 July in Berlin, with a 60-day limit', () => {
  const reminder = buildReminder({ days: 60, lastDoneAt: '2026-07-05T23:44:00Z' });

  test('its due day is 4 September', () => {
    expect(getReminderDueDay(reminder)).toEqual(new Date('2026-09-04T00:00:00+02:00'));
  });

  test('it is not due in the last minute of 3 September', () => {
    expect(getReminderStatus(reminder, new Date('2026-09-03T23:59:00+02:00')).isDue).toBe(false);
  });

  test('it is due from the start of 4 September', () => {
    expect(getReminderStatus(reminder, new Date('2026-09-04T00:00:00+02:00')).isDue).toBe(true);
  });
});

test('60 days from 1 March end on 30 April, across the clock change', () => {
  const reminder = buildReminder({ days: 60, lastDoneAt: '2026-03-01T23:30:00+01:00' });

  expect(getReminderDueDay(reminder)).toEqual(new Date('2026-04-30T00:00:00+02:00'));
});

test('a last-done date ahead of the device clock counts as 0 days', () => {
  const reminder = buildReminder({ lastDoneAt: getDaysAgo(-2) });

  expect(getReminderStatus(reminder, NOW).time).toEqual({ used: 0, limit: 90 });
});

test('a paused reminder is never due', () => {
  const reminder = buildReminder({ type: 'degrease', isPaused: true, lastDoneAt: getDaysAgo(99) });

  expect(listDueReminders(buildBike({ reminders: [reminder] }), NOW)).toEqual([]);
});

test('reminders sort by their most used limit, with paused ones last', () => {
  const reminders = [
    buildReminder({ id: 'paused', isPaused: true }),
    buildReminder({ id: 'unused', lastDoneAt: getDaysAgo(0) }),
    buildReminder({ id: 'half-distance', distanceSinceDoneM: 250_000 }),
    buildReminder({ id: 'due-by-time', lastDoneAt: getDaysAgo(91) }),
  ];

  const sortedIds = sortRemindersByUrgency(reminders, NOW).map(({ id }) => id);

  expect(sortedIds).toEqual(['due-by-time', 'half-distance', 'unused', 'paused']);
});

describe('the expected date', () => {
  test('is an estimate when the rate reaches the distance limit first', () => {
    const bike = buildBike({ rateMPerDay: 50_000 });

    expect(getExpectedReminderDate(bike, buildReminder(), NOW)).toEqual({
      date: new Date(getDaysAgo(-10)),
      isEstimate: true,
    });
  });

  test('is the due day when the time limit comes first', () => {
    const bike = buildBike({ rateMPerDay: 1000 });

    expect(getExpectedReminderDate(bike, buildReminder(), NOW)).toEqual({
      date: new Date(2027, 2, 29),
      isEstimate: false,
    });
  });

  test('is null for a distance limit on a bike with no recent rides', () => {
    expect(getExpectedReminderDate(buildBike(), buildReminder({ useTime: false }), NOW)).toBeNull();
  });

  test('of a degrease reminder uses the rate of the fitted chain', () => {
    const chain = buildChain({ kind: 'oil', rateMPerDay: 25_000 });
    const bike = buildBike({ rateMPerDay: 50_000, chains: [chain] });

    const expected = getExpectedReminderDate(bike, buildReminder({ type: 'degrease' }), NOW);

    expect(expected.date).toEqual(new Date(getDaysAgo(-20)));
  });
});
