import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Banner, ErrorBanner } from '@/components/Banner';
import { useNow } from '@/components/useNow';
import { formatTime } from '@/domain/dates';
import { useOfflineReason } from '@/features/common/useOfflineReason';
import { t } from '@/i18n';
import { useStravaState } from '@/sync/queries';

import { useAccessRequest, type AccessProblem } from './useAccessRequest';

interface StravaNoticesProps {
  /** A permission that this screen does not need, or that the screen explains itself. */
  ignoredPermission?: Schemas['StravaPermission'];
}

/** What keeps the user's own rides from being counted. It renders nothing when all is well. */
export function StravaNotices({ ignoredPermission }: StravaNoticesProps) {
  const { status, retryAt, missingPermissions } = useStravaState();
  if (status === 'reconnect_required') return <AccessBanner problem="withdrawn" />;
  return (
    <>
      {(status === 'rate_limited' || status === 'unavailable') && (
        <RetryBanner status={status} retryAt={retryAt} />
      )}
      {missingPermissions
        .filter((permission) => permission !== ignoredPermission)
        .map((permission) => (
          <AccessBanner key={permission} problem={permission} />
        ))}
    </>
  );
}

interface RetryBannerProps {
  status: 'rate_limited' | 'unavailable';
  retryAt: string | null;
}

function RetryBanner({ status, retryAt }: RetryBannerProps) {
  const { t } = useTranslation();
  const detail = describeRetry(retryAt, useNow());
  return (
    <Banner icon="timer-sand" tone="due" message={t(`strava.status.${status}`)} detail={detail} />
  );
}

/** `retryAt` is at most 24 hours ahead. */
function describeRetry(retryAt: string | null, now: Date): string {
  if (retryAt === null || new Date(retryAt) <= now) return t('strava.catchUp');
  const time = formatTime(retryAt);
  return t(isSameDay(retryAt, now) ? 'strava.catchUpAt' : 'strava.catchUpTomorrowAt', { time });
}

function AccessBanner({ problem }: { problem: AccessProblem }) {
  const { icon, title, consequence, action, failureMessage } = useAccessRequest(problem);
  const offlineReason = useOfflineReason();
  const detail = offlineReason ? `${consequence}\n${offlineReason}` : consequence;
  return (
    <>
      <Banner icon={icon} tone="due" message={title} detail={detail} action={action} />
      {failureMessage && <ErrorBanner message={failureMessage} />}
    </>
  );
}
