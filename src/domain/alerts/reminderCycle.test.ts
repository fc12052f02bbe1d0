import { buildRiddenBike, createPlanner, getDaysAhead } from '@test/alertPlanner';
import { buildReminder, getDaysAgo } from '@test/factories';

/** Brake pads, due at 500 km or 90 days, last done 10 days ago. */
function buildReminderBike(reminder = {}, bike = {}, chain = {}) {
  return buildRiddenBike(0, chain, { reminders: [buildReminder(reminder)], ...bike });
}

const DUE_MORNING = new Date('2027-03-29T08:00+02:00');

test('a time limit is scheduled for 08:00 on its day, with no rides', () => {
  expect(createPlanner()(buildReminderBike({ label: 'Front' })).notifications).toMatchObject([
    {
      fireAtMs: DUE_MORNING.getTime(),
      title: 'Brake pads · Front due: Road Bike',
      body: 'It has been 90 days since this was last done.',
      target: { tab: 'Reminders' },
    },
  ]);
});

test('a time limit that fired with the app closed is not shown again', () => {
  const planBike = createPlanner(buildReminderBike());

  expect(planBike(buildReminderBike(), { now: getDaysAhead(85) }).notifications).toEqual([]);
});

test('a time limit that is already reached is shown at once', () => {
  const bike = buildReminderBike({ days: 60, lastDoneAt: getDaysAgo(61) });

  expect(createPlanner()(bike).shownStages).toEqual(['reminder_due']);
});

test('a reached distance limit is shown at once, in place of the time limit', () => {
  const planBike = createPlanner(buildReminderBike());

  expect(planBike(buildReminderBike({ distanceSinceDoneM: 510_000 })).notifications).toMatchObject([
    { fireAtMs: null, body: 'It has been 510 km since this was last done.' },
  ]);
});

test('extending a limit that has fired schedules it again', () => {
  const planBike = createPlanner(buildReminderBike({ days: 20 }));

  expect(planBike(buildReminderBike(), { now: getDaysAhead(15) }).schedule).toEqual({
    reminder_due: DUE_MORNING,
  });
});

test('the forecast is scheduled for when the rate reaches the distance limit', () => {
  const bike = buildReminderBike({ distanceSinceDoneM: 400_000 }, { rateMPerDay: 10_000 });

  expect(createPlanner()(bike).schedule).toEqual({
    reminder_forecast: getDaysAhead(10),
    reminder_due: DUE_MORNING,
  });
});

test('the forecast is absent when the time limit comes first', () => {
  expect(createPlanner()(buildReminderBike({}, { rateMPerDay: 1_000 })).schedule).toEqual({
    reminder_due: DUE_MORNING,
  });
});

test('a distance limit that is switched off never alerts', () => {
  const bike = buildReminderBike(
    { useDistance: false, distanceSinceDoneM: 900_000 },
    { rateMPerDay: 10_000 },
  );

  expect(createPlanner()(bike).notifications).toMatchObject([{ fireAtMs: DUE_MORNING.getTime() }]);
});

test('a time limit that is switched off never alerts', () => {
  expect(createPlanner()(buildReminderBike({ useTime: false, days: 5 })).notifications).toEqual([]);
});

describe('degrease', () => {
  const DUE_DEGREASE = { type: 'degrease', distanceSinceDoneM: 600_000 };

  test('a paused reminder never alerts', () => {
    expect(
      createPlanner()(buildReminderBike({ ...DUE_DEGREASE, isPaused: true })).notifications,
    ).toEqual([]);
  });

  test('two chains degreased at the same time each alert', () => {
    const planBike = createPlanner();
    planBike(buildReminderBike(DUE_DEGREASE, {}, { id: 'chain-a', kind: 'oil' }));

    const { shownStages } = planBike(
      buildReminderBike(DUE_DEGREASE, {}, { id: 'chain-b', kind: 'oil' }),
    );

    expect(shownStages).toEqual(['reminder_due']);
  });
});
