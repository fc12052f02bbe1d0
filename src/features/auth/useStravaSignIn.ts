import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSessionManager } from '@/sync/SessionContext';
import type { Credentials } from '@/sync/SessionManager';

import { authorizeWithStrava, getSignInFailure, type SignInFailure } from './authorizeWithStrava';

/** Signs in, or reconnects. `forceConsent` makes Strava ask again for every permission. */
export function useStravaSignIn({ forceConsent = false } = {}) {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function startSession({ isNewUser, ...credentials }: Credentials & { isNewUser: boolean }) {
    const { session } = sessionManager;
    // The browser can be signed in to Strava as someone else; reconnecting must not switch accounts.
    const isOtherAthlete =
      session.status === 'active' && session.credentials.userId !== credentials.userId;
    if (isOtherAthlete) setFailure('other_athlete');
    else await sessionManager.signIn(credentials, isNewUser);
  }

  async function signIn(): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      const session = await authorizeWithStrava(services, forceConsent);
      if (session) await startSession(session);
    } catch (error) {
      setFailure(getSignInFailure(error));
    }
    setIsPending(false);
  }

  return { signIn, isPending, failure };
}
