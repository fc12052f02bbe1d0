// Strava's JSON shapes. Ids are bigints, which `sendJson` writes as exact JSON numbers.

import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from 'hono';
import { stringify } from 'lossless-json';

import { getGearDistanceM, type Athlete, type Gear, type Ride } from './state';

const SPEED_M_PER_SECOND = 7;
const HIDDEN_START_TIME = 'T00:00:01Z';
const DEPRECATED_TYPES: Record<string, string> = {
  MountainBikeRide: 'Ride',
  GravelRide: 'Ride',
  EMountainBikeRide: 'EBikeRide',
};

export function sendJson(context: Context, value: object): Response {
  return context.body(stringify(value) ?? '', 200, {
    'Content-Type': 'application/json; charset=utf-8',
  });
}

export function toSummaryAthlete(athlete: Athlete) {
  return {
    id: BigInt(athlete.id),
    id_str: athlete.id,
    resource_state: 2,
    username: null,
    firstname: athlete.firstName,
    lastname: athlete.lastName,
  };
}

export function toDetailedAthlete(athlete: Athlete) {
  return {
    ...toSummaryAthlete(athlete),
    resource_state: 3,
    measurement_preference: 'meters',
    bikes: athlete.bikes
      .filter((gear) => !gear.isRetired)
      .map((gear) => toSummaryGear(athlete, gear)),
    shoes: [],
  };
}

function toSummaryGear(athlete: Athlete, gear: Gear) {
  const distanceM = Math.floor(getGearDistanceM(athlete, gear));
  return {
    id: gear.id,
    primary: false,
    name: gear.name,
    nickname: gear.name,
    resource_state: 2,
    retired: gear.isRetired,
    distance: distanceM,
    converted_distance: Math.round(distanceM / 100) / 10,
  };
}

export function toDetailedGear(athlete: Athlete, gear: Gear) {
  return {
    ...toSummaryGear(athlete, gear),
    resource_state: 3,
    brand_name: null,
    model_name: null,
    frame_type: 3,
    description: '',
  };
}

/**
 * Strava reports a hidden start time as one second past midnight, in both fields. A visible start
 * at that second gets a local time one second earlier, so that it is never read as hidden.
 */
export function toStartDates(ride: Ride) {
  const localStart = formatDateTime(addSeconds(ride.startAt, ride.utcOffsetSeconds));
  if (ride.isStartTimeHidden) {
    const hiddenStart = localStart.replace(/T.*/, HIDDEN_START_TIME);
    return { start_date: hiddenStart, start_date_local: hiddenStart };
  }
  return {
    start_date: formatDateTime(new Date(ride.startAt)),
    start_date_local: localStart.replace(HIDDEN_START_TIME, 'T00:00:00Z'),
  };
}

export function toSummaryActivity(athlete: Athlete, ride: Ride) {
  const movingSeconds = Math.round(ride.distanceM / SPEED_M_PER_SECOND);
  return {
    resource_state: 2,
    athlete: { id: BigInt(athlete.id), resource_state: 1 },
    id: BigInt(ride.id),
    id_str: ride.id,
    name: 'Test activity',
    distance: ride.distanceM,
    moving_time: movingSeconds,
    elapsed_time: movingSeconds,
    total_elevation_gain: 0,
    type: DEPRECATED_TYPES[ride.sportType] ?? ride.sportType,
    sport_type: ride.sportType,
    ...toStartDates(ride),
    utc_offset: ride.utcOffsetSeconds,
    trainer: false,
    commute: false,
    manual: false,
    private: ride.isPrivate,
    visibility: ride.isPrivate ? 'only_me' : 'everyone',
    gear_id: ride.gearId,
  };
}

export function toDetailedActivity(athlete: Athlete, ride: Ride) {
  const gear = athlete.bikes.find(({ id }) => id === ride.gearId);
  return {
    ...toSummaryActivity(athlete, ride),
    resource_state: 3,
    gear: gear && toSummaryGear(athlete, gear),
    segment_efforts: [],
  };
}

function formatDateTime(date: Date): string {
  return date.toISOString().replace(/\.\d+Z$/, 'Z');
}
