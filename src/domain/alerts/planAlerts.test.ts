import { assert, array, integer, property, record } from 'fast-check';

import { buildRiddenBike, createPlanner, getDaysAhead } from '@test/alertPlanner';
import { buildFlag, buildReminder, getDaysAgo, NOW } from '@test/factories';

import { MAX_INACTIVE_CYCLE_COUNT } from './planBike';

const RATE = { rateMPerDay: 10_000 };

describe('once per cycle', () => {
  test('50 replans of one state show nothing new', () => {
    const planBike = createPlanner();

    const shownStages = Array.from({ length: 51 }).flatMap(
      () => planBike(buildRiddenBike(275)).shownStages,
    );

    expect(shownStages).toEqual(['due']);
  });

  test('a jump from 260 to 320 km gives one alert, Overdue', () => {
    const planBike = createPlanner(buildRiddenBike(260, RATE));

    expect(planBike(buildRiddenBike(320, RATE)).notifications).toMatchObject([
      { title: 'Wax overdue: Road Bike' },
    ]);
  });

  test('a correction from 320 to 280 km does not show the skipped Due', () => {
    const planBike = createPlanner(buildRiddenBike(260));
    planBike(buildRiddenBike(320));

    expect(planBike(buildRiddenBike(280)).shownStages).toEqual([]);
  });

  test('after a wrong ride that fired Due is removed, the real crossing alerts again', () => {
    const planBike = createPlanner(buildRiddenBike(200));
    planBike(buildRiddenBike(280));
    planBike(buildRiddenBike(200));

    expect(planBike(buildRiddenBike(272)).shownStages).toEqual(['due']);
  });

  test('removing a wrong ride restores the forecast that it cancelled', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));
    planBike(buildRiddenBike(280, RATE));

    expect(planBike(buildRiddenBike(200, RATE)).schedule).toEqual({ forecast: getDaysAhead(7) });
  });

  test('Next ride alerts again after a wrong ride is removed', () => {
    const planBike = createPlanner();
    const planDistance = (distanceKm) =>
      planBike(buildRiddenBike(distanceKm, {}, { maxRecentDailyDistanceM: 80_000 }));
    planDistance(240);
    planDistance(160);

    expect(planDistance(225).shownStages).toEqual(['next_ride']);
  });

  test('Next ride is not repeated when a long day leaves the last 10 riding days', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(160, {}, { maxRecentDailyDistanceM: 150_000 }));
    planBike(buildRiddenBike(170, {}, { maxRecentDailyDistanceM: 50_000 }));

    expect(
      planBike(buildRiddenBike(255, {}, { maxRecentDailyDistanceM: 50_000 })).shownStages,
    ).toEqual([]);
  });

  test('the next cycle alerts again', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(275));

    expect(planBike(buildRiddenBike(275, { lastAppliedAt: getDaysAgo(1) })).shownStages).toEqual([
      'due',
    ]);
  });

  test('undoing a wax does not repeat the old cycle’s alert', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(275));
    planBike(buildRiddenBike(0, { lastAppliedAt: NOW.toISOString() }));

    expect(planBike(buildRiddenBike(275)).shownStages).toEqual([]);
  });

  test('undoing a wax restores a forecast that was cancelled before its time', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));
    planBike(buildRiddenBike(0, { ...RATE, lastAppliedAt: NOW.toISOString() }));

    expect(planBike(buildRiddenBike(200, RATE), { now: getDaysAhead(8) }).schedule).toEqual({
      forecast: getDaysAhead(15),
    });
  });

  test('shelving and refitting a chain does not repeat its alert', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(275));
    planBike(buildRiddenBike(275, { state: 'shelf' }));

    expect(planBike(buildRiddenBike(275)).shownStages).toEqual([]);
  });

  test('the phone’s and the server’s format of a reset time name one cycle', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(275, { lastAppliedAt: '2027-01-01T19:00:00.000Z' }));

    expect(
      planBike(buildRiddenBike(275, { lastAppliedAt: '2027-01-01T19:00:00Z' })).shownStages,
    ).toEqual([]);
  });

  test('no stage fires twice for any sequence of rides and syncs', () => {
    const syncArbitrary = record({
      elapsedHours: integer({ min: 1, max: 200 }),
      riddenKm: integer({ min: 0, max: 60 }),
      rateKm: integer({ min: 0, max: 40 }),
      longestDayKm: integer({ min: 0, max: 200 }),
    });
    assert(
      property(array(syncArbitrary, { minLength: 10, maxLength: 30 }), (syncs) => {
        const planBike = createPlanner();
        const firedIds = [];
        let nowMs = NOW.getTime();
        let distanceKm = 0;
        for (const { elapsedHours, riddenKm, rateKm, longestDayKm } of syncs) {
          distanceKm += riddenKm;
          const bike = buildRiddenBike(
            distanceKm,
            { rateMPerDay: rateKm * 1000 },
            { maxRecentDailyDistanceM: longestDayKm * 1000 },
          );
          const { notifications } = planBike(bike, { now: new Date(nowMs), isAppActive: false });
          nowMs += elapsedHours * 3_600_000;
          firedIds.push(
            ...notifications.filter(({ fireAtMs }) => (fireAtMs ?? 0) <= nowMs).map(({ id }) => id),
          );
        }
        expect(firedIds).toEqual([...new Set(firedIds)]);
      }),
      { seed: 1 },
    );
  });
});

