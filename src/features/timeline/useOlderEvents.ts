import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { readEventPage } from '@/api/responses';
import type { Bike, Schemas, ServiceEvent } from '@/api/types';
import { useIsOnline } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

import { selectOlderEvents } from './timelineEntries';

export interface OlderEvents {
  events: ServiceEvent[];
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  loadMore(): void;
}

/** The first page is the cached bike, and so has a revision. */
type EventPage = Schemas['EventPage'] & { revision?: number };

/** Pages through the events before the bike's newest 50, and reads them again when it changes. */
export function useOlderEvents(syncedBike: Bike): OlderEvents {
  const { api } = useSyncEngine();
  const isOnline = useIsOnline();
  const { id: bikeId, revision } = syncedBike;

  async function readPage(before: string | null): Promise<EventPage> {
    if (before === null) return syncedBike;
    const params = { path: { bikeId }, query: { before } };
    return readEventPage(api.GET('/v1/bikes/{bikeId}/events', { params }));
  }

  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['events', bikeId],
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page.hasOlderEvents ? page.events.at(-1)?.id : null),
    gcTime: 0,
  });

  const isStale = data !== undefined && data.pages[0]?.revision !== revision;
  useEffect(() => {
    if (isStale && isOnline) void refetch();
  }, [isStale, isOnline, revision, refetch]);

  const events = useMemo(
    () => selectOlderEvents(syncedBike, data?.pages.flatMap((page) => page.events) ?? []),
    [syncedBike, data],
  );
  return {
    events,
    hasMore: isStale ? syncedBike.hasOlderEvents : hasNextPage,
    isLoading: isFetching,
    error: isFetching ? null : error,
    loadMore() {
      if (isOnline && !isFetching) void (isStale ? refetch() : fetchNextPage());
    },
  };
}
