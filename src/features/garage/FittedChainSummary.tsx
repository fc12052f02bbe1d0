import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Chain } from '@/api/types';
import type { ButtonProps } from '@/components/Button';
import { CardRow } from '@/components/CardRow';
import { InlineWarning } from '@/components/InlineWarning';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useNow } from '@/components/useNow';
import { findChainPreset, getChainStatus } from '@/domain/chainStatus';
import { joinDetails } from '@/domain/joinDetails';
import { ChainCounter } from '@/features/chains/ChainCounter';
import { ChainProgress } from '@/features/chains/ChainProgress';
import {
  describeExpectedDate,
  describeNextRideWarning,
  describeRemainingDistance,
} from '@/features/chains/describeChain';
import { findSwapChain } from '@/features/chains/findSwapChain';
import { useFitChain } from '@/features/chains/useFitChain';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useUnit } from '@/sync/queries';

import { BikeTags } from './BikeTags';
import { AddDistanceButton, CardButton } from './CardButton';
import type { BikeCardProps } from './props';

export function FittedChainSummary({ bike, chain, onOpenSheet }: BikeCardProps & { chain: Chain }) {
  const { t } = useTranslation();
  const now = useNow();
  const unit = useUnit();
  const isNarrow = useIsNarrow();
  const fitChain = useFitChain(bike.id);
  const preset = findChainPreset(bike, chain);
  const status = getChainStatus(chain, preset);
  const isDue = status === 'due' || status === 'overdue';
  const nextRideWarning = preset && !isDue && describeNextRideWarning(bike, chain, preset, unit);
  const statusDetail = preset
    ? joinDetails(
        describeRemainingDistance(chain, preset, unit),
        describeExpectedDate(chain, preset, now),
      )
    : t('garage.card.noPreset');

  function getSecondaryAction(): ButtonProps | null {
    if (!preset) {
      return {
        variant: 'tinted',
        icon: 'bell-plus-outline',
        label: t('chains.preset.set'),
        onPress: () => onOpenSheet({ name: 'preset', bikeId: bike.id, chainId: chain.id }),
      };
    }
    const swapChain = findSwapChain(bike, chain);
    if (!swapChain) return null;
    return {
      icon: 'swap-horizontal',
      label: t('chains.fit.named', { chain: swapChain.label }),
      onPress: () => fitChain(swapChain),
    };
  }

  const secondaryAction = getSecondaryAction();
  const hasButtonRow = isNarrow || secondaryAction !== null;
  const logButton = (
    <CardButton
      bike={bike}
      variant={isDue ? 'tinted' : 'outlined'}
      icon={CHAIN_KIND_ICONS[chain.kind]}
      label={t(`chains.log.title.${chain.kind}`)}
      onPress={() => onOpenSheet({ name: 'log', bikeId: bike.id, chainId: chain.id })}
      style={styles.grow}
    />
  );

  return (
    <>
      <CardRow
        buttons={
          <>
            <AddDistanceButton bike={bike} onOpenSheet={onOpenSheet} />
            {!hasButtonRow && logButton}
          </>
        }
      >
        <ChainCounter bike={bike} chain={chain} variant="cardCounter" />
      </CardRow>
      {preset && <ChainProgress chain={chain} preset={preset} size="medium" />}
      <Row wrap>
        <Text variant="secondary" style={styles.grow}>
          {statusDetail}
        </Text>
        <BikeTags bike={bike} />
      </Row>
      {nextRideWarning && <InlineWarning icon="bike-fast" message={nextRideWarning} />}
      {hasButtonRow && (
        <Row wrap align="stretch">
          {secondaryAction && <CardButton bike={bike} style={styles.grow} {...secondaryAction} />}
          {logButton}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
