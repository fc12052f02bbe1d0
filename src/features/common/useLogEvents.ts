import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { EventInput, Write } from '@/domain/pendingWrites/types';
import { useServices } from '@/services/ServicesContext';
import { useSyncEngine } from '@/sync/SessionContext';

import { showErrorToast } from './showErrorToast';

/** Returns a function that queues events on a bike, then confirms with a toast that offers Undo. */
export function useLogEvents(bikeId: string) {
  const logWrites = useLogWrites(bikeId);
  return function logEvents(events: EventInput[], confirmation: string): Promise<void> {
    const writes = events.map((event): Write => ({ type: 'create_event', bikeId, event }));
    return logWrites(writes, confirmation);
  };
}

/** As `useLogEvents`, for any write that adds a timeline entry. */
export function useLogWrites(bikeId: string) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const engine = useSyncEngine();

  function removeEvents(eventIds: string[]) {
    return engine.enqueueWrites(
      eventIds.map((eventId) => ({ type: 'remove_event', bikeId, eventId })),
    );
  }

  return async function logWrites(writes: Write[], confirmation: string): Promise<void> {
    const queuedWrites = await engine.enqueueWrites(writes);
    const newestFirstIds = queuedWrites.map((write) => write.id).reverse();
    void haptics.playLightImpact();
    showToast({
      message: confirmation,
      action: {
        label: t('common.undo'),
        onPress: () => removeEvents(newestFirstIds).catch(showErrorToast),
      },
    });
  };
}
