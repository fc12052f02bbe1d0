import { buildRiddenBike, createPlanner, getDaysAhead } from '@test/alertPlanner';
import { buildAccount, buildChain, NOW } from '@test/factories';

const RATE = { rateMPerDay: 10_000 };

describe('forecast', () => {
  test('200 of 300 km at 10 km a day is scheduled 7 days out', () => {
    expect(createPlanner()(buildRiddenBike(200, RATE)).schedule).toEqual({
      forecast: getDaysAhead(7),
    });
  });

  test('more riding moves it earlier', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));

    expect(planBike(buildRiddenBike(230, { rateMPerDay: 20_000 })).schedule).toEqual({
      forecast: getDaysAhead(2),
    });
  });

  test('less riding moves it later', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));

    const { schedule } = planBike(buildRiddenBike(200, { rateMPerDay: 7_000 }), {
      now: getDaysAhead(3),
    });

    expect(schedule).toEqual({ forecast: getDaysAhead(13) });
  });

  test('is absent at rate 0', () => {
    const bike = buildRiddenBike(100, {}, { maxRecentDailyDistanceM: 80_000 });

    expect(createPlanner()(bike).notifications).toEqual([]);
  });

  test('is not scheduled again after it has fired', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));

    expect(planBike(buildRiddenBike(220, RATE), { now: getDaysAhead(8) }).notifications).toEqual(
      [],
    );
  });

  test('is not postponed by a replan without a sync', () => {
    const planBike = createPlanner(buildRiddenBike(200, RATE));

    const { schedule } = planBike(buildRiddenBike(200, RATE), {
      now: getDaysAhead(5),
      syncedAt: NOW,
    });

    expect(schedule).toEqual({ forecast: getDaysAhead(7) });
  });

  test('counts from a wax logged after the latest sync', () => {
    const bike = buildRiddenBike(0, { ...RATE, lastAppliedAt: getDaysAhead(5).toISOString() });

    const { schedule } = createPlanner()(bike, { now: getDaysAhead(5), syncedAt: NOW });

    expect(schedule).toEqual({ forecast: getDaysAhead(32) });
  });
});

describe('next-ride forecast', () => {
  const LONG_DAY = { maxRecentDailyDistanceM: 80_000 };

  test('is scheduled for when the longest recent day would reach the interval', () => {
    expect(createPlanner()(buildRiddenBike(100, RATE, LONG_DAY)).schedule).toEqual({
      next_ride_forecast: getDaysAhead(12),
      forecast: getDaysAhead(17),
    });
  });

  test('is at least 2 days ahead', () => {
    const { schedule } = createPlanner()(buildRiddenBike(215, RATE, LONG_DAY));

    expect(schedule.next_ride_forecast).toEqual(getDaysAhead(2));
  });

  test('is absent when it would precede the forecast by less than 12 hours', () => {
    const bike = buildRiddenBike(70, { rateMPerDay: 20_000 }, { maxRecentDailyDistanceM: 35_000 });

    expect(createPlanner()(bike).schedule).toEqual({ forecast: getDaysAhead(10) });
  });

  test('never fires on a phone that syncs daily', () => {
    const bike = buildRiddenBike(215, RATE, LONG_DAY);
    const planBike = createPlanner(bike);

    // Each sync is at 06:00, so quiet hours also move the alert to the evening before.
    for (let dayCount = 0.75; dayCount < 10; dayCount += 1) {
      const { schedule } = planBike(bike, { now: getDaysAhead(dayCount) });
      expect(schedule.next_ride_forecast.getTime()).toBeGreaterThan(
        getDaysAhead(dayCount + 1).getTime(),
      );
    }
  });
});

describe('thresholds', () => {
  test.each([
    [149, 200, []],
    [150, 200, ['next_ride']],
    [219, 80, []],
    [220, 80, ['next_ride']],
    [269, 20, []],
    [270, 20, ['due']],
    [299, 20, ['due']],
    [300, 20, ['overdue']],
  ])('%i km with a longest day of %i km shows %j', (distanceKm, longestDayKm, expectedStages) => {
    const bike = buildRiddenBike(distanceKm, {}, { maxRecentDailyDistanceM: longestDayKm * 1000 });

    expect(createPlanner()(bike).shownStages).toEqual(expectedStages);
  });

  test.each([{ state: 'shelf' }, { state: 'retired' }, { presetId: null }])(
    'a chain with %j never alerts',
    (chain) => {
      expect(createPlanner()(buildRiddenBike(400, { ...RATE, ...chain })).notifications).toEqual(
        [],
      );
    },
  );
});

describe('text', () => {
  test('names the bike, the chain and what is left', () => {
    expect(createPlanner()(buildRiddenBike(275)).notifications).toMatchObject([
      { title: 'Wax due: Road Bike', body: 'Chain A is at 275 km of 300 km, with 25 km left.' },
    ]);
  });

  test('follows the chain’s kind', () => {
    expect(createPlanner()(buildRiddenBike(320, { kind: 'oil' })).notifications).toMatchObject([
      { title: 'Oil overdue: Road Bike' },
    ]);
  });

  test('uses the viewer’s unit', () => {
    const account = buildAccount({ user: { ...buildAccount().user, unit: 'mi' } });

    expect(createPlanner()(buildRiddenBike(320), { account }).notifications).toMatchObject([
      { body: 'Chain A is at 199 mi of 186 mi.' },
    ]);
  });

  test('shows the bike’s nickname with its real name', () => {
    const account = buildAccount({
      nicknames: [{ targetType: 'bike', targetId: 'bike-1', text: 'Red one' }],
    });

    expect(createPlanner()(buildRiddenBike(275), { account }).notifications).toMatchObject([
      { title: 'Wax due: Red one (Road Bike)' },
    ]);
  });

  test('names a Ready chain on the shelf', () => {
    const bike = buildRiddenBike(320);
    bike.chains.push(
      buildChain({ id: 'chain-b', label: 'Chain B', state: 'shelf', distanceSinceApplyM: 5_000 }),
      buildChain({ id: 'chain-c', label: 'Chain C', state: 'shelf' }),
    );

    expect(createPlanner()(bike).notifications).toMatchObject([
      { body: 'Chain A is at 320 km of 300 km. Chain C is ready on the shelf.' },
    ]);
  });

  test('words a forecast as an estimate', () => {
    expect(createPlanner()(buildRiddenBike(200, RATE)).notifications).toMatchObject([
      {
        title: 'Wax is probably due: Road Bike',
        body: 'Going by recent riding, Chain A is at about 270 km of 300 km.',
      },
    ]);
  });
});
