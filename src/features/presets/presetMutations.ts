import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { readBody } from '@/api/client';
import type { CatalogProduct, Schemas } from '@/api/types';
import { getProductName } from '@/domain/presets';
import { useServices } from '@/services/ServicesContext';
import { useAccountMutation } from '@/sync/mutations';

export function useSavePreset() {
  return useAccountMutation((api, { id, ...body }: Schemas['SavePresetRequest'] & { id: string }) =>
    readBody(api.PUT('/v1/presets/{id}', { params: { path: { id } }, body })),
  );
}

export function useDeletePreset() {
  return useAccountMutation((api, id: string) =>
    api.DELETE('/v1/presets/{id}', { params: { path: { id } } }),
  );
}

/** Creates a preset with a catalogue product's name, kind and interval. */
export function useSaveProduct() {
  const { crypto } = useServices();
  const { mutateAsync: savePreset } = useSavePreset();
  // By product id, so that a retry after a lost response repeats the preset's id.
  const [unconfirmedIds] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn(product: CatalogProduct) {
      const id = unconfirmedIds.get(product.id) ?? crypto.createUuid();
      unconfirmedIds.set(product.id, id);
      const preset = await savePreset({
        id,
        name: getProductName(product),
        kind: product.kind,
        intervalM: product.typicalIntervalM,
        catalogId: product.id,
      });
      unconfirmedIds.delete(product.id);
      return preset;
    },
  });
}
