import { buildRiddenBike, createPlanner, getDaysAhead } from '@test/alertPlanner';
import {
  buildAccount,
  buildChain,
  buildEvent,
  buildFlag,
  buildPreset,
  buildReminder,
  getDaysAgo,
  SAM,
} from '@test/factories';

const MUTE = { mutedUserId: SAM.id, since: getDaysAgo(10) };
const MUTED = { account: buildAccount({ mutes: [{ ...MUTE, endedAt: null }] }) };
const UNMUTED = { account: buildAccount({ mutes: [{ ...MUTE, endedAt: getDaysAgo(5) }] }) };

function buildSamsBike(distanceKm, bike = {}) {
  return buildRiddenBike(
    distanceKm,
    { rateMPerDay: 10_000 },
    { ownerId: SAM.id, role: 'helper', ...bike },
  );
}

function buildRideEvent(at, event = {}) {
  return buildEvent({
    kind: 'ride',
    at,
    distanceM: 75_000,
    prevCounters: { fittedChainId: 'chain-a' },
    ...event,
  });
}

describe('during a mute', () => {
  test('the muted owner’s bike shows and schedules nothing', () => {
    const bike = buildSamsBike(275, {
      reminders: [buildReminder()],
      flags: [buildFlag({ raisedBy: 'user-jo' })],
    });

    expect(createPlanner()(bike, MUTED).notifications).toEqual([]);
  });

  test('the muted person’s flag on the viewer’s bike is silent', () => {
    expect(
      createPlanner()(buildRiddenBike(0, {}, { flags: [buildFlag()] }), MUTED).notifications,
    ).toEqual([]);
  });

  test('the viewer’s own chain still alerts', () => {
    expect(createPlanner()(buildRiddenBike(275), MUTED).shownStages).toEqual(['due']);
  });
});

describe('a muted helper’s entry on the viewer’s bike', () => {
  const samsRide = buildRideEvent(getDaysAgo(7), { id: 'sams-ride', actorId: SAM.id });

  /** `events` are newest first. */
  function buildUnlinkedBike(distanceKm, events, bike = {}) {
    return buildRiddenBike(
      distanceKm,
      {},
      { stravaLinkStatus: 'none', lastDistanceEntryAt: events[0].at, events, ...bike },
    );
  }

  /** Sam fitted Chain A, now at 275 km, when the linked bike's odometer was at 1,000 km. */
  function buildRefittedBike(odometerKm) {
    const fitEvent = buildEvent({
      kind: 'fit',
      actorId: SAM.id,
      odometerM: 1_000_000,
      prevCounters: { fittedChainId: 'chain-b' },
    });
    const bike = buildRiddenBike(275, {}, { odometerM: odometerKm * 1000, events: [fitEvent] });
    return { ...bike, chains: [...bike.chains, buildChain({ id: 'chain-b', state: 'shelf' })] };
  }

  test('a distance that crosses a threshold is silent', () => {
    expect(createPlanner()(buildUnlinkedBike(275, [samsRide]), MUTED).shownStages).toEqual([]);
  });

  test('a distance that becomes the longest recent day is silent', () => {
    const bike = buildUnlinkedBike(305, [samsRide], { maxRecentDailyDistanceM: 75_000 });

    expect(createPlanner()(bike, MUTED).shownStages).toEqual([]);
  });

  test('a distance backdated to before the viewer’s own is silent', () => {
    const events = [buildRideEvent(getDaysAgo(3)), { ...samsRide, createdAt: getDaysAgo(1) }];

    expect(createPlanner()(buildUnlinkedBike(275, events), MUTED).shownStages).toEqual([]);
  });

  test('a distance is not replayed on a phone that was offline for the whole mute', () => {
    expect(createPlanner()(buildUnlinkedBike(275, [samsRide]), UNMUTED).shownStages).toEqual([]);
  });

  test('the viewer’s own later crossing alerts', () => {
    const bike = buildUnlinkedBike(275, [buildRideEvent(getDaysAgo(6)), samsRide]);

    expect(createPlanner()(bike, MUTED).shownStages).toEqual(['due']);
  });

  test('the viewer’s own earlier crossing alerts when both arrive in one sync', () => {
    const bike = buildUnlinkedBike(350, [samsRide, buildRideEvent(getDaysAgo(8))]);

    expect(createPlanner()(bike, MUTED).shownStages).toEqual(['overdue']);
  });

  test('a time limit reached afterwards alerts', () => {
    const reminders = [buildReminder({ lastDoneAt: getDaysAgo(90) })];
    const bike = buildUnlinkedBike(100, [samsRide], { reminders });

    expect(createPlanner()(bike, MUTED).shownStages).toEqual(['reminder_due']);
  });

  test('fitting a chain that is already due is silent', () => {
    expect(createPlanner()(buildRefittedBike(1000), MUTED).shownStages).toEqual([]);
  });

  test('a fitted chain alerts once Strava rides make it due', () => {
    expect(createPlanner()(buildRefittedBike(1275), MUTED).shownStages).toEqual(['due']);
  });

  test('the viewer’s later change of the interval alerts', () => {
    const planBike = createPlanner();
    const bike = buildUnlinkedBike(240, [samsRide]);
    planBike(bike, MUTED);

    const editedBike = { ...bike, presets: [buildPreset({ intervalM: 250_000 })] };

    expect(planBike(editedBike, MUTED).shownStages).toEqual(['due']);
  });
});

