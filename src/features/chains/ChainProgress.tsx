import { useTranslation } from 'react-i18next';

import type { Chain, Preset } from '@/api/types';
import { ChainProgressBar } from '@/components/ProgressBar';
import { getChainStatus } from '@/domain/chainStatus';

import { CHAIN_STATUS_APPEARANCES } from './ChainStatusTag';

interface ChainProgressProps {
  chain: Chain;
  preset: Preset | undefined;
  size: 'large' | 'medium' | 'small';
}

/** The share of the interval that is used. It is empty without a preset, and grey unless fitted. */
export function ChainProgress({ chain, preset, size }: ChainProgressProps) {
  const { t } = useTranslation();
  const { tone } = CHAIN_STATUS_APPEARANCES[getChainStatus(chain, preset)];
  return (
    <ChainProgressBar
      size={size}
      ratio={preset ? chain.distanceSinceApplyM / preset.intervalM : 0}
      tone={chain.state === 'fitted' ? tone : 'neutral'}
      accessibilityLabel={t('chains.counter.progress', { chain: chain.label })}
    />
  );
}
