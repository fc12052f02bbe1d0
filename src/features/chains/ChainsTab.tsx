import { ListCard, ListRow } from '@/components/List';
import { ScreenScrollView } from '@/components/Screen';
import { formatDistance } from '@/domain/units';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';
import { useUnit } from '@/sync/queries';

export function ChainsTab() {
  const bike = useCurrentBike();
  const unit = useUnit();
  const refresh = useRefresh();
  return (
    <ScreenScrollView refresh={refresh}>
      <ConnectionBanner />
      <ListCard>
        {bike.chains.map((chain) => (
          <ListRow
            key={chain.id}
            title={chain.label}
            subtitle={formatDistance(chain.distanceSinceApplyM, unit)}
          />
        ))}
      </ListCard>
    </ScreenScrollView>
  );
}