describe('after an unmute', () => {
  test('nothing is replayed', () => {
    const planBike = createPlanner();
    const bike = buildSamsBike(275, { flags: [buildFlag({ receivedAt: getDaysAgo(7) })] });
    planBike(bike, MUTED);

    expect(planBike(bike, UNMUTED).notifications).toEqual([]);
  });

  test('what is ahead is scheduled', () => {
    const planBike = createPlanner();
    planBike(buildSamsBike(200), MUTED);

    expect(planBike(buildSamsBike(200), UNMUTED).schedule).toEqual({ forecast: getDaysAhead(7) });
  });

  test('a later crossing alerts', () => {
    const planBike = createPlanner();
    planBike(buildSamsBike(200), UNMUTED);

    expect(planBike(buildSamsBike(275), UNMUTED).shownStages).toEqual(['due']);
  });
});

describe('on a phone that was offline for the whole mute', () => {
  const listShownStages = (bike) => createPlanner()(bike, UNMUTED).shownStages;

  test('a threshold that Strava rides reached is not replayed', () => {
    expect(listShownStages(buildSamsBike(275))).toEqual([]);
  });

  test('the viewer’s own chain alerts', () => {
    expect(listShownStages(buildRiddenBike(275))).toEqual(['due']);
  });

  test.each([
    ['during', 7, []],
    ['after', 2, ['due']],
  ])('a distance typed %s it (%i days ago) shows %j', (_, dayCount, expectedStages) => {
    expect(
      listShownStages(buildSamsBike(275, { events: [buildRideEvent(getDaysAgo(dayCount))] })),
    ).toEqual(expectedStages);
  });

  test.each([
    ['during', 7, []],
    ['after', 2, ['reminder_due']],
  ])('a time limit reached %s it (%i days ago) shows %j', (_, dayCount, expectedStages) => {
    const reminders = [buildReminder({ lastDoneAt: getDaysAgo(90 + dayCount) })];

    expect(listShownStages(buildSamsBike(0, { reminders }))).toEqual(expectedStages);
  });

  test.each([
    ['before', 12, ['flag']],
    ['during', 7, []],
    ['after', 2, ['flag']],
  ])('a flag raised %s it (%i days ago) shows %j', (_, dayCount, expectedStages) => {
    const flags = [buildFlag({ receivedAt: getDaysAgo(dayCount) })];

    expect(listShownStages(buildSamsBike(0, { flags }))).toEqual(expectedStages);
  });

  test('another person’s flag on the viewer’s bike alerts', () => {
    const flags = [buildFlag({ raisedBy: 'user-jo', receivedAt: getDaysAgo(7) })];

    expect(listShownStages(buildRiddenBike(0, {}, { flags }))).toEqual(['flag']);
  });
});
