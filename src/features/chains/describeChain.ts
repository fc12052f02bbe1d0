import { isSameDay } from 'date-fns/isSameDay';

import type { Bike, Chain, DistanceUnit, Preset } from '@/api/types';
import { getChainStatus, getExpectedDueDate, getNextRideDistance } from '@/domain/chainStatus';
import { formatShortDate } from '@/domain/dates';
import { convertFromMetres, formatDistance, formatDistanceValue } from '@/domain/units';
import { t } from '@/i18n';

/** What follows the counter's number: "/ 300 km", or "km since wax" without a preset. */
export function describeCounterSuffix(
  chain: Chain,
  preset: Preset | undefined,
  unit: DistanceUnit,
): string {
  return preset
    ? t('chains.counter.ofInterval', { interval: formatDistance(preset.intervalM, unit) })
    : t(`chains.counter.sinceApplication.${chain.kind}`, { unit: t(`common.unit.${unit}`) });
}

/** "275 / 300 km". */
export function describeCounter(
  chain: Chain,
  preset: Preset | undefined,
  unit: DistanceUnit,
): string {
  const value = formatDistanceValue(chain.distanceSinceApplyM, unit);
  return `${value} ${describeCounterSuffix(chain, preset, unit)}`;
}

/** "25 km left" or "18 km over". */
export function describeRemainingDistance(
  chain: Chain,
  preset: Preset,
  unit: DistanceUnit,
): string {
  const remainingM = preset.intervalM - chain.distanceSinceApplyM;
  const distance = formatDistance(Math.abs(remainingM), unit);
  return t(remainingM < 0 ? 'chains.counter.over' : 'chains.counter.left', { distance });
}

/** "due around 19 Jan"; null once the chain is due, or with no riding. */
export function describeExpectedDate(chain: Chain, preset: Preset, now: Date): string | null {
  const dueDate = getExpectedDueDate(chain, preset, now);
  if (!dueDate) return null;
  return isSameDay(dueDate, now)
    ? t('chains.counter.dueToday')
    : t('chains.counter.dueAround', { date: formatShortDate(dueDate, now) });
}

/** Null unless one more long ride would make the fitted chain overdue. */
export function describeNextRideWarning(
  bike: Bike,
  chain: Chain,
  preset: Preset,
  unit: DistanceUnit,
): string | null {
  const status = getChainStatus(chain, preset);
  if (status !== 'on_track' && status !== 'due') return null;
  if (chain.distanceSinceApplyM < getNextRideDistance(bike, preset)) return null;
  return t('chains.counter.nextRide', {
    distance: formatDistance(bike.maxRecentDailyDistanceM, unit),
  });
}

/** "28 km/day", with a decimal only below 10. */
export function describePace(chain: Chain, unit: DistanceUnit): string {
  const exactRate = convertFromMetres(chain.rateMPerDay, unit);
  const rate = Number(exactRate.toFixed(exactRate < 10 ? 1 : 0));
  return t('chains.stats.perDay', { rate, unit: t(`common.unit.${unit}`) });
}

/** "waxed 29 Dec"; null before the first logged application. */
export function describeLastApplication({ kind, lastAppliedAt }: Chain, now: Date): string | null {
  if (!lastAppliedAt) return null;
  return isSameDay(lastAppliedAt, now)
    ? t(`chains.counter.appliedToday.${kind}`)
    : t(`chains.counter.applied.${kind}`, { date: formatShortDate(lastAppliedAt, now) });
}
