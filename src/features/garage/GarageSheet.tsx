import { useEffect } from 'react';

import { DistanceSheet } from '@/features/bikes/DistanceSheet';
import { ChainPresetSheet } from '@/features/chains/ChainPresetSheet';
import { FitChainSheet } from '@/features/chains/FitChainSheet';
import { LogSheet } from '@/features/chains/LogSheet';
import { useBike } from '@/sync/queries';

export type SheetRequest =
  | { name: 'distance' | 'fit'; bikeId: string }
  | { name: 'log' | 'preset'; bikeId: string; chainId: string };

/** The sheet that a card asked for. It lives outside the list, whose rows can unmount. */
export function GarageSheet({ request, onClose }: { request: SheetRequest; onClose: () => void }) {
  const bike = useBike(request.bikeId);
  useEffect(() => {
    if (!bike) onClose();
  }, [bike, onClose]);

  if (!bike) return null;
  switch (request.name) {
    case 'distance':
      return <DistanceSheet bike={bike} onClose={onClose} />;
    case 'fit':
      return <FitChainSheet bike={bike} onClose={onClose} />;
    case 'log':
      return <LogSheet bike={bike} chainId={request.chainId} onClose={onClose} />;
    case 'preset': {
      const chain = bike.chains.find(({ id }) => id === request.chainId);
      return chain && <ChainPresetSheet bike={bike} chain={chain} onClose={onClose} />;
    }
  }
}
