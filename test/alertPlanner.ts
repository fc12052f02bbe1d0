import type { Bike, Chain } from '@/api/types';
import { planAlerts, type AlertPlanInput } from '@/domain/alerts/planAlerts';
import type { AlertRecords } from '@/domain/alerts/types';

import { buildAccount, buildBike, buildChain, NOW } from './factories';

/** A linked bike, so that only its 300 km chain can alert. */
export function buildRiddenBike(
  distanceKm: number,
  chain: Partial<Chain> = {},
  bike: Partial<Bike> = {},
): Bike {
  return buildBike({
    stravaLinkStatus: 'ok',
    chains: [buildChain({ distanceSinceApplyM: distanceKm * 1000, ...chain })],
    ...bike,
  });
}

export function getDaysAhead(dayCount: number): Date {
  return new Date(NOW.getTime() + dayCount * 86_400_000);
}

/**
 * Returns a function that plans the given bikes and carries the stored keys from call to call.
 * `initialBike` is the bike as it first appeared on the phone.
 */
export function createPlanner(initialBike: Bike | null = buildRiddenBike(0)) {
  let records: AlertRecords = {};

  function planBike(bike: Bike | Bike[], overrides: Partial<AlertPlanInput> = {}) {
    const now = overrides.now ?? NOW;
    const plan = planAlerts({
      bikes: [bike].flat(),
      account: buildAccount(),
      records,
      now,
      syncedAt: now,
      hasPermission: true,
      isAppActive: true,
      useQuietHours: true,
      ...overrides,
    });
    records = JSON.parse(JSON.stringify(plan.records));
    const getStage = (id: string) => id.split('/').at(-1);
    return {
      ...plan,
      shownStages: plan.notifications
        .filter(({ fireAtMs }) => fireAtMs === null)
        .map(({ id }) => getStage(id)),
      /** Fire times by stage. */
      schedule: Object.fromEntries(
        plan.notifications.flatMap(({ id, fireAtMs }) =>
          fireAtMs === null ? [] : [[getStage(id), new Date(fireAtMs)]],
        ),
      ),
    };
  }

  if (initialBike) planBike(initialBike);
  return planBike;
}
