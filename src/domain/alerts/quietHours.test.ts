import { buildRiddenBike, createPlanner } from '@test/alertPlanner';

import { moveOutOfQuietHours } from './quietHours';

const NIGHT = new Date('2027-01-08T23:30+01:00');
const MORNING = new Date('2027-01-09T08:00+01:00');

test.each([
  ['2027-01-20T03:00+01:00', '2027-01-19T19:00+01:00'],
  ['2027-01-20T07:59+01:00', '2027-01-19T19:00+01:00'],
  ['2027-01-20T08:00+01:00', '2027-01-20T08:00+01:00'],
  ['2027-01-20T20:59+01:00', '2027-01-20T20:59+01:00'],
  ['2027-01-20T21:00+01:00', '2027-01-20T19:00+01:00'],
  // The clocks change in these two nights.
  ['2027-03-28T03:00+02:00', '2027-03-27T19:00+01:00'],
  ['2027-10-31T03:00+01:00', '2027-10-30T19:00+02:00'],
])('an alert for %s fires at %s', (fireAt, expected) => {
  expect(moveOutOfQuietHours(new Date(fireAt), NIGHT)).toEqual(new Date(expected));
});

test('an alert moves to 08:00 once 19:00 has passed', () => {
  expect(moveOutOfQuietHours(new Date('2027-01-09T03:00+01:00'), NIGHT)).toEqual(MORNING);
});

test('a forecast at 03:00 is scheduled for 19:00 the evening before, across a clock change', () => {
  const now = new Date('2027-03-21T02:00+01:00');

  const { schedule } = createPlanner()(buildRiddenBike(200, { rateMPerDay: 10_000 }), { now });

  expect(schedule).toEqual({ forecast: new Date('2027-03-27T19:00+01:00') });
});

describe('an alert found in the background at night', () => {
  function planAtNight() {
    const planBike = createPlanner();
    return {
      planBike,
      nightPlan: planBike(buildRiddenBike(275), { now: NIGHT, isAppActive: false }),
    };
  }

  test('waits until 08:00', () => {
    expect(planAtNight().nightPlan).toMatchObject({ shownStages: [], schedule: { due: MORNING } });
  });

  test('is shown at once if the app is opened first', () => {
    expect(planAtNight().planBike(buildRiddenBike(275), { now: NIGHT }).shownStages).toEqual([
      'due',
    ]);
  });

  test('is replaced by a higher stage', () => {
    const { schedule } = planAtNight().planBike(buildRiddenBike(320), {
      now: NIGHT,
      isAppActive: false,
    });

    expect(schedule).toEqual({ overdue: MORNING });
  });

  test('is not repeated after 08:00', () => {
    expect(planAtNight().planBike(buildRiddenBike(275), { now: MORNING }).notifications).toEqual(
      [],
    );
  });
});
