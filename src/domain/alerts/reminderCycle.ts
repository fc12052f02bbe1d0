import { setHours } from 'date-fns/setHours';

import type { Bike, Reminder } from '@/api/types';
import { t } from '@/i18n';

import { formatReminderName } from '../displayNames';
import {
  findReminderChain,
  getExpectedReminderDate,
  getReminderDueDay,
  getReminderStatus,
  type ReminderStatus,
} from '../reminderStatus';
import { formatDistance } from '../units';

import { formatAlertTitle } from './alertTitle';
import { getFireTime, getForecastStart } from './forecastTimes';
import { getCycleKey } from './keys';
import { QUIET_END_HOUR } from './quietHours';
import type { AlertCandidate, AlertContext, AlertCycle } from './types';

export function getReminderCycle(
  bike: Bike,
  reminder: Reminder,
  context: AlertContext,
): AlertCycle {
  // A degrease reminder follows the fitted chain, and has a cycle for each chain.
  const chain = findReminderChain(bike, reminder.type);
  const status = getReminderStatus(reminder, context.now);
  const dueDay = getReminderDueDay(reminder);

  function formatTitle(headlineKey: 'forecastHeadline' | 'dueHeadline'): string {
    const name = formatReminderName(reminder.type, reminder.label);
    return formatAlertTitle(t(`alerts.reminder.${headlineKey}`, { reminder: name }), bike, context);
  }

  const forecast: AlertCandidate = {
    stage: 'reminder_forecast',
    isReached: false,
    scheduledAt: getForecastTime(bike, reminder, context),
    getText: () => ({
      title: formatTitle('forecastHeadline'),
      body: t('alerts.reminder.forecastBody', {
        distance: formatDistance(reminder.distanceM ?? 0, context.account.user.unit),
      }),
    }),
  };
  const due: AlertCandidate = {
    stage: 'reminder_due',
    isReached: status.isDue,
    scheduledAt: dueDay && setHours(dueDay, QUIET_END_HOUR),
    getText: () => ({
      title: formatTitle('dueHeadline'),
      body: formatDueBody(status, context),
    }),
  };
  return {
    key: getCycleKey(chain ? `${reminder.id}+${chain.id}` : reminder.id, reminder.lastDoneAt),
    channel: 'reminders',
    candidates: [forecast, due],
  };
}

function getForecastTime(bike: Bike, reminder: Reminder, context: AlertContext): Date | null {
  const startAt = getForecastStart(bike, reminder.lastDoneAt, context);
  const expected = getExpectedReminderDate(bike, reminder, startAt);
  return expected?.isEstimate ? getFireTime(expected.date, startAt, context) : null;
}

function formatDueBody({ distance, time }: ReminderStatus, { account }: AlertContext): string {
  if (distance && distance.used >= distance.limit) {
    return t('alerts.reminder.distanceBody', {
      distance: formatDistance(distance.used, account.user.unit),
    });
  }
  // A scheduled alert is read on the day of the limit.
  return t('alerts.reminder.timeBody', { count: time ? Math.max(time.used, time.limit) : 0 });
}
