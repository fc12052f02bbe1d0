// The server owns these limits; a test compares them with its OpenAPI document.

/** Lengths count Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_SHORT_TEXT_LENGTH = 280;
export const MAX_NICKNAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 4000;

export interface DistanceRange {
  minM: number;
  maxM: number;
}

export const RIDE_DISTANCE_RANGE: DistanceRange = { minM: 1, maxM: 1_000_000 };
export const INTERVAL_DISTANCE_RANGE: DistanceRange = { minM: 1, maxM: 100_000_000 };
export const INITIAL_DISTANCE_RANGE: DistanceRange = { minM: 0, maxM: 1_000_000_000 };

export interface PercentRange {
  min: number;
  max: number;
}

export const WEAR_PERCENT_RANGE: PercentRange = { min: 0, max: 5 };
export const WEAR_LIMIT_PERCENT_RANGE: PercentRange = { min: 0.1, max: 2 };
export const MAX_QUICK_LINK_SPLITS = 1000;

export const REMINDER_DAYS_RANGE = { min: 1, max: 3650 };
