import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';

import type { Bike, Chain, Preset } from '@/api/types';
import { t } from '@/i18n';

import {
  findReadyChain,
  forecastDate,
  getDueDistance,
  getExpectedDueDate,
  getNextRideDistance,
  getOverdueDistance,
} from '../chainStatus';
import { formatDistance } from '../units';

import { formatAlertTitle } from './alertTitle';
import { getFireTime, getForecastStart } from './forecastTimes';
import { getCycleKey } from './keys';
import type { AlertCandidate, AlertContext, AlertCycle, AlertText, ChainAlertStage } from './types';

/** Each daily sync postpones the next-ride forecast, so only a phone without one shows it. */
const NEXT_RIDE_FORECAST_MIN_DELAY_HOURS = 48;
const NEXT_RIDE_FORECAST_MIN_LEAD_HOURS = 12;

/** A bike's fitted chain, when it has a preset. */
export interface TrackedChain {
  bike: Bike;
  chain: Chain;
  preset: Preset;
}

export function getChainCycle(tracked: TrackedChain, context: AlertContext): AlertCycle {
  const { bike, chain, preset } = tracked;
  const { nextRideForecastAt, forecastAt } = getForecastTimes(tracked, context);
  const dueDistanceM = getDueDistance(preset);

  function createForecast(stage: ChainAlertStage, scheduledAt: Date | null): AlertCandidate {
    return {
      stage,
      isReached: false,
      scheduledAt,
      getText: () => getText(stage, tracked, context),
    };
  }

  function createThreshold(stage: ChainAlertStage, thresholdM: number): AlertCandidate {
    const isReached = chain.distanceSinceApplyM >= thresholdM;
    return { stage, isReached, scheduledAt: null, getText: () => getText(stage, tracked, context) };
  }

  return {
    key: getCycleKey(chain.id, chain.lastAppliedAt),
    channel: 'chains',
    usedRatio: chain.distanceSinceApplyM / preset.intervalM,
    candidates: [
      createForecast('next_ride_forecast', nextRideForecastAt),
      createForecast('forecast', forecastAt),
      // A stage is reached no later than the one above it.
      createThreshold('next_ride', Math.min(getNextRideDistance(bike, preset), dueDistanceM)),
      createThreshold('due', dueDistanceM),
      createThreshold('overdue', getOverdueDistance(preset)),
    ],
  };
}

function getForecastTimes({ bike, chain, preset }: TrackedChain, context: AlertContext) {
  const startAt = getForecastStart(bike, chain.lastAppliedAt, context);
  const dueDate = getExpectedDueDate(chain, preset, startAt);
  const remainingM = getNextRideDistance(bike, preset) - chain.distanceSinceApplyM;
  const reachedDate = forecastDate(remainingM, chain.rateMPerDay, startAt);
  const nextRideDate =
    reachedDate && max([reachedDate, addHours(startAt, NEXT_RIDE_FORECAST_MIN_DELAY_HOURS)]);

  const forecastAt = getFireTime(dueDate, startAt, context);
  const nextRideAt = getFireTime(nextRideDate, startAt, context);
  // Quiet hours can move both forecasts to the same evening.
  const hasLead = hasMinimumLead(nextRideDate, dueDate) && hasMinimumLead(nextRideAt, forecastAt);
  return { forecastAt, nextRideForecastAt: hasLead ? nextRideAt : null };
}

function hasMinimumLead(earlier: Date | null, later: Date | null): boolean {
  if (!earlier || !later) return false;
  return differenceInHours(later, earlier) >= NEXT_RIDE_FORECAST_MIN_LEAD_HOURS;
}

function getText(
  stage: ChainAlertStage,
  { bike, chain, preset }: TrackedChain,
  context: AlertContext,
): AlertText {
  const { unit } = context.account.user;
  const body = t(`alerts.chain.body.${stage}`, {
    chain: chain.label,
    distance: formatDistance(chain.distanceSinceApplyM, unit),
    remaining: formatDistance(preset.intervalM - chain.distanceSinceApplyM, unit),
    dueDistance: formatDistance(getDueDistance(preset), unit),
    interval: formatDistance(preset.intervalM, unit),
    longestDay: formatDistance(bike.maxRecentDailyDistanceM, unit),
  });
  const readyChain = findReadyChain(bike);
  return {
    title: formatAlertTitle(t(`alerts.chain.headline.${stage}.${chain.kind}`), bike, context),
    body: readyChain
      ? t('alerts.chain.withReadyChain', { body, readyChain: readyChain.label })
      : body,
  };
}
