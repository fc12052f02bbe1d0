import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSessionManager } from '@/sync/SessionContext';

import { authorizeWithStrava, getSignInFailure, type SignInFailure } from './authorizeWithStrava';

/** Signs in, or reconnects. `forceConsent` makes Strava ask again for every permission. */
export function useStravaSignIn({ forceConsent = false } = {}) {
  const services = useServices();
  const sessionManager = useSessionManager();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);

  async function signIn(): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      const session = await authorizeWithStrava(services, forceConsent);
      if (session)
        await sessionManager.signIn(
          { userId: session.userId, token: session.token },
          session.isNewUser,
        );
    } catch (error) {
      setFailure(getSignInFailure(error));
    }
    setIsPending(false);
  }

  return { signIn, isPending, failure };
}
