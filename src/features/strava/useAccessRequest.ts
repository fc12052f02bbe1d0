import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { ButtonProps } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { useStravaSignIn } from '@/features/auth/useStravaSignIn';
import { useIsOnline } from '@/sync/queries';

/** A missing permission, or access that was withdrawn altogether. */
export type AccessProblem = Schemas['StravaPermission'] | 'withdrawn';

interface AccessRequest {
  icon: IconName;
  title: string;
  consequence: string;
  /** Opens Strava's consent page. */
  action: ButtonProps;
  /** Why the latest attempt failed. */
  failureMessage: string | null;
}

export function useAccessRequest(problem: AccessProblem): AccessRequest {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { signIn, isPending, failure } = useStravaSignIn({ forceConsent: true });
  const isWithdrawn = problem === 'withdrawn';
  return {
    icon: isWithdrawn ? 'link-variant-off' : 'lock-outline',
    title: t(`strava.accessProblem.${problem}.title`),
    consequence: t(`strava.accessProblem.${problem}.consequence`),
    action: {
      label: t(isWithdrawn ? 'strava.reconnect' : 'strava.askAgain'),
      isDisabled: !isOnline,
      isLoading: isPending,
      onPress: signIn,
    },
    failureMessage:
      failure && t(failure === 'access_denied' ? 'strava.accessDenied' : `auth.failure.${failure}`),
  };
}
