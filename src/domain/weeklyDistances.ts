import { addWeeks } from 'date-fns/addWeeks';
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
  const distancesByWeekStart = new Map<number, number>();
  for (const { startAt, distanceM } of rides) {
    const weekStart = startOfISOWeek(startAt).getTime();
    distancesByWeekStart.set(weekStart, (distancesByWeekStart.get(weekStart) ?? 0) + distanceM);
  }
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const startsAt = addWeeks(getFirstWeekStart(now), index);
    return { startsAt, distanceM: distancesByWeekStart.get(startsAt.getTime()) ?? 0 };
  });
}

export function sumRideDistances(rides: Ride[]): number {
  return rides.reduce((sumM, ride) => sumM + ride.distanceM, 0);
}
