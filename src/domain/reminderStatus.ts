import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Bike, Chain, Reminder, ReminderType } from '@/api/types';

import { findFittedChain, forecastDate } from './chainStatus';
import { getLimitTolerance } from './limitTolerance';
import { MIN_DISPLAYED_DISTANCE_M } from './units';

/** Metres for a distance limit, calendar days for a time limit. */
export interface LimitProgress {
  used: number;
  limit: number;
}

export interface ReminderStatus {
  /** Null when that limit is switched off. */
  distance: LimitProgress | null;
  time: LimitProgress | null;
  /** The larger used fraction of the enabled limits; 0 while paused. */
  usedRatio: number;
  isDue: boolean;
}

export function getReminderStatus(reminder: Reminder, now: Date): ReminderStatus {
  const { useDistance, distanceM, useTime, days } = reminder;
  const elapsedDays = Math.max(0, differenceInCalendarDays(now, reminder.lastDoneAt));
  const distance =
    useDistance && distanceM !== null
      ? getDistanceProgress(reminder.distanceSinceDoneM, distanceM)
      : null;
  const time = useTime && days !== null ? { used: elapsedDays, limit: days } : null;
  const usedRatio = reminder.isPaused ? 0 : Math.max(getUsedRatio(distance), getUsedRatio(time));
  return { distance, time, usedRatio, isDue: usedRatio >= 1 };
}

/** The start of the day, in the viewer's time zone, on which the time limit is reached. */
export function getReminderDueDay(reminder: Reminder): Date | null {
  if (!reminder.useTime || reminder.days === null) return null;
  return addDays(startOfDay(reminder.lastDoneAt), reminder.days);
}

export function listDueReminders(bike: Bike, now: Date): Reminder[] {
  return bike.reminders.filter((reminder) => getReminderStatus(reminder, now).isDue);
}

/** Most used limit first, paused reminders last. Equal reminders keep their order. */
export function sortRemindersByUrgency(reminders: Reminder[], now: Date): Reminder[] {
  return reminders
    .map((reminder) => ({ reminder, usedRatio: getReminderStatus(reminder, now).usedRatio }))
    .sort(
      (a, b) =>
        Number(a.reminder.isPaused) - Number(b.reminder.isPaused) || b.usedRatio - a.usedRatio,
    )
    .map(({ reminder }) => reminder);
}

/** The chain that a reminder of `type` reads: the fitted oiled one, for `degrease` only. */
export function findReminderChain(bike: Bike, type: ReminderType): Chain | undefined {
  const chain = findFittedChain(bike);
  return type === 'degrease' && chain?.kind === 'oil' ? chain : undefined;
}

export interface ExpectedDueDate {
  date: Date;
  /** True when `date` comes from the riding rate, false when it is the time limit's day. */
  isEstimate: boolean;
}

/** When the first limit will be reached; null while due or paused, or if none ever will be. */
export function getExpectedReminderDate(
  bike: Bike,
  reminder: Reminder,
  now: Date,
): ExpectedDueDate | null {
  const { distance, isDue } = getReminderStatus(reminder, now);
  if (isDue || reminder.isPaused) return null;
  const { rateMPerDay } = findReminderChain(bike, reminder.type) ?? bike;
  const estimate = distance && forecastDate(distance.limit - distance.used, rateMPerDay, now);
  const dueDay = getReminderDueDay(reminder);
  if (estimate && (!dueDay || estimate < dueDay)) return { date: estimate, isEstimate: true };
  return dueDay && { date: dueDay, isEstimate: false };
}

export function getUsedRatio(progress: LimitProgress | null): number {
  return progress ? progress.used / progress.limit : 0;
}

function getDistanceProgress(usedM: number, limitM: number): LimitProgress {
  const isReached = usedM >= limitM - getLimitTolerance(limitM);
  // A smaller excess would read "0 km over".
  const isExceeded = usedM >= limitM + MIN_DISPLAYED_DISTANCE_M;
  return { used: isReached && !isExceeded ? limitM : usedM, limit: limitM };
}
