import { convertFromMetres, convertToMetres } from './units';

/** Half of 0.1 mi, the precision with which distances are displayed. */
const MILE_LIMIT_TOLERANCE_M = 80;

/**
 * Returns how many metres below a threshold of `limitM` a counter already reaches it. Each distance
 * typed in miles is rounded to whole metres, so three rides of 100 mi sum to 1 m less than 300 mi.
 * Kilometres convert exactly, and need no tolerance.
 */
export function getLimitTolerance(limitM: number): number {
  const limitMiles = Number(convertFromMetres(limitM, 'mi').toFixed(1));
  const isWholeKilometres = Number.isInteger(convertFromMetres(limitM, 'km'));
  const isSetInMiles = !isWholeKilometres && convertToMetres(limitMiles, 'mi') === limitM;
  return isSetInMiles ? MILE_LIMIT_TOLERANCE_M : 0;
}
