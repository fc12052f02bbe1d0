// An unlinked bike with one oiled chain, whose owner types in a distance every week.

import { randomUUID } from 'node:crypto';

import type { ApiSession, Bike } from './api-session';
import { getPastTimestamp } from './dates';

export interface OiledBikePlan {
  name: string;
  initialOdometerM: number;
  initialChainDistanceM: number;
  /** Newest first, starting yesterday. */
  weeklyDistancesKm: number[];
  oiledDaysAgo: number[];
  degreasedDaysAgo: number;
}

export async function createOiledBike(
  session: ApiSession,
  presetId: string,
  plan: OiledBikePlan,
): Promise<Bike> {
  const chainId = randomUUID();
  const { id: bikeId } = await session.createBike({
    name: plan.name,
    odometerM: plan.initialOdometerM,
    chain: {
      id: chainId,
      label: 'Chain 1',
      kind: 'oil',
      totalDistanceM: plan.initialChainDistanceM,
    },
  });

  for (const [weekIndex, distanceKm] of plan.weeklyDistancesKm.entries()) {
    const at = getPastTimestamp(1 + 7 * weekIndex);
    await session.logEvent(bikeId, { kind: 'ride', distanceM: distanceKm * 1000, at });
  }
  for (const daysAgo of plan.oiledDaysAgo) {
    const at = getPastTimestamp(daysAgo, 20);
    await session.logEvent(bikeId, { kind: 'oil', chainId, presetId, at });
  }
  const at = getPastTimestamp(plan.degreasedDaysAgo, 19);
  return session.logEvent(bikeId, { kind: 'degrease', chainId, at });
}
