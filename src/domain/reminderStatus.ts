import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Bike, Reminder } from '@/api/types';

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
      ? { used: reminder.distanceSinceDoneM, limit: distanceM }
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

function getUsedRatio(progress: LimitProgress | null): number {
  return progress ? progress.used / progress.limit : 0;
}
