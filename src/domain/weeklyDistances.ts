import { addWeeks } from 'date-fns/addWeeks';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Schemas } from '@/api/types';

const WEEK_COUNT = 12;

type Ride = Schemas['Ride'];

export interface WeeklyDistance {
  startsAt: Date;
  distanceM: number;
}

/** Monday 00:00, in the viewer's time zone, of the earliest of the last 12 weeks. */
export function getFirstWeekStart(now: Date): Date {
  return addWeeks(startOfISOWeek(now), 1 - WEEK_COUNT);
}

/** The last 12 weeks, oldest first and ending with the current one. */
export function sumWeeklyDistances(rides: Ride[], now: Date): WeeklyDistance[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const startsAt = addWeeks(getFirstWeekStart(now), index);
    const weekRides = rides.filter((ride) => isSameISOWeek(ride.startAt, startsAt));
    return { startsAt, distanceM: sumRideDistances(weekRides) };
  });
}

export function sumRideDistances(rides: Ride[]): number {
  return rides.reduce((sumM, ride) => sumM + ride.distanceM, 0);
}
