import { max } from 'date-fns/max';

import type { Bike } from '@/api/types';

import { moveOutOfQuietHours } from './quietHours';
import type { AlertContext } from './types';

/**
 * Returns when a counter was last known to be right: at the latest sync, or at a later log. A
 * forecast counted from the present would be postponed by every replan made without a connection.
 */
export function getForecastStart(bike: Bike, resetAt: string | null, context: AlertContext): Date {
  const fittedAt = bike.events.find(({ kind }) => kind === 'fit')?.at;
  return max([context.syncedAt, resetAt ?? 0, bike.lastDistanceEntryAt ?? 0, fittedAt ?? 0]);
}

/** Returns the fire time of an alert for `date`, as planned at `plannedAt`. */
export function getFireTime(
  date: Date | null,
  plannedAt: Date,
  context: AlertContext,
): Date | null {
  return date && context.useQuietHours ? moveOutOfQuietHours(date, plannedAt) : date;
}
