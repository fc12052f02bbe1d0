import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { SHARE_CODE_LENGTH } from '@/domain/shareCode';
import { useIsOnline } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

/** Looks up a complete code. Wrong codes are rate limited, so it does not refetch on focus. */
export function useJoinPreview(code: string) {
  const { api } = useSyncEngine();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['joinPreview', code],
    queryFn: () => readBody(api.POST('/v1/join/preview', { body: { code } })),
    enabled: isOnline && code.length === SHARE_CODE_LENGTH,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
