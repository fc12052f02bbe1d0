import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatShortDate } from '@/domain/dates';
import { t } from '@/i18n';

export function describeLastSync(syncedAt: string, now: Date): string {
  const ageMinutes = differenceInMinutes(now, syncedAt);
  if (ageMinutes < 1) return t('garage.sync.justNow');
  if (ageMinutes < minutesInHour) return t('garage.sync.minutesAgo', { count: ageMinutes });
  if (ageMinutes < minutesInDay) {
    return t('garage.sync.hoursAgo', { count: differenceInHours(now, syncedAt) });
  }
  return t('garage.sync.onDate', { date: formatShortDate(syncedAt, now) });
}
