import type { Schemas } from '@/api/types';
import { useBikeMutation, useBikeRemovalMutation } from '@/sync/mutations';

export function useCreateBike() {
  return useBikeMutation((api, body: Schemas['CreateBikeRequest']) =>
    api.POST('/v1/bikes', { body }),
  );
}

export function useRenameBike(bikeId: string) {
  return useBikeMutation((api, body: Schemas['UpdateBikeRequest']) =>
    api.PATCH('/v1/bikes/{bikeId}', { params: { path: { bikeId } }, body }),
  );
}

export function useLinkBike() {
  return useBikeMutation((api, { bikeId, ...body }: { bikeId: string; stravaGearId: string }) =>
    api.PUT('/v1/bikes/{bikeId}/strava-link', { params: { path: { bikeId } }, body }),
  );
}

export function useDeleteBike() {
  return useBikeRemovalMutation((api, bikeId) =>
    api.DELETE('/v1/bikes/{bikeId}', { params: { path: { bikeId } } }),
  );
}
