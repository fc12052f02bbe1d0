import { createContext, use } from 'react';

import type { Bike } from '@/api/types';

export const CurrentBikeContext = createContext<Bike | null>(null);

/** The bike whose tabs are open. A sheet's children render in a portal, so pass it to them as a prop. */
export function useCurrentBike(): Bike {
  const bike = use(CurrentBikeContext);
  if (!bike) throw new Error('useCurrentBike requires a CurrentBikeContext provider');
  return bike;
}
