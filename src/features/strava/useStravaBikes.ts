import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useBikes, useIsOnline, useStravaState } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';
import type { SyncEngine } from '@/sync/SyncEngine';

import type { AccessProblem } from './useAccessRequest';

export type StravaBike = Schemas['StravaBike'];

export interface StravaBikeQuery {
  /** Undefined until the first read succeeds. A later failure keeps the list. */
  bikes: StravaBike[] | undefined;
  accessProblem: AccessProblem | null;
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
}

/** Reads the user's bikes from Strava on mount, and again when the connection or access returns. */
export function useStravaBikes(): StravaBikeQuery {
  const engine = useSyncEngine();
  const garageBikes = useBikes();
  const isOnline = useIsOnline();
  const accessProblem = findAccessProblem(useStravaState());
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['stravaBikes'],
    queryFn: () => fetchStravaBikes(engine),
    enabled: isOnline && accessProblem === null,
    gcTime: 0,
  });
  // The garage shows an import that followed the read, without spending Strava's quota again.
  const bikes = data?.map((stravaBike) => ({
    ...stravaBike,
    importedBikeId:
      garageBikes.find((bike) => bike.stravaGearId === stravaBike.id)?.id ??
      stravaBike.importedBikeId,
  }));
  return { bikes, accessProblem, error, isFetching, refetch: () => void refetch() };
}

function findAccessProblem(strava: Schemas['StravaState']): AccessProblem | null {
  if (strava.status === 'reconnect_required') return 'withdrawn';
  return strava.missingPermissions.includes('bike_list') ? 'bike_list' : null;
}

async function fetchStravaBikes(engine: SyncEngine): Promise<StravaBike[]> {
  try {
    return (await readBody(engine.api.GET('/v1/strava/bikes'))).bikes;
  } catch (error) {
    // The cause can be a lost connection, session or Strava grant; a sync reports each of them.
    void engine.requestSync();
    throw error;
  }
}
