import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Bike, Chain } from '@/api/types';

import { ChainEventSheet } from './ChainEventSheet';
import { ChainMenu } from './ChainMenu';
import { ChainPresetSheet } from './ChainPresetSheet';
import { DeleteChainDialog } from './DeleteChainDialog';
import { EditChainSheet } from './EditChainSheet';
import { FitChainSheet } from './FitChainSheet';
import { LogSheet } from './LogSheet';
import { MeasureWearSheet } from './MeasureWearSheet';
import type { ChainAction, ChainActionProps, ChainSheetProps } from './props';

type SheetAction = Exclude<ChainAction, 'show_details'>;

/** Starts an action on a chain. The screen renders `actionSheet` outside its list rows. */
export function useChainActions(bike: Bike) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<{ action: SheetAction; chainId: string } | null>(null);
  const chain = bike.chains.find(({ id }) => id === openSheet?.chainId);

  const startAction = useCallback(
    (action: ChainAction, { id: chainId, bikeId }: Chain) => {
      if (action === 'show_details') navigation.navigate('ChainDetail', { bikeId, chainId });
      else setOpenSheet({ action, chainId });
    },
    [navigation],
  );

  const actionSheet = openSheet && chain && (
    <ChainSheet
      action={openSheet.action}
      bike={bike}
      chain={chain}
      onAction={startAction}
      onClose={() => setOpenSheet(null)}
    />
  );
  return { startAction, actionSheet };
}

function ChainSheet({
  action,
  onAction,
  ...props
}: ChainSheetProps & ChainActionProps & { action: SheetAction }) {
  const { bike, chain, onClose } = props;
  switch (action) {
    case 'show_menu':
      return <ChainMenu onAction={onAction} {...props} />;
    case 'log':
      return <LogSheet bike={bike} chainId={chain.id} onClose={onClose} />;
    case 'swap':
      return <FitChainSheet bike={bike} onClose={onClose} />;
    case 'set_preset':
      return <ChainPresetSheet {...props} />;
    case 'edit':
      return <EditChainSheet {...props} />;
    case 'measure_wear':
      return <MeasureWearSheet {...props} />;
    case 'delete':
      return <DeleteChainDialog {...props} />;
    default:
      return <ChainEventSheet kind={action} {...props} />;
  }
}
