import type { Bike } from '@/api/types';
import { formatName, getPersonName } from '@/domain/displayNames';
import { useNicknames } from '@/sync/queries';

/** The owner's name as the viewer sees it, with their nickname. */
export function useOwnerLabel(bike: Bike): string {
  return formatName(getPersonName(bike.ownerId, bike.ownerName, useNicknames()));
}
