import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Tag } from '@/components/Tag';
import { findFittedChain } from '@/domain/chainStatus';
import { isChainWornOut } from '@/domain/chainWear';
import { WearTag } from '@/features/chains/WearTag';
import { PendingTag } from '@/features/common/PendingTag';
import { DueRemindersTag } from '@/features/reminders/DueRemindersTag';
import { usePendingWrites } from '@/sync/queries';

/** What needs attention besides wax or oil. Its parent lays the tags out. */
export function BikeTags({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const chain = findFittedChain(bike);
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
      {chain && isChainWornOut(chain) && <WearTag status="worn_out" />}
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
