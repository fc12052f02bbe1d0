import { isSameDay } from 'date-fns/isSameDay';

import type { Bike, DistanceUnit, Reminder } from '@/api/types';
import { findFittedChain } from '@/domain/chainStatus';
import { formatShortDate } from '@/domain/dates';
import type { ReminderLimits } from '@/domain/reminderDefaults';
import {
  findReminderChain,
  getExpectedReminderDate,
  getReminderDueDay,
  getReminderStatus,
  getUsedRatio,
} from '@/domain/reminderStatus';
import { formatDistance } from '@/domain/units';
import { t } from '@/i18n';

/** "Every 500 km or 90 days". */
export function describeLimits(limits: ReminderLimits, unit: DistanceUnit): string {
  const distanceM = limits.useDistance ? limits.distanceM : null;
  const dayCount = limits.useTime ? limits.days : null;
  return t('reminders.limit.every', {
    amount: formatAmounts(distanceM ?? 0, dayCount ?? 0, unit, 'either'),
  });
}

/** "90 km or 72 days left", or once due only the limits that are exceeded: "200 km over". */
export function describeRemaining(reminder: Reminder, unit: DistanceUnit, now: Date): string {
  const { distance, time, isDue } = getReminderStatus(reminder, now);
  const remainingM = distance ? distance.limit - distance.used : 0;
  const remainingDays = time ? time.limit - time.used : 0;
  if (!isDue) {
    const amount = formatAmounts(remainingM, remainingDays, unit, 'either');
    return t('reminders.limit.left', { amount });
  }
  const amount = formatAmounts(-remainingM, -remainingDays, unit, 'both');
  return amount ? t('reminders.limit.over', { amount }) : t('reminders.limit.reached');
}

/**
 * "Due around 19 Jan", "Due on 30 Apr" or "Due since 7 Jan"; null when no date is known. A time
 * limit reads "Due by 30 Apr" when the distance limit could come first.
 */
export function describeDueDate(bike: Bike, reminder: Reminder, now: Date): string | null {
  const expected = getExpectedReminderDate(bike, reminder, now);
  if (!expected) return describeDueSince(reminder, now);
  const date = formatShortDate(expected.date, now);
  if (!expected.isEstimate) {
    return t(reminder.useDistance ? 'reminders.date.dueBy' : 'reminders.date.dueOn', { date });
  }
  return isSameDay(expected.date, now)
    ? t('reminders.date.dueAroundToday')
    : t('reminders.date.dueAround', { date });
}

export function describeLastDone(bike: Bike, { type, lastDoneAt }: Reminder, now: Date): string {
  // Without a logged or entered degrease, `lastDoneAt` is only the date the chain was added.
  if (lastDoneAt === findReminderChain(bike, type)?.createdAt) return t('reminders.date.notLogged');
  return isSameDay(lastDoneAt, now)
    ? t('reminders.date.lastDoneToday')
    : t('reminders.date.lastDone', { date: formatShortDate(lastDoneAt, now) });
}

export function describePauseReason(bike: Bike): string {
  const chain = findFittedChain(bike);
  return chain
    ? t('reminders.paused.waxedChain', { chain: chain.label })
    : t('reminders.paused.noChain');
}

/** The day on which a distance limit was reached is unknown, so only a time limit gives a date. */
function describeDueSince(reminder: Reminder, now: Date): string | null {
  const { distance, isDue } = getReminderStatus(reminder, now);
  const dueDay = getReminderDueDay(reminder);
  if (!isDue || !dueDay || getUsedRatio(distance) >= 1) return null;
  return t('reminders.date.dueSince', { date: formatShortDate(dueDay, now) });
}

/** Joins the amounts that are above 0. Returns an empty string when neither is. */
function formatAmounts(
  distanceM: number,
  dayCount: number,
  unit: DistanceUnit,
  conjunction: 'either' | 'both',
): string {
  const distance = distanceM > 0 ? formatDistance(distanceM, unit) : '';
  const time = dayCount > 0 ? t('reminders.dayCount', { count: dayCount }) : '';
  return distance && time
    ? t(`reminders.limit.${conjunction}`, { distance, time })
    : distance || time;
}
