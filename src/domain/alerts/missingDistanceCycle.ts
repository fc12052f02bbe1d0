import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';

import type { Bike } from '@/api/types';
import { t } from '@/i18n';

import { formatAlertTitle } from './alertTitle';
import type { TrackedChain } from './chainCycle';
import { getFireTime } from './forecastTimes';
import { getCycleKey } from './keys';
import type { AlertCandidate, AlertContext, AlertCycle } from './types';

const MISSING_DISTANCE_DAYS = 21;

/** For an unlinked bike, whose chain never warns unless someone types its distance. */
export function getMissingDistanceCycle(
  { bike, chain }: TrackedChain,
  context: AlertContext,
): AlertCycle {
  const missingAt = getMissingDate(bike);
  const candidate: AlertCandidate = {
    stage: 'missing_distance',
    isReached: missingAt <= context.now,
    scheduledAt: getFireTime(missingAt, context.now, context),
    getText: () => ({
      title: formatAlertTitle(t('alerts.missingDistance.headline'), bike, context),
      body: t(`alerts.missingDistance.body.${chain.kind}`, { dayCount: MISSING_DISTANCE_DAYS }),
    }),
  };
  return {
    key: getCycleKey(bike.id, bike.lastDistanceEntryAt),
    channel: 'chains',
    candidates: [candidate],
  };
}

function getMissingDate(bike: Bike): Date {
  const missingAt = addDays(bike.lastDistanceEntryAt ?? bike.createdAt, MISSING_DISTANCE_DAYS);
  // An entry backdated by more than the whole period would otherwise alert as it is saved.
  const savedAt = bike.events.find(({ kind }) => kind === 'ride')?.createdAt;
  return savedAt && isAfter(savedAt, missingAt)
    ? addDays(savedAt, MISSING_DISTANCE_DAYS)
    : missingAt;
}
