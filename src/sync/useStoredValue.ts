import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSyncEngine } from './SessionContext';

/**
 * A value that exists only on this phone and is erased on sign-out. It is undefined while SQLite
 * is read, and null when nothing is stored.
 */
export function useStoredValue<Value>(key: string) {
  const { cache } = useSyncEngine();
  const queryClient = useQueryClient();
  const { data: value } = useQuery({
    queryKey: ['storedValue', key],
    queryFn: () => cache.readValue<Value>(key),
    staleTime: Infinity,
  });
  const storeValue = useCallback(
    (nextValue: Value | null) => {
      queryClient.setQueryData(['storedValue', key], nextValue);
      return cache.writeValue(key, nextValue);
    },
    [cache, key, queryClient],
  );
  return [value, storeValue] as const;
}
