import type { Bike } from '@/api/types';
import { formatName, getBikeName } from '@/domain/displayNames';
import { useNicknames } from '@/sync/queries';

/** The bike's name as the viewer sees it, with their nickname. */
export function useBikeLabel(bike: Bike): string {
  return formatName(getBikeName(bike, useNicknames()));
}
