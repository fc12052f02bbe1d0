import type { DistanceUnit } from '@/api/types';
import { i18n, t } from '@/i18n';

const METRES_PER_UNIT = { km: 1000, mi: 1609.344 } as const;
/** Shown as 0.1 in either unit. */
export const MIN_DISPLAYED_DISTANCE_M = 100;
/** Below this many units, a distance is shown as 0. */
const ZERO_THRESHOLD = 0.05;
/** From this many units up, a distance is shown as a whole number. */
const WHOLE_NUMBER_THRESHOLD = 99.95;

const wholeFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 0 });
const shortDistanceFormats = {
  km: new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 1 }),
  mi: new Intl.NumberFormat(i18n.language, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
};

export function convertToMetres(value: number, unit: DistanceUnit): number {
  return Math.round(value * METRES_PER_UNIT[unit]);
}

export function convertFromMetres(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METRES_PER_UNIT[unit];
}

/** The number alone: "275", "12.5", "8,412". */
export function formatDistanceValue(distanceM: number, unit: DistanceUnit): string {
  const value = convertFromMetres(distanceM, unit);
  const isWhole = value < ZERO_THRESHOLD || value >= WHOLE_NUMBER_THRESHOLD;
  return (isWhole ? wholeFormat : shortDistanceFormats[unit]).format(value);
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  return t(`common.distance.${unit}`, { value: formatDistanceValue(distanceM, unit) });
}

/** Keeps one decimal at any size, for a list whose rows must add up: "101.5 km". */
export function formatPreciseDistance(distanceM: number, unit: DistanceUnit): string {
  const value = shortDistanceFormats[unit].format(convertFromMetres(distanceM, unit));
  return t(`common.distance.${unit}`, { value });
}

/** A form field's initial text: no grouping, and too few decimals to look like a group. */
export function formatDistanceInput(distanceM: number, unit: DistanceUnit): string {
  return String(Number(convertFromMetres(distanceM, unit).toFixed(1)));
}
