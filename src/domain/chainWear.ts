import type { Chain } from '@/api/types';

const NEAR_LIMIT_PERCENT = 80;

/** The elongation, in percent, at which each kind of drivetrain needs a new chain. */
export const WEAR_LIMITS = [
  { drivetrain: 'eleven_speed_up', limitPercent: 0.5 },
  { drivetrain: 'ten_speed_down', limitPercent: 0.75 },
  { drivetrain: 'flattop', limitPercent: 0.8 },
  { drivetrain: 'single_speed', limitPercent: 1 },
] as const;

export type WearStatus = 'unmeasured' | 'good' | 'near_limit' | 'worn_out';

export function getWearStatus({ latestWear, wearLimitPercent }: Chain): WearStatus {
  if (!latestWear) return 'unmeasured';
  if (latestWear.wearPercent >= wearLimitPercent) return 'worn_out';
  // Rounded, because 0.6 / 0.75 is just below 0.8 in floating point.
  const usedPercent = Math.round((latestWear.wearPercent / wearLimitPercent) * 100);
  return usedPercent >= NEAR_LIMIT_PERCENT ? 'near_limit' : 'good';
}

export function isChainWornOut(chain: Chain): boolean {
  return getWearStatus(chain) === 'worn_out';
}
