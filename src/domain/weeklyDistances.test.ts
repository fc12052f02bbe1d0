import { NOW } from '@test/factories';

import { getFirstWeekStart, sumWeeklyDistances } from './weeklyDistances';

function listDistances(rides) {
  return sumWeeklyDistances(rides, NOW).map(({ distanceM }) => distanceM);
}

test('the first week starts on Monday at local midnight, across a clock change', () => {
  expect(getFirstWeekStart(NOW)).toEqual(new Date('2026-10-19T00:00:00+02:00'));
});

test('weeks without rides are kept, at 0', () => {
  expect(listDistances([])).toEqual(Array(12).fill(0));
});

test('rides are summed by the week of the viewer’s time zone', () => {
  const rides = [
    { startAt: '2027-01-06T10:00:00+01:00', distanceM: 5_000 },
    { startAt: '2027-01-04T00:30:00+01:00', distanceM: 20_000 },
    { startAt: '2027-01-03T23:30:00+01:00', distanceM: 70_000 },
  ];

  expect(listDistances(rides).slice(-2)).toEqual([70_000, 25_000]);
});
