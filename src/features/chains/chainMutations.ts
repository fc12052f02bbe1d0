import type { Chain, Schemas } from '@/api/types';
import { useBikeMutation } from '@/sync/mutations';

export function useCreateChain(bikeId: string) {
  return useBikeMutation((api, body: Schemas['CreateChainRequest']) =>
    api.POST('/v1/bikes/{bikeId}/chains', { params: { path: { bikeId } }, body }),
  );
}

export function useUpdateChain({ bikeId, id: chainId }: Chain) {
  return useBikeMutation((api, body: Schemas['UpdateChainRequest']) =>
    api.PATCH('/v1/bikes/{bikeId}/chains/{chainId}', {
      params: { path: { bikeId, chainId } },
      body,
    }),
  );
}

export function useDeleteChain({ bikeId, id: chainId }: Chain) {
  return useBikeMutation((api) =>
    api.DELETE('/v1/bikes/{bikeId}/chains/{chainId}', { params: { path: { bikeId, chainId } } }),
  );
}
