import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, ChainKind } from '@/api/types';
import { Button } from '@/components/Button';
import { getChainStatus } from '@/domain/chainStatus';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';

import { LogSheet } from '../LogSheet';

/** Opens the Log sheet with every Used chain of one kind selected. */
export function LogUsedChainsButton({ bike, kind }: { bike: Bike; kind: ChainKind }) {
  const { t } = useTranslation();
  const [[chainId, ...additionalChainIds], setSheetChainIds] = useState<string[]>([]);
  const usedChains = bike.chains.filter(
    (chain) => chain.kind === kind && getChainStatus(chain, undefined) === 'used',
  );
  return (
    <>
      {usedChains[0] && (
        <Button
          isCompact
          icon={CHAIN_KIND_ICONS[kind]}
          label={t(`chains.tab.logUsed.${kind}`, {
            count: usedChains.length,
            chain: usedChains[0].label,
          })}
          onPress={() => setSheetChainIds(usedChains.map(({ id }) => id))}
        />
      )}
      {chainId && (
        <LogSheet
          bike={bike}
          chainId={chainId}
          additionalChainIds={additionalChainIds}
          onClose={() => setSheetChainIds([])}
        />
      )}
    </>
  );
}
