import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Preset } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getChainStatus } from '@/domain/chainStatus';
import { joinDetails } from '@/domain/joinDetails';
import { formatDistance } from '@/domain/units';
import { PendingTag } from '@/features/common/PendingTag';
import { useUnit } from '@/sync/queries';
import { sizes, spacing } from '@/theme';

import { ChainProgress } from '../ChainProgress';
import { ChainStatusTag } from '../ChainStatusTag';
import { describeCounter } from '../describeChain';
import type { ChainActionProps } from '../props';
import { useFitChain } from '../useFitChain';
import { useIsChainPending } from '../useIsChainPending';

import { ChainMenuButton } from './ChainMenuButton';
import { ChainWarnings } from './ChainWarnings';

interface ShelfChainCardProps extends Omit<ChainActionProps, 'bike'> {
  preset: Preset | undefined;
}

/** Does not take the bike, so that a write renders only the cards of the chains it changes. */
export const ShelfChainCard = memo(function ShelfChainCard({
  chain,
  preset,
  onAction,
}: ShelfChainCardProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const fitChain = useFitChain(chain.bikeId);
  const isPending = useIsChainPending(chain);
  return (
    <Card role="group" aria-label={chain.label} style={styles.card}>
      <Row style={styles.header}>
        <Touchable
          accessibilityHint={t('chains.menu.details')}
          onPress={() => onAction('show_details', chain)}
          style={styles.title}
        >
          <Row wrap style={styles.tags}>
            <Text variant="cardTitle">{chain.label}</Text>
            <ChainStatusTag chain={chain} status={getChainStatus(chain, preset)} />
            {isPending && <PendingTag />}
          </Row>
          <Text variant="secondary">
            {joinDetails(
              describeCounter(chain, preset, unit),
              t('chains.tab.splits', { count: chain.quickLinkSplits }),
            )}
          </Text>
          {chain.kind === 'oil' && (
            <Text variant="secondary">
              {t('chains.tab.oiledDetail', {
                distance: formatDistance(chain.distanceSinceDegreaseM, unit),
              })}
            </Text>
          )}
        </Touchable>
        <Button
          isCompact
          label={t('chains.fit.action')}
          accessibilityLabel={t('chains.fit.named', { chain: chain.label })}
          onPress={() => fitChain(chain)}
        />
        <ChainMenuButton chain={chain} onAction={onAction} />
      </Row>
      {preset ? (
        <ChainProgress chain={chain} preset={preset} size="small" />
      ) : (
        <Button
          variant="text"
          label={t('chains.preset.set')}
          accessibilityLabel={t('chains.preset.setFor', { chain: chain.label })}
          onPress={() => onAction('set_preset', chain)}
          style={styles.presetButton}
        />
      )}
      <ChainWarnings chain={chain} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingTop: spacing.medium },
  header: { gap: 0, marginRight: -spacing.medium },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.small,
  },
  tags: { rowGap: 2 },
  presetButton: { alignSelf: 'flex-start', marginVertical: -spacing.small },
});