describe('first appearance', () => {
  const overdueBike = buildRiddenBike(
    320,
    {},
    {
      stravaLinkStatus: 'none',
      reminders: [buildReminder({ lastDoneAt: getDaysAgo(100) })],
      flags: [buildFlag()],
    },
  );

  test('what is already true is not shown', () => {
    expect(createPlanner(null)(overdueBike).notifications).toEqual([]);
  });

  test('what was already true is not shown by a later plan', () => {
    expect(createPlanner(overdueBike)(overdueBike).notifications).toEqual([]);
  });

  test('what is ahead is scheduled', () => {
    expect(createPlanner(null)(buildRiddenBike(200, RATE)).schedule).toEqual({
      forecast: getDaysAhead(7),
    });
  });

  test('a chain that appeared as due alerts when it becomes overdue', () => {
    expect(createPlanner(buildRiddenBike(275))(buildRiddenBike(305)).shownStages).toEqual([
      'overdue',
    ]);
  });
});

describe('schedule limit', () => {
  // Bike N is due in N days. The latest is listed first.
  const bikes = Array.from({ length: 200 }, (_, index) =>
    buildRiddenBike(
      70 + index,
      { id: `chain-${200 - index}`, rateMPerDay: 1000 },
      { id: `bike-${200 - index}` },
    ),
  );
  const listBikeIds = ({ notifications }) => notifications.map(({ target }) => target.bikeId);
  const createBikeIds = (firstNumber) =>
    Array.from({ length: 60 }, (_, index) => `bike-${firstNumber + index}`);

  test('200 planned alerts schedule the earliest 60', () => {
    expect(listBikeIds(createPlanner()(bikes))).toEqual(createBikeIds(1));
  });

  test('an alert that was never scheduled does not count as delivered once its time has passed', () => {
    const planBikes = createPlanner();
    planBikes(bikes);

    expect(listBikeIds(planBikes(bikes, { now: getDaysAhead(300) }))).toEqual(createBikeIds(61));
  });
});

describe('stored keys', () => {
  test('old cycles are dropped beyond a fixed count', () => {
    const planBike = createPlanner();

    const plans = Array.from({ length: 200 }, (_, index) =>
      planBike(buildRiddenBike(275, { lastAppliedAt: getDaysAgo(200 - index) })),
    );

    expect(plans.at(-1).records['bike-1'].cycles).toHaveLength(1 + MAX_INACTIVE_CYCLE_COUNT);
  });

  test('a lost bike’s keys are dropped', () => {
    expect(createPlanner(buildRiddenBike(275))([]).records).toEqual({});
  });
});

describe('permission', () => {
  test('nothing is planned without it', () => {
    const bike = buildRiddenBike(200, RATE, { flags: [buildFlag()] });

    expect(createPlanner()(bike, { hasPermission: false }).notifications).toEqual([]);
  });

  test('granting it replays nothing', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(275), { hasPermission: false });

    expect(planBike(buildRiddenBike(275)).notifications).toEqual([]);
  });

  test('granting it schedules a forecast whose earlier date passed without it', () => {
    const planBike = createPlanner();
    planBike(buildRiddenBike(200, RATE), { hasPermission: false });

    expect(planBike(buildRiddenBike(250, RATE), { now: getDaysAhead(8) }).schedule).toEqual({
      forecast: getDaysAhead(10),
    });
  });
});
