import { millisecondsInDay } from 'date-fns/constants';

import type { Bike, Chain, Preset } from '@/api/types';

import { isChainWornOut } from './chainWear';
import { getLimitTolerance } from './limitTolerance';

const NEXT_RIDE_MIN_PERCENT = 50;
const DUE_PERCENT = 90;
const OVERDUE_PERCENT = 100;
const QUICK_LINK_WARNING_SPLITS = 5;
/** A rate this low gives a date too distant to mean anything. */
const MAX_FORECAST_DAYS = 3650;

type FittedChainStatus = 'no_preset' | 'on_track' | 'due' | 'overdue';
export type ChainStatus = FittedChainStatus | 'ready' | 'used' | 'retired';

export function findFittedChain(bike: Bike): Chain | undefined {
  return bike.chains.find((chain) => chain.state === 'fitted');
}

export function findChainPreset(bike: Bike, chain: Chain): Preset | undefined {
  return bike.presets.find((preset) => preset.id === chain.presetId);
}

/**
 * The shelf chain to fit next: not worn out, least ridden since its application, then least ridden
 * in total, which keeps wear even across a rotation.
 */
export function findNextChain(bike: Bike): Chain | undefined {
  return bike.chains
    .filter((chain) => chain.state === 'shelf')
    .sort(
      (a, b) =>
        Number(isChainWornOut(a)) - Number(isChainWornOut(b)) ||
        a.distanceSinceApplyM - b.distanceSinceApplyM ||
        a.totalDistanceM - b.totalDistanceM,
    )[0];
}

/** The next chain, if it can be fitted as it is. */
export function findReadyChain(bike: Bike): Chain | undefined {
  const chain = findNextChain(bike);
  return chain && isChainReady(chain) && !isChainWornOut(chain) ? chain : undefined;
}

/** Ready chains first, each group oldest first. */
export function listShelfChains(bike: Bike): Chain[] {
  const shelfChains = bike.chains.filter((chain) => chain.state === 'shelf');
  return [
    ...shelfChains.filter(isChainReady),
    ...shelfChains.filter((chain) => !isChainReady(chain)),
  ];
}

/** A chain with nothing to keep is deleted instead. */
export function canRetireChain(chain: Chain): boolean {
  return chain.hasHistory || chain.totalDistanceM > 0;
}

export function isQuickLinkNearLimit(chain: Chain): boolean {
  return chain.quickLinkSplits >= QUICK_LINK_WARNING_SPLITS;
}

export function getDueDistance(preset: Preset): number {
  return getThresholdDistance(preset, DUE_PERCENT);
}

export function getOverdueDistance(preset: Preset): number {
  return getThresholdDistance(preset, OVERDUE_PERCENT);
}

export function getChainStatus(chain: Chain, preset: Preset | undefined): ChainStatus {
  if (chain.state === 'retired') return 'retired';
  if (chain.state === 'shelf') return isChainReady(chain) ? 'ready' : 'used';
  if (!preset) return 'no_preset';
  if (chain.distanceSinceApplyM >= getOverdueDistance(preset)) return 'overdue';
  return chain.distanceSinceApplyM >= getDueDistance(preset) ? 'due' : 'on_track';
}

/** Returns when `remainingM` will have been ridden; null once it has been, or with no riding. */
export function forecastDate(remainingM: number, rateMPerDay: number, now: Date): Date | null {
  const dayCount = remainingM / rateMPerDay;
  if (remainingM <= 0 || dayCount > MAX_FORECAST_DAYS) return null;
  return new Date(now.getTime() + dayCount * millisecondsInDay);
}

export function getExpectedDueDate(chain: Chain, preset: Preset, now: Date): Date | null {
  return forecastDate(getDueDistance(preset) - chain.distanceSinceApplyM, chain.rateMPerDay, now);
}

/**
 * The counter from which one more long ride would pass the interval: at least half of it is used,
 * and the longest recent riding day would reach the rest.
 */
export function getNextRideDistance(bike: Bike, preset: Preset): number {
  return Math.max(
    getThresholdDistance(preset, NEXT_RIDE_MIN_PERCENT),
    getOverdueDistance(preset) - bike.maxRecentDailyDistanceM,
  );
}

function getThresholdDistance({ intervalM }: Preset, percent: number): number {
  return (intervalM * percent) / 100 - getLimitTolerance(intervalM);
}

function isChainReady(chain: Chain): boolean {
  return chain.state === 'shelf' && chain.distanceSinceApplyM === 0;
}
