import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { readBody } from '@/api/client';
import type { CatalogProduct } from '@/api/types';
import { useIsOnline } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';
import { useStoredValue } from '@/sync/useStoredValue';

/** Returns the copy in SQLite at once, and downloads a new one in the background. */
export function useCatalog() {
  const { api } = useSyncEngine();
  const [storedProducts, storeProducts] = useStoredValue<CatalogProduct[]>('catalog');
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['catalog'],
    async queryFn() {
      const { products } = await readBody(api.GET('/v1/catalog'));
      await storeProducts(products);
      return products;
    },
    enabled: useIsOnline(),
    staleTime: millisecondsInDay,
  });
  return {
    /** Null until the first download on this phone. */
    products: data ?? storedProducts ?? null,
    isLoading: storedProducts === undefined || isFetching,
    error,
    retryDownload: () => void refetch(),
  };
}
