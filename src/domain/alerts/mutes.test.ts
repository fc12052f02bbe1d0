import { buildRiddenBike, createPlanner, getDaysAhead } from '@test/alertPlanner';
import {
  buildAccount,
  buildEvent,
  buildFlag,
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

function buildRideEvent(at) {
  return buildEvent({
    kind: 'ride',
    at,
    distanceM: 75_000,
    prevCounters: { fittedChainId: 'chain-a' },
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
