import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useNow } from '@/components/useNow';
import { formatShortDate, formatTime } from '@/domain/dates';
import { showErrorToast } from '@/features/common/showErrorToast';
import { t } from '@/i18n';
import { useAccountMutation } from '@/sync/mutations';
import { useBikes, useIsOnline, useStravaState, useUser } from '@/sync/queries';
import { spacing } from '@/theme';

/** Who is signed in and when Strava was last read. `StravaNotices` states any problem. */
export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const isOnline = useIsOnline();
  const strava = useStravaState();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const resyncButton = strava.status !== 'reconnect_required' && (
    <ResyncButton isDisabled={!isOnline} />
  );
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={<Text variant="cardTitle">{displayName}</Text>}
        subtitle={
          <>
            <Text variant="secondary">{describeStravaSync(strava, now)}</Text>
            {!isOnline && <Text variant="caption">{t('settings.strava.resyncOffline')}</Text>}
          </>
        }
        trailing={!isNarrow && resyncButton}
      />
      {isNarrow && resyncButton && <View style={styles.buttonLine}>{resyncButton}</View>}
    </ListCard>
  );
}

function ResyncButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const hasLinkedBike = useBikes().some((bike) => bike.stravaGearId !== null);
  const { mutate, isPending } = useAccountMutation((api) =>
    api.POST('/v1/strava/sync', { body: { fullHistory: true } }),
  );

  function confirmResync() {
    const message = t(`settings.strava.${hasLinkedBike ? 'resyncStarted' : 'noLinkedBike'}`);
    showToast({ icon: 'sync', message });
  }

  return (
    <Button
      isCompact
      icon="sync"
      label={t('settings.strava.resync')}
      isDisabled={isDisabled}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onSuccess: confirmResync, onError: showErrorToast })}
    />
  );
}

function describeStravaSync({ status, lastSyncedAt }: Account['strava'], now: Date): string {
  if (status === 'syncing') return t('settings.strava.syncing');
  if (lastSyncedAt === null) return t('settings.strava.neverSynced');
  const time = formatTime(lastSyncedAt);
  return isSameDay(lastSyncedAt, now)
    ? t('settings.strava.syncedToday', { time })
    : t('settings.strava.syncedEarlier', { date: formatShortDate(lastSyncedAt, now), time });
}

const styles = StyleSheet.create({
  buttonLine: { paddingBottom: spacing.card },
});
