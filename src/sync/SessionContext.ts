import { createContext, use } from 'react';

import { useEmittedValue } from '@/services/useEmittedValue';

import type { ActiveSession, Session, SessionManager } from './SessionManager';
import type { SyncEngine } from './SyncEngine';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager requires a SessionManagerContext provider');
  return manager;
}

export function useSession(): Session {
  const manager = useSessionManager();
  return useEmittedValue(manager.changes, () => manager.session);
}

export function useActiveSession(): ActiveSession {
  const session = use(ActiveSessionContext);
  if (!session) throw new Error('useActiveSession requires a SyncProvider');
  return session;
}

export function useSyncEngine(): SyncEngine {
  return useActiveSession().engine;
}
