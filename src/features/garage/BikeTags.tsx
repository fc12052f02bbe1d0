import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Tag } from '@/components/Tag';
import { PendingTag } from '@/features/common/PendingTag';
import { DueRemindersTag } from '@/features/reminders/DueRemindersTag';
import { usePendingWrites } from '@/sync/queries';

/** What needs attention besides the chain. Its parent lays the tags out. */
export function BikeTags({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const writes = usePendingWrites(bike.id);
  const refusedCount = writes.filter((write) => write.errorCode !== null).length;
  return (
    <>
      {bike.flags.length > 0 && (
        <Tag
          tone="critical"
          icon="flag-outline"
          label={t('garage.card.openFlags', { count: bike.flags.length })}
        />
      )}
      <DueRemindersTag bike={bike} />
      {refusedCount > 0 && (
        <Tag
          tone="critical"
          icon="cloud-alert-outline"
          label={t('garage.card.refusedWrites', { count: refusedCount })}
        />
      )}
      {writes.length > refusedCount && <PendingTag />}
    </>
  );
}
