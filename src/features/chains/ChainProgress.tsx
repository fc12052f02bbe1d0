import { useTranslation } from 'react-i18next';

import { ChainProgressBar } from '@/components/ProgressBar';
import { findChainPreset, getChainStatus } from '@/domain/chainStatus';

import { CHAIN_STATUS_APPEARANCES } from './ChainStatusTag';
import type { ChainProps } from './props';

/** The share of the interval that is used. It is empty without a preset, and grey unless fitted. */
export function ChainProgress({
  bike,
  chain,
  size,
}: ChainProps & { size: 'large' | 'medium' | 'small' }) {
  const { t } = useTranslation();
  const preset = findChainPreset(bike, chain);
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
