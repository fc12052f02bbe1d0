import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { min } from 'date-fns/min';
import { set } from 'date-fns/set';

import { t } from '@/i18n';

type Instant = Date | string;

/** On an earlier day a distance precedes a service, so that day's ride comes before its wax. */
export const BACKDATED_HOURS = { distance: 12, service: 20 } as const;

const MAX_DAYS_WITHOUT_YEAR = 180;

/** "29 Dec", with the year when it is not implied. */
export function formatShortDate(date: Instant, now: Date): string {
  return format(date, isYearImplied(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday" or "Sat 2 January". */
export function formatDay(date: Instant, now: Date): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return t('common.date.today');
  if (ageDays === 1) return t('common.date.yesterday');
  return format(date, isYearImplied(date, now) ? 'EEE d MMMM' : 'EEE d MMM yyyy');
}

function isYearImplied(date: Instant, now: Date): boolean {
  const dayCount = Math.abs(differenceInCalendarDays(now, date));
  return isSameYear(date, now) || dayCount <= MAX_DAYS_WITHOUT_YEAR;
}

export function formatTime(date: Instant): string {
  return format(date, 'HH:mm');
}

/** Returns the default instant of an entry on `day`; null means now. */
export function getDefaultInstant(day: Date, backdatedHour: number, now: Date): Date | null {
  if (isSameDay(day, now) || day > now) return null;
  return set(day, { hours: backdatedHour, minutes: 0, seconds: 0, milliseconds: 0 });
}

/** Returns `day` at the clock time of `time`, but never later than `now`. */
export function combineDayAndTime(day: Date, time: Date, now: Date): Date {
  const clockTime = {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  };
  return min([set(day, clockTime), now]);
}
