import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { readBike } from '@/api/responses';
import type { Bike } from '@/api/types';

import { useSyncEngine } from './SessionContext';

// These requests need a connection. Writes that work offline go through `enqueueWrites`.

/** For a request that returns the updated bike. */
export function useBikeMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<{ data?: Bike }>,
) {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: (variables: Variables) =>
      engine.runBikeRequest(() => readBike(sendRequest(engine.api, variables))),
  });
}

/** For a request that changes presets, mutes, nicknames or the Strava state. */
export function useAccountMutation<Variables = void, Result = unknown>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
) {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: (variables: Variables) =>
      engine.runAccountRequest(() => sendRequest(engine.api, variables)),
  });
}

/** For a request by which the user deletes or leaves a bike. */
export function useBikeRemovalMutation(
  sendRequest: (api: ApiClient, bikeId: string) => Promise<unknown>,
) {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: (bikeId: string) =>
      engine.runBikeRemovalRequest(bikeId, () => sendRequest(engine.api, bikeId)),
  });
}

/** Asks the server to read Strava, then syncs: pull to refresh and the sync button. */
export function useRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { isPending, mutate } = useAccountMutation((api) =>
    api.POST('/v1/strava/sync', { body: {} }),
  );
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
