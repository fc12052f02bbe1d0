import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceEvent } from '@/api/types';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen, ScreenList } from '@/components/Screen';
import { EmptyCard } from '@/components/StateCards';
import { showToast } from '@/components/Toast';
import { useNow } from '@/components/useNow';
import { formatDay } from '@/domain/dates';
import { canRemoveEvent } from '@/domain/eventRemoval';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { OfflineBanner } from '@/features/common/ConnectionBanner';
import { showErrorToast } from '@/features/common/showErrorToast';
import type { BikeTabParams } from '@/navigation/routes';
import { useRefresh } from '@/sync/mutations';
import { useIsOnline, useIsQueueBlocked, useNicknames, useUser } from '@/sync/queries';
import { spacing } from '@/theme';

import { EntrySheet } from './EntrySheet';
import { OlderEventsFooter } from './OlderEventsFooter';
import { RefusedWrites } from './RefusedWrites';
import { RemoveEntryDialog } from './RemoveEntryDialog';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

/** In screen heights. Each row holds two gesture handlers, so fewer are kept than by default. */
const RENDER_WINDOW_SIZE = 7;

export function TimelineTab() {
  const { t } = useTranslation();
  const now = useNow();
  const bike = useCurrentBike();
  const user = useUser();
  const nicknames = useNicknames();
  const isOnline = useIsOnline();
  const isQueueBlocked = useIsQueueBlocked();
  const refresh = useRefresh();
  const { entries, events, older, refusedWrites, removeEvent, discardWrite } = useTimeline(bike);
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const [removalEventId, setRemovalEventId] = useState<string | null>(null);

  const pagedBike = { ...bike, events };
  const openEvent = events.find(({ id }) => id === openEventId);
  const removalEvent = events.find(({ id }) => id === removalEventId);
  const hasRefusals = refusedWrites.length > 0;

  function confirmRemoval(event: ServiceEvent) {
    setRemovalEventId(null);
    removeEvent(event).then(
      () => showToast({ message: t('timeline.remove.done') }),
      showErrorToast,
    );
  }

  return (
    <Screen>
      <ScreenList
        testID="timeline"
        data={entries}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => (
          <TimelineRow
            {...item}
            bike={bike}
            unit={user.unit}
            nicknames={nicknames}
            dayLabel={formatDay(item.event.at, now)}
            isRemovable={canRemoveEvent(item.event, bike, user.id)}
            onOpen={setOpenEventId}
            onRemove={setRemovalEventId}
          />
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner />
            {hasRefusals && (
              <RefusedWrites
                bike={pagedBike}
                writes={refusedWrites}
                onDiscard={(writeId) => discardWrite(writeId).catch(showErrorToast)}
              />
            )}
          </>
        }
        ListHeaderComponentStyle={(!isOnline || isQueueBlocked || hasRefusals) && styles.header}
        ListEmptyComponent={<EmptyTimeline />}
        ListFooterComponent={<OlderEventsFooter older={older} />}
        onEndReached={older.hasMore && !older.error ? older.loadMore : undefined}
        windowSize={RENDER_WINDOW_SIZE}
        refresh={refresh}
        contentContainerStyle={styles.list}
      />
      {openEvent && (
        <EntrySheet
          bike={bike}
          event={openEvent}
          onRemove={setRemovalEventId}
          onClose={() => setOpenEventId(null)}
        />
      )}
      {removalEvent && (
        <RemoveEntryDialog
          bike={pagedBike}
          event={removalEvent}
          onConfirm={() => confirmRemoval(removalEvent)}
          onOpenEntry={setOpenEventId}
          onClose={() => setRemovalEventId(null)}
        />
      )}
    </Screen>
  );
}

function EmptyTimeline() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<BikeTabParams>>();
  return (
    <EmptyCard
      graphic={<IconTile icon="history" />}
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
    >
      <Button
        variant="tinted"
        icon="link-variant"
        label={t('timeline.empty.action')}
        onPress={() => navigation.navigate('Chains')}
      />
    </EmptyCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: spacing.medium, paddingBottom: spacing.medium },
});
