import type { Bike, Chain } from '@/api/types';

export interface ChainProps {
  bike: Bike;
  chain: Chain;
}

export interface ChainSheetProps extends ChainProps {
  onClose: () => void;
}

/** Events that need only a chain and a time. */
export type SimpleEventKind = 'degrease' | 'fit' | 'shelve' | 'replace_quick_link' | 'retire';

export type ChainAction =
  | SimpleEventKind
  | 'show_menu'
  | 'show_details'
  | 'log'
  | 'swap'
  | 'set_preset'
  | 'edit'
  | 'measure_wear'
  | 'delete';

export interface ChainActionProps extends ChainProps {
  onAction: (action: ChainAction, chain: Chain) => void;
}
