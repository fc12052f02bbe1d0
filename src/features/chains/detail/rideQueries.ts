import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Bike } from '@/api/types';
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

export function useCounterRides({ id: bikeId, revision }: Bike, chainId: string) {
  const { api } = useSyncEngine();
  const params = { path: { bikeId, chainId } };
  return useQuery({
    queryKey: ['counterRides', bikeId, revision, chainId],
    queryFn: () => readBody(api.GET('/v1/bikes/{bikeId}/chains/{chainId}/rides', { params })),
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
  });
}
