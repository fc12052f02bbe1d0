import type { OiledBikePlan } from './oiled-bike';
import type { RotatingBikePlan } from './rotating-bike';

/** Ends at 275 km since the wax: due on a 300 km preset. */
export const ROAD_BIKE: RotatingBikePlan = {
  name: 'Road Bike',
  initialOdometerM: 5_832_000,
  chains: [
    { label: 'Chain A', totalDistanceM: 1_296_000 },
    { label: 'Chain B', totalDistanceM: 1_180_000 },
    { label: 'Chain C', totalDistanceM: 1_415_000, quickLinkSplits: 2 },
  ],
  cycles: [
    { chainLabel: 'Chain A', daysAgo: 98, rideDistancesKm: [41, 88, 36, 52, 64], wearPercent: 0.1 },
    { chainLabel: 'Chain B', daysAgo: 87, rideDistancesKm: [38, 47, 112, 33, 66] },
    { chainLabel: 'Chain C', daysAgo: 76, rideDistancesKm: [56, 42, 39, 95, 46], wearPercent: 0.2 },
    { chainLabel: 'Chain A', daysAgo: 65, rideDistancesKm: [73, 35, 48, 44, 88] },
    { chainLabel: 'Chain B', daysAgo: 55, rideDistancesKm: [40, 104, 37, 58, 65] },
    { chainLabel: 'Chain C', daysAgo: 44, rideDistancesKm: [45, 34, 81, 50, 62] },
    {
      chainLabel: 'Chain B',
      daysAgo: 32,
      rideDistancesKm: [39, 61, 43, 97, 54],
      wearPercent: 0.15,
    },
    { chainLabel: 'Chain C', daysAgo: 21, rideDistancesKm: [48, 86, 37, 55, 66], wearPercent: 0.3 },
    { chainLabel: 'Chain A', daysAgo: 11, rideDistancesKm: [42, 69, 38, 82, 44], wearPercent: 0.2 },
  ],
};

/** Ends at 218 km since the wax: overdue on a 200 km preset. */
export const GRAVEL_BIKE: RotatingBikePlan = {
  name: 'Gravel Bike',
  initialOdometerM: 2_140_000,
  chains: [
    { label: 'Silver', totalDistanceM: 1_260_000 },
    { label: 'Gold', totalDistanceM: 880_000 },
  ],
  cycles: [
    { chainLabel: 'Silver', daysAgo: 84, rideDistancesKm: [34, 61, 28, 67] },
    { chainLabel: 'Gold', daysAgo: 70, rideDistancesKm: [45, 30, 78, 31] },
    { chainLabel: 'Silver', daysAgo: 55, rideDistancesKm: [52, 26, 40, 84], wearPercent: 0.25 },
    { chainLabel: 'Gold', daysAgo: 41, rideDistancesKm: [29, 66, 35, 58] },
    { chainLabel: 'Silver', daysAgo: 26, rideDistancesKm: [37, 48, 72, 38], wearPercent: 0.35 },
    { chainLabel: 'Gold', daysAgo: 10, rideDistancesKm: [41, 57, 32, 88] },
  ],
};

export const COMMUTER: OiledBikePlan = {
  name: 'Commuter',
  initialOdometerM: 3_260_000,
  initialChainDistanceM: 940_000,
  weeklyDistancesKm: [44, 52, 60, 36, 56, 64, 48, 58, 62, 54, 40, 60],
  oiledDaysAgo: [69, 41, 13],
  degreasedDaysAgo: 41,
};

export const CARGO_BIKE: OiledBikePlan = {
  name: 'Cargo Bike',
  initialOdometerM: 1_480_000,
  initialChainDistanceM: 1_480_000,
  weeklyDistancesKm: [28, 35, 22, 31, 40, 26, 33, 29, 37, 24, 30, 34],
  oiledDaysAgo: [76, 48, 20],
  degreasedDaysAgo: 48,
};
