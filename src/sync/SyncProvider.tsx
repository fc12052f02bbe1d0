import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/services/ServicesContext';

import { startPushSync } from './pushSync';
import { SNAPSHOT_QUERY_KEY } from './queries';
import { ActiveSessionContext } from './SessionContext';
import type { ActiveSession } from './SessionManager';
import type { SyncEngine } from './SyncEngine';
import { startSyncTriggers } from './syncTriggers';

/** Runs the session's sync loop and publishes its snapshots to TanStack Query. */
export function SyncProvider({ session, children }: PropsWithChildren<{ session: ActiveSession }>) {
  const services = useServices();
  const { engine } = session;
  const [queryClient] = useState(() => createQueryClient(engine));

  useEffect(() => {
    publishSnapshot(queryClient, engine);
    const changes = engine.changes.subscribe(() => publishSnapshot(queryClient, engine));
    const triggers = startSyncTriggers(engine, services);
    return () => {
      changes.remove();
      triggers.remove();
    };
  }, [engine, queryClient, services]);

  useEffect(() => startPushSync(session, services.pushChannel).remove, [services, session]);

  return (
    <ActiveSessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ActiveSessionContext>
  );
}

function createQueryClient(engine: SyncEngine): QueryClient {
  // The engine tracks the connection; a request made offline fails at once instead of pausing.
  const options = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  queryClient.setQueryDefaults(SNAPSHOT_QUERY_KEY, { gcTime: Infinity });
  publishSnapshot(queryClient, engine);
  return queryClient;
}

function publishSnapshot(queryClient: QueryClient, engine: SyncEngine): void {
  if (engine.snapshot) queryClient.setQueryData(SNAPSHOT_QUERY_KEY, engine.snapshot);
}
