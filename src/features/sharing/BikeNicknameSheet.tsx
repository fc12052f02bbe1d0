import type { Bike } from '@/api/types';
import { getBikeName } from '@/domain/displayNames';
import { useNicknames } from '@/sync/queries';

import { NicknameSheet } from './NicknameSheet';

export function BikeNicknameSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const nicknames = useNicknames();
  return (
    <NicknameSheet
      target={{ targetType: 'bike', targetId: bike.id }}
      name={getBikeName(bike, nicknames)}
      onClose={onClose}
    />
  );
}
