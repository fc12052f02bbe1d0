import { buildRiddenBike, createPlanner } from '@test/alertPlanner';
import {
  ALEX,
  buildAccount,
  buildChain,
  buildEvent,
  buildFlag,
  buildMember,
  buildPendingWrite,
  buildPreset,
  buildReminder,
  getDaysAgo,
  SAM,
} from '@test/factories';

const MUTE = { mutedUserId: SAM.id, since: getDaysAgo(10) };
const MUTED = { account: buildAccount({ mutes: [{ ...MUTE, endedAt: null }] }) };
const UNMUTED = { account: buildAccount({ mutes: [{ ...MUTE, endedAt: getDaysAgo(0) }] }) };

/** Alex's linked bike, on which Sam is a helper. `events` are newest first. */
function buildHelpedBike(distanceKm, events = [], bike = {}) {
  const lastAppliedAt = events.find(({ kind }) => kind === 'wax')?.at ?? null;
  const members = [buildMember(ALEX, 'owner'), buildMember(SAM, 'helper')];
  return buildRiddenBike(
    distanceKm,
    { lastAppliedAt },
    { odometerM: 1_000_000, members, events, ...bike },
  );
}

const buildSamsEvent = (kind, event = {}) =>
  buildEvent({ id: `sams-${kind}`, kind, actorId: SAM.id, ...event });

/** Plans `previousBike` during the mute, and returns the stages that `bike` then shows. */
function listShownStages(previousBike, bike, input = {}) {
  const planBike = createPlanner(null);
  planBike(previousBike, MUTED);
  return planBike(bike, { ...MUTED, ...input }).shownStages;
}

const waxedBike = buildHelpedBike(20, [buildSamsEvent('wax')]);

describe('no alert is shown when a muted helper', () => {
  test('removes their wax', () => {
    expect(listShownStages(waxedBike, buildHelpedBike(280))).toEqual([]);
  });

  test('removes their wax, and the same sync ends the mute', () => {
    expect(listShownStages(waxedBike, buildHelpedBike(280), UNMUTED)).toEqual([]);
  });

  test('removes their check', () => {
    const checkedBike = buildHelpedBike(0, [buildSamsEvent('check')], {
      reminders: [buildReminder({ lastDoneAt: getDaysAgo(1) })],
    });
    const reminders = [buildReminder({ lastDoneAt: getDaysAgo(90) })];

    expect(listShownStages(checkedBike, buildHelpedBike(0, [], { reminders }))).toEqual([]);
  });

  test('removes their resolve of another person’s flag', () => {
    const resolvedBike = buildHelpedBike(0, [buildSamsEvent('resolve', { flagId: 'flag-1' })]);
    const flags = [buildFlag({ id: 'flag-1', raisedBy: 'user-jo' })];

    expect(listShownStages(resolvedBike, buildHelpedBike(0, [], { flags }))).toEqual([]);
  });

  test('removes the only recent distance entry', () => {
    const ride = buildSamsEvent('ride', { distanceM: 20_000 });
    const riddenBike = buildHelpedBike(20, [ride], {
      stravaLinkStatus: 'none',
      odometerM: 1_020_000,
      lastDistanceEntryAt: ride.at,
    });
    const bike = buildHelpedBike(0, [], { stravaLinkStatus: 'none' });

    expect(listShownStages(riddenBike, bike)).toEqual([]);
  });

  test('logs a wax dated 280 km ago', () => {
    const wax = buildSamsEvent('wax', { at: getDaysAgo(9), odometerM: 720_000 });

    expect(listShownStages(buildHelpedBike(400), buildHelpedBike(280, [wax]))).toEqual([]);
  });

  test('sets a shorter preset', () => {
    const presets = [buildPreset({ intervalM: 150_000 })];
    const bike = buildHelpedBike(140, [buildSamsEvent('set_preset')], { presets });

    expect(listShownStages(buildHelpedBike(140), bike)).toEqual([]);
  });
});

describe('in the same sync as a muted helper’s entry, an alert is shown for', () => {
  const measurement = buildSamsEvent('measure_wear');

  test('a Strava ride', () => {
    const bike = buildHelpedBike(280, [measurement], { odometerM: 1_020_000 });

    expect(listShownStages(buildHelpedBike(260), bike)).toEqual(['due']);
  });

  test('a Strava ride that becomes the longest recent day', () => {
    const bike = buildHelpedBike(260, [measurement], {
      odometerM: 1_100_000,
      maxRecentDailyDistanceM: 150_000,
    });

    expect(listShownStages(buildHelpedBike(160), bike)).toEqual(['next_ride']);
  });

  test('another person’s flag', () => {
    const bike = buildHelpedBike(0, [measurement], { flags: [buildFlag({ raisedBy: 'user-jo' })] });

    expect(listShownStages(buildHelpedBike(0), bike)).toEqual(['flag']);
  });

  test('a due chain that another person fits', () => {
    const fit = buildEvent({ kind: 'fit', prevCounters: { fittedChainId: 'chain-b' } });
    const previousBike = buildHelpedBike(0, [], { chains: [buildChain({ id: 'chain-b' })] });
    const bike = buildHelpedBike(280, [fit, measurement]);
    bike.chains.push(buildChain({ id: 'chain-b', state: 'shelf' }));

    expect(listShownStages(previousBike, bike)).toEqual(['due']);
  });

  test('a time limit that was scheduled', () => {
    const reminders = [buildReminder({ lastDoneAt: getDaysAgo(89) })];

    const shownStages = listShownStages(
      buildHelpedBike(0, [], { reminders }),
      buildHelpedBike(0, [measurement], { reminders }),
      { now: new Date('2027-01-09T07:00+01:00') },
    );

    expect(shownStages).toEqual(['reminder_due']);
  });
});

test('the viewer’s own removal of a muted helper’s wax alerts', () => {
  const pendingWrites = [
    buildPendingWrite({ type: 'remove_event', bikeId: 'bike-1', eventId: 'sams-wax' }),
  ];

  expect(listShownStages(waxedBike, buildHelpedBike(280), { pendingWrites })).toEqual(['due']);
});

test('a removal after the unmute alerts', () => {
  const planBike = createPlanner(null);
  planBike(waxedBike, UNMUTED);

  expect(planBike(buildHelpedBike(280), UNMUTED).shownStages).toEqual(['due']);
});

test('an entry that leaves the cached page is not a removal', () => {
  const previousBike = buildHelpedBike(240, [buildSamsEvent('check', { at: getDaysAgo(5) })]);
  const bike = buildHelpedBike(240, [buildEvent({ kind: 'check' })], {
    hasOlderEvents: true,
    presets: [buildPreset({ intervalM: 250_000 })],
  });

  expect(listShownStages(previousBike, bike)).toEqual(['due']);
});
