import { assert, array, integer, property } from 'fast-check';

import { buildRiddenBike, createPlanner } from '@test/alertPlanner';
import { buildChain, buildPreset, buildReminder, NOW } from '@test/factories';

import { getChainStatus } from './chainStatus';
import { getReminderStatus } from './reminderStatus';
import { convertToMetres } from './units';

const convertMiles = (miles: number) => convertToMetres(miles, 'mi');

describe.each([
  [3, 100, 300, 'overdue', ['overdue']],
  [30, 10, 300, 'overdue', ['overdue']],
  [1, 299.9, 300, 'due', ['due']],
  [1, 180, 200, 'due', ['due']],
  [18, 10, 200, 'due', ['due']],
  [1, 179.9, 200, 'on_track', []],
])('%d rides of %d mi on a %d mi preset', (rideCount, rideMi, intervalMi, status, stages) => {
  const chain = buildChain({ distanceSinceApplyM: rideCount * convertMiles(rideMi) });
  const preset = buildPreset({ intervalM: convertMiles(intervalMi) });

  test(`have the status ${status}`, () => {
    expect(getChainStatus(chain, preset)).toBe(status);
  });

  test(`show the alerts [${stages}]`, () => {
    const bike = buildRiddenBike(0, chain, { presets: [preset] });

    expect(createPlanner()(bike).shownStages).toEqual(stages);
  });
});

test('ten rides of 10 mi are half of a 200 mi preset for the Next ride alert', () => {
  const bike = buildRiddenBike(
    0,
    { distanceSinceApplyM: 10 * convertMiles(10) },
    { presets: [buildPreset({ intervalM: convertMiles(200) })], maxRecentDailyDistanceM: 200_000 },
  );

  expect(createPlanner()(bike).shownStages).toEqual(['next_ride']);
});

test('up to 150 rides in tenths of a mile reach their sum, and not 0.1 mi more', () => {
  const ridesArbitrary = array(integer({ min: 10, max: 1500 }), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  assert(
    property(ridesArbitrary, (rideTenths) => {
      const totalTenths = rideTenths.reduce((sum, tenths) => sum + tenths);
      const totalM = rideTenths.reduce((sumM, tenths) => sumM + convertMiles(tenths / 10), 0);
      const statuses = [totalTenths, totalTenths + 1].map((intervalTenths) =>
        getChainStatus(
          buildChain({ distanceSinceApplyM: totalM }),
          buildPreset({ intervalM: convertMiles(intervalTenths / 10) }),
        ),
      );
      expect(statuses).toEqual(['overdue', 'due']);
    }),
    { seed: 1 },
  );
});

test.each([
  [3, 100],
  [30, 10],
  [60, 5],
])('%d rides of %d mi equal a reminder’s limit of 300 mi', (rideCount, rideMi) => {
  const limitM = convertMiles(300);
  const distanceSinceDoneM = rideCount * convertMiles(rideMi);

  const status = getReminderStatus(buildReminder({ distanceM: limitM, distanceSinceDoneM }), NOW);

  expect(status).toMatchObject({ isDue: true, distance: { used: limitM } });
});

test('a reminder is not due 1 m before a limit in kilometres', () => {
  const reminder = buildReminder({ distanceM: 1_500_000, distanceSinceDoneM: 1_499_999 });

  expect(getReminderStatus(reminder, NOW).isDue).toBe(false);
});

test('a preset of 248 km is exact, although it also equals 154.1 mi', () => {
  const chain = buildChain({ distanceSinceApplyM: 247_999 });

  expect(getChainStatus(chain, buildPreset({ intervalM: 248_000 }))).toBe('due');
});
