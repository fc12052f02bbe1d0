import type { Bike, Chain } from '@/api/types';

export interface ChainProps {
  bike: Bike;
  chain: Chain;
}

export interface ChainSheetProps extends ChainProps {
  onClose: () => void;
}
