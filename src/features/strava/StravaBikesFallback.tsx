import { useTranslation } from 'react-i18next';

import { describeError, getErrorCode } from '@/api/errors';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { EmptyCard, ErrorCard, SkeletonCards } from '@/components/StateCards';
import { useIsOnline } from '@/sync/queries';

import { useAccessRequest, type AccessProblem } from './useAccessRequest';
import type { StravaBikeQuery } from './useStravaBikes';

/** The offline, no-access, loading, error or empty state of the Strava bike list. */
export function StravaBikesFallback({ query }: { query: StravaBikeQuery }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { accessProblem, error, isFetching, refetch } = query;

  if (!isOnline) {
    return (
      <EmptyCard
        graphic={<IconTile icon="cloud-off-outline" tone="neutral" />}
        title={t('common.connection.required')}
        message={t('strava.bikeList.offline')}
      />
    );
  }
  if (accessProblem) return <AccessCard problem={accessProblem} />;
  if (isFetching) return <SkeletonCards />;
  if (getErrorCode(error) === 'strava_rate_limited') {
    return (
      <EmptyCard
        graphic={<IconTile icon="timer-sand" tone="due" />}
        title={t('strava.bikeList.busy.title')}
        message={t('strava.bikeList.busy.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={refetch} />
      </EmptyCard>
    );
  }
  if (error) {
    return (
      <ErrorCard
        title={t('strava.bikeList.failed')}
        message={describeError(error)}
        onRetry={refetch}
      />
    );
  }
  return (
    <EmptyCard
      graphic={<IconTile icon="bicycle" />}
      title={t('strava.bikeList.empty.title')}
      message={t('strava.bikeList.empty.message')}
    >
      <Button label={t('strava.bikeList.empty.reload')} icon="refresh" onPress={refetch} />
    </EmptyCard>
  );
}

function AccessCard({ problem }: { problem: AccessProblem }) {
  const { icon, title, consequence, action, failureMessage } = useAccessRequest(problem);
  return (
    <EmptyCard graphic={<IconTile icon={icon} tone="due" />} title={title} message={consequence}>
      {failureMessage && <ErrorBanner message={failureMessage} />}
      <Button variant="filled" {...action} />
    </EmptyCard>
  );
}
