import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

/** Returns the ISO timestamp of a local time of day, `daysAgo` days before today. */
export function getPastTimestamp(daysAgo: number, hours = 12, minutes = 0): string {
  return set(subDays(Date.now(), daysAgo), {
    hours,
    minutes,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}
