import { NOW } from '@test/factories';

import {
  BACKDATED_HOURS,
  combineDayAndTime,
  formatDay,
  formatShortDate,
  getDefaultInstant,
} from './dates';

const EARLIER_DAY = new Date(2027, 0, 5, 9, 30);

test('an entry for today defaults to now', () => {
  expect(getDefaultInstant(new Date(2027, 0, 8), BACKDATED_HOURS.service, NOW)).toBeNull();
});

test('a distance on an earlier day defaults to 12:00', () => {
  expect(getDefaultInstant(EARLIER_DAY, BACKDATED_HOURS.distance, NOW)).toEqual(
    new Date(2027, 0, 5, 12),
  );
});

test('a service on an earlier day defaults to 20:00', () => {
  expect(getDefaultInstant(EARLIER_DAY, BACKDATED_HOURS.service, NOW)).toEqual(
    new Date(2027, 0, 5, 20),
  );
});

test('a time later today is clamped to now', () => {
  expect(combineDayAndTime(NOW, new Date(2027, 0, 8, 23), NOW)).toEqual(NOW);
});

test('a recent date of last year is shown without its year', () => {
  expect(formatShortDate(new Date(2026, 11, 29), NOW)).toBe('29 Dec');
  expect(formatDay(new Date(2026, 11, 29), NOW)).toBe('Tue 29 December');
});

test('a date of another year over 180 days away is shown with its year', () => {
  expect(formatShortDate(new Date(2026, 5, 1), NOW)).toBe('1 Jun 2026');
  expect(formatDay(new Date(2026, 5, 1), NOW)).toBe('Mon 1 Jun 2026');
});
