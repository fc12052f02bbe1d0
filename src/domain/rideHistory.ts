import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';

import type { Bike } from '@/api/types';

/** How far back the server lists Strava rides when a bike is imported. */
const IMPORT_HISTORY_DAYS = 35;

/** The instant before which the server has no rides of `bike`. */
export function getRideHistoryStart(bike: Bike): Date {
  // A linked bike with typed distances was linked after its creation, which imports no older rides.
  const isImported = bike.stravaLinkStatus !== 'none' && bike.lastDistanceEntryAt === null;
  if (isImported) return subDays(bike.createdAt, IMPORT_HISTORY_DAYS);
  const rideDates = bike.events.filter(({ kind }) => kind === 'ride').map(({ at }) => at);
  return min([bike.createdAt, ...rideDates]);
}
