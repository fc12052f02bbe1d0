// A Strava bike whose waxed chains are rotated.

import type { StravaControlClient } from '../fake-strava/control-client';

import type { ApiSession, Bike, NewChain } from './api-session';
import { getPastTimestamp } from './dates';

// Linking reads only the last 35 days from Strava, so older rides are typed in before it.
const MAX_SYNCED_RIDE_AGE_DAYS = 33;
const DAYS_BETWEEN_RIDES = 2;

interface ChainCycle {
  chainLabel: string;
  /** The evening on which the chain was waxed and fitted. */
  daysAgo: number;
  rideDistancesKm: number[];
  /** Measured before the wax. */
  wearPercent?: number;
}

export interface RotatingBikePlan {
  name: string;
  initialOdometerM: number;
  chains: [NewChain, ...NewChain[]];
  cycles: ChainCycle[];
}

export async function createRotatingBike(
  session: ApiSession,
  strava: StravaControlClient,
  presetId: string,
  plan: RotatingBikePlan,
): Promise<Bike> {
  const { name, initialOdometerM, cycles } = plan;
  const [firstChain, ...shelfChains] = plan.chains;
  const athleteId = (await session.getAccount()).user.stravaAthleteId;
  const gear = await strava.addBike(athleteId, { name, initialDistanceM: initialOdometerM });
  const { id: bikeId } = await session.createBike({
    name,
    odometerM: initialOdometerM,
    chain: firstChain,
  });
  for (const chain of shelfChains) await session.addChain(bikeId, chain);

  const bike = await session.getBike(bikeId);
  for (const cycle of cycles) await logChainSwap(session, bike, presetId, cycle);

  for (const { daysAgo, distanceM } of cycles.flatMap(listRides)) {
    const startAt = getPastTimestamp(daysAgo, 8, 30);
    await strava.addRide(athleteId, { gearId: gear.id, distanceM, startAt, sendWebhook: false });
    if (daysAgo > MAX_SYNCED_RIDE_AGE_DAYS) {
      await session.logEvent(bikeId, { kind: 'ride', distanceM, at: startAt });
    }
  }

  await session.linkBike(bikeId, gear.id);
  return session.getBike(bikeId);
}

export function getChainId(bike: Bike, label: string): string {
  const chain = bike.chains.find((candidate) => candidate.label === label);
  if (!chain) throw new Error(`${bike.name} has no chain labelled ${label}`);
  return chain.id;
}

async function logChainSwap(
  session: ApiSession,
  bike: Bike,
  presetId: string,
  cycle: ChainCycle,
): Promise<void> {
  const { chainLabel, daysAgo, wearPercent } = cycle;
  const chainId = getChainId(bike, chainLabel);
  if (wearPercent) {
    const at = getPastTimestamp(daysAgo, 18);
    await session.logEvent(bike.id, { kind: 'measure_wear', chainId, wearPercent, at });
  }
  await session.logEvent(bike.id, {
    kind: 'wax',
    chainId,
    presetId,
    quickLinkSplit: true,
    at: getPastTimestamp(daysAgo, 19),
  });
  await session.logEvent(bike.id, { kind: 'fit', chainId, at: getPastTimestamp(daysAgo, 20) });
}

function listRides(cycle: ChainCycle) {
  return cycle.rideDistancesKm.map((distanceKm, index) => ({
    daysAgo: cycle.daysAgo - (index + 1) * DAYS_BETWEEN_RIDES,
    distanceM: distanceKm * 1000,
  }));
}
