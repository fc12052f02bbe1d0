import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

export const QUIET_END_HOUR = 8;
const QUIET_START_HOUR = 21;
const EVENING_HOUR = 19;

/** Returns the next 08:00 for an instant between 21:00 and 08:00 local time, and otherwise null. */
export function getQuietHoursEnd(instant: Date): Date | null {
  const hour = instant.getHours();
  if (hour >= QUIET_END_HOUR && hour < QUIET_START_HOUR) return null;
  const endDay = addDays(startOfDay(instant), hour >= QUIET_START_HOUR ? 1 : 0);
  return setHours(endDay, QUIET_END_HOUR);
}

/** Moves a time in quiet hours to the 19:00 before it, or to 08:00 if that is not after `now`. */
export function moveOutOfQuietHours(fireAt: Date, now: Date): Date {
  const morning = getQuietHoursEnd(fireAt);
  if (!morning) return fireAt;
  const evening = setHours(addDays(morning, -1), EVENING_HOUR);
  return evening > now ? evening : morning;
}
