import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ScreenList } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { findChainPreset, findFittedChain, listShelfChains } from '@/domain/chainStatus';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { OpenFlags } from '@/features/flags/OpenFlags';
import { useRefresh } from '@/sync/mutations';

import { AddChainSheet } from './AddChainSheet';
import { EmptyShelf } from './tab/EmptyShelf';
import { FittedChainCard } from './tab/FittedChainCard';
import { LogUsedChainsButton } from './tab/LogUsedChainsButton';
import { NoChainFittedCard } from './tab/NoChainFittedCard';
import { RetiredChains } from './tab/RetiredChains';
import { ShelfChainCard } from './tab/ShelfChainCard';
import { useChainActions } from './useChainActions';

export function ChainsTab() {
  const { t } = useTranslation();
  const bike = useCurrentBike();
  const refresh = useRefresh();
  const { startAction, actionSheet } = useChainActions(bike);
  const [isAdding, setIsAdding] = useState(false);
  const fittedChain = findFittedChain(bike);
  const openAddSheet = () => setIsAdding(true);

  const header = (
    <Column gap="medium">
      <ConnectionBanner />
      <OpenFlags bike={bike} />
      {fittedChain ? (
        <FittedChainCard bike={bike} chain={fittedChain} onAction={startAction} />
      ) : (
        <NoChainFittedCard bike={bike} onAction={startAction} onAddChain={openAddSheet} />
      )}
      <SectionHeader
        title={t('chains.tab.shelf')}
        action={
          <Button variant="text" icon="plus" label={t('chains.add.title')} onPress={openAddSheet} />
        }
      />
      <LogUsedChainsButton bike={bike} kind="wax" />
      <LogUsedChainsButton bike={bike} kind="oil" />
    </Column>
  );

  return (
    <>
      <ScreenList
        data={listShelfChains(bike)}
        refresh={refresh}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyShelf}
        ListFooterComponent={<RetiredChains bike={bike} onAction={startAction} />}
        renderItem={({ item }) => (
          <ShelfChainCard
            chain={item}
            preset={findChainPreset(bike, item)}
            onAction={startAction}
          />
        )}
      />
      {actionSheet}
      {isAdding && <AddChainSheet bike={bike} onClose={() => setIsAdding(false)} />}
    </>
  );
}
