import { readBody } from '@/api/client';
import type { Bike, DistanceUnit } from '@/api/types';
import { useUnit } from '@/sync/queries';

import { useExport, type ExportRequest } from './useExport';

/** Returns a function that opens the share sheet with the bike's service history as CSV. */
export function useHistoryExport(bike: Bike): () => void {
  const unit = useUnit();
  const { mutate, isPending } = useExport();
  return function exportHistory() {
    if (!isPending) mutate(createHistoryExport(bike, unit));
  };
}

export function createHistoryExport(bike: Bike, unit: DistanceUnit): ExportRequest {
  return {
    title: bike.name,
    extension: 'csv',
    async downloadContent(api) {
      const params = { path: { bikeId: bike.id }, query: { unit } };
      const csv = await readBody(api.GET('/v1/bikes/{bikeId}/export', { params, parseAs: 'text' }));
      // Decoding a response can drop its byte order mark, without which Excel misreads UTF-8.
      return csv.replace(/^\uFEFF?/, '\uFEFF');
    },
  };
}
