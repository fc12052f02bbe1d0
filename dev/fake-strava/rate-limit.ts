import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Context } from 'hono';

import { createStravaError } from './errors';
import type { StravaState, UsageWindow } from './state';

// Far above Strava's 100, so that a test run never exhausts the quota by accident.
const DEFAULT_READ_LIMIT = 10_000;
const DAILY_LIMIT_FACTOR = 10;
const OVERALL_LIMIT_FACTOR = 2;

/** Counts one read, sets the usage headers, and throws a 429 once the quota is exceeded. */
export function enforceRateLimit(state: StravaState, context: Context): void {
  const quarterHour = countRequest(state.usage.quarterHour, 15 * millisecondsInMinute);
  const day = countRequest(state.usage.day, millisecondsInDay);
  state.usage = { quarterHour, day };

  const quarterHourLimit = state.faults.readLimit ?? DEFAULT_READ_LIMIT;
  const dailyLimit = quarterHourLimit * DAILY_LIMIT_FACTOR;
  const readLimits = [quarterHourLimit, dailyLimit];
  const overallLimits = readLimits.map((limit) => limit * OVERALL_LIMIT_FACTOR);
  const usage = `${quarterHour.requestCount},${day.requestCount}`;
  context.header('X-RateLimit-Limit', overallLimits.join(','));
  context.header('X-RateLimit-Usage', usage);
  context.header('X-ReadRateLimit-Limit', readLimits.join(','));
  context.header('X-ReadRateLimit-Usage', usage);

  const isExceeded = quarterHour.requestCount > quarterHourLimit || day.requestCount > dailyLimit;
  if (isExceeded || state.faults.isRateLimited) throw createStravaError('rateLimited');
}

function countRequest(window: UsageWindow, durationMs: number): UsageWindow {
  const index = Math.floor(Date.now() / durationMs);
  return { index, requestCount: index === window.index ? window.requestCount + 1 : 1 };
}
