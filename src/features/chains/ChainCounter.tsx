import { Text } from '@/components/Text';
import { findChainPreset } from '@/domain/chainStatus';
import { formatDistanceValue } from '@/domain/units';
import { useUnit } from '@/sync/queries';

import { describeCounterSuffix } from './describeChain';
import type { ChainProps } from './props';

/** "275 / 300 km", with the first number large. */
export function ChainCounter({
  bike,
  chain,
  variant,
}: ChainProps & { variant: 'counter' | 'cardCounter' }) {
  const unit = useUnit();
  const suffix = describeCounterSuffix(chain, findChainPreset(bike, chain), unit);
  return (
    <Text variant={variant}>
      {formatDistanceValue(chain.distanceSinceApplyM, unit)}
      <Text variant="secondary">{` ${suffix}`}</Text>
    </Text>
  );
}
