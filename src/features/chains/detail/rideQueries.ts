import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Bike, Chain, Schemas } from '@/api/types';
import { useIsOnline } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

// Rides are not synced. Each key holds the bike's revision, so a change to the bike reloads them.

export function useBikeRides({ id: bikeId, revision }: Bike, sinceDate: Date) {
  const { api } = useSyncEngine();
  const since = sinceDate.toISOString();
  return useQuery({
    queryKey: ['bikeRides', bikeId, revision, since],
    queryFn: () =>
      readBody(
        api.GET('/v1/bikes/{bikeId}/rides', { params: { path: { bikeId }, query: { since } } }),
      ),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
  });
}

export interface CounterRides {
  rides: Schemas['Ride'][];
  /** The counter when the rides were requested, so that the two agree while newer ones load. */
  counterM: number;
}

/** `isPending` pauses the query: the server's rides do not explain an estimated counter. */
export function useCounterRides({ id: bikeId, revision }: Bike, chain: Chain, isPending: boolean) {
  const { api } = useSyncEngine();
  const { id: chainId, distanceSinceApplyM: counterM } = chain;

  async function fetchCounterRides(): Promise<CounterRides> {
    const params = { path: { bikeId, chainId } };
    const { rides } = await readBody(
      api.GET('/v1/bikes/{bikeId}/chains/{chainId}/rides', { params }),
    );
    return { rides, counterM };
  }

  return useQuery({
    queryKey: ['counterRides', bikeId, revision, chainId, counterM],
    queryFn: fetchCounterRides,
    enabled: useIsOnline() && !isPending,
    placeholderData: keepPreviousData,
  });
}
