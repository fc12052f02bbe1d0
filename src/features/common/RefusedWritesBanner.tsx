import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeErrorCode } from '@/api/errors';
import { ErrorBanner } from '@/components/Banner';
import { formatBikeName } from '@/domain/displayNames';
import { useNicknames, usePendingWrites, useSnapshot } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

import { showErrorToast } from './showErrorToast';

/** Shows until every refused write is discarded, and leads to the timeline that lists the oldest. */
export function RefusedWritesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const nicknames = useNicknames();
  const refusedWrites = usePendingWrites().filter((write) => write.errorCode !== null);
  const [write] = refusedWrites;
  const bike = useSnapshot(({ bikesById }) => bikesById[write?.bikeId ?? ''] ?? null);
  if (!write?.errorCode) return null;

  const message = t('timeline.refused.banner', { count: refusedWrites.length });
  if (!bike) {
    const discardWrite = () => engine.discardWrite(write.id).catch(showErrorToast);
    return (
      <ErrorBanner
        message={message}
        detail={describeErrorCode(write.errorCode)}
        action={{ label: t('timeline.refused.discard'), onPress: discardWrite }}
      />
    );
  }
  const openTimeline = () =>
    navigation.navigate('Bike', { bikeId: bike.id, screen: 'Timeline' }, { pop: true });
  return (
    <ErrorBanner
      message={message}
      detail={formatBikeName(bike, nicknames)}
      action={{ label: t('timeline.refused.review'), onPress: openTimeline }}
    />
  );
}
