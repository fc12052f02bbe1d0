import type { Bike } from '@/api/types';
import { formatBikeName, formatOwnerName } from '@/domain/displayNames';
import { useNicknames } from '@/sync/queries';

/** The bike's name with the viewer's nickname for it. */
export function useBikeName(bike: Bike): string {
  return formatBikeName(bike, useNicknames());
}

/** The owner's name with the viewer's nickname for them. */
export function useOwnerName(bike: Bike): string {
  return formatOwnerName(bike, useNicknames());
}
