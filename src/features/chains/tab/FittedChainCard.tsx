import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadingDivider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/components/useNow';
import { findChainPreset, getChainStatus } from '@/domain/chainStatus';
import { joinDetails } from '@/domain/joinDetails';
import { formatDistance } from '@/domain/units';
import { CHAIN_KIND_ICONS } from '@/features/common/icons';
import { useUnit } from '@/sync/queries';
import { sizes, spacing, toneColors } from '@/theme';

import { ChainCardHeading } from '../ChainCardHeading';
import { ChainCounter } from '../ChainCounter';
import { ChainProgress } from '../ChainProgress';
import { CHAIN_STATUS_APPEARANCES, ChainStatusTag } from '../ChainStatusTag';
import {
  describeExpectedDate,
  describeLastApplication,
  describeNextRideWarning,
  describePace,
  describeRemainingDistance,
} from '../describeChain';
import { EVENT_ICONS } from '../eventIcons';
import { findSwapChain } from '../findSwapChain';
import type { ChainActionProps, ChainProps } from '../props';
import { useFitChain } from '../useFitChain';

import { ChainMenuButton } from './ChainMenuButton';
import { ChainWarnings } from './ChainWarnings';

export function FittedChainCard(props: ChainActionProps) {
  const { bike, chain, onAction } = props;
  const { t } = useTranslation();
  const unit = useUnit();
  const now = useNow();
  const preset = findChainPreset(bike, chain);
  const status = getChainStatus(chain, preset);
  const swapChain = findSwapChain(bike, chain);
  const subtitle = joinDetails(preset?.name, describeLastApplication(chain, now));
  return (
    <Card isGlowing role="group" aria-label={chain.label} style={styles.card}>
      <Column>
        <Row style={styles.header}>
          <Column fill style={styles.heading}>
            <ChainCardHeading chain={chain} title={t('chains.tab.fitted')}>
              <ChainStatusTag chain={chain} status={status} />
            </ChainCardHeading>
          </Column>
          <ChainMenuButton chain={chain} onAction={onAction} />
        </Row>
        <Touchable
          accessibilityHint={t('chains.menu.details')}
          onPress={() => onAction('show_details', chain)}
          style={styles.title}
        >
          <Row gap="tiny">
            <Text variant="cardTitle">{chain.label}</Text>
            <Icon name="chevron-right" size={18} />
          </Row>
          <Text variant="secondary">{subtitle || t(`chains.kind.${chain.kind}`)}</Text>
        </Touchable>
      </Column>
      <Row wrap justify="space-between">
        <ChainCounter bike={bike} chain={chain} variant="counter" />
        <Forecast {...props} />
      </Row>
      <ChainProgress chain={chain} preset={preset} size="large" />
      <ChainWarnings
        chain={chain}
        nextRideWarning={preset && describeNextRideWarning(bike, chain, preset, unit)}
      />
      <FadingDivider />
      <FittedChainStats bike={bike} chain={chain} />
      <FittedChainButtons {...props} />
      {swapChain && <SwapOffer bike={bike} chain={swapChain} />}
    </Card>
  );
}

function Forecast({ bike, chain, onAction }: ChainActionProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const now = useNow();
  const preset = findChainPreset(bike, chain);
  if (!preset) {
    return (
      <Button
        isCompact
        variant="tinted"
        label={t('chains.preset.set')}
        onPress={() => onAction('set_preset', chain)}
      />
    );
  }
  const { tone } = CHAIN_STATUS_APPEARANCES[getChainStatus(chain, preset)];
  const expectedDate = describeExpectedDate(chain, preset, now);
  return (
    <Column align="flex-end" style={styles.forecast}>
      <Text variant="cardTitle" color={tone === 'ok' ? 'textPrimary' : toneColors[tone]}>
        {describeRemainingDistance(chain, preset, unit)}
      </Text>
      {expectedDate && <Text variant="secondary">{expectedDate}</Text>}
    </Column>
  );
}

function FittedChainStats({ bike, chain }: ChainProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const paceStat = {
    label: t(bike.role === 'owner' ? 'chains.stats.pace' : 'chains.stats.sharedPace'),
    value: describePace(chain, unit),
  };
  const degreaseStat = {
    label: t('chains.stats.sinceDegrease'),
    value: formatDistance(chain.distanceSinceDegreaseM, unit),
  };
  return (
    <StatRow
      stats={[
        chain.kind === 'oil' ? degreaseStat : paceStat,
        { label: t('chains.stats.splits'), value: String(chain.quickLinkSplits) },
        { label: t('chains.stats.total'), value: formatDistance(chain.totalDistanceM, unit) },
      ]}
    />
  );
}

function FittedChainButtons({ chain, onAction }: ChainActionProps) {
  const { t } = useTranslation();
  const secondaryAction = chain.kind === 'oil' ? 'degrease' : 'shelve';
  return (
    <Row wrap align="stretch">
      <Button
        variant="filled"
        icon={CHAIN_KIND_ICONS[chain.kind]}
        label={t(`chains.log.title.${chain.kind}`)}
        onPress={() => onAction('log', chain)}
        style={styles.primaryButton}
      />
      <Button
        icon={EVENT_ICONS[secondaryAction]}
        label={t(`chains.event.${secondaryAction}.title`)}
        onPress={() => onAction(secondaryAction, chain)}
        style={styles.secondaryButton}
      />
    </Row>
  );
}

function SwapOffer({ bike, chain }: ChainProps) {
  const { t } = useTranslation();
  const fitChain = useFitChain(bike.id);
  return (
    <Banner
      tone="ok"
      icon="swap-horizontal"
      message={t('chains.tab.readyOffer', { chain: chain.label })}
      action={{
        label: t('chains.tab.swap'),
        accessibilityLabel: t('chains.tab.swapTo', { chain: chain.label }),
        onPress: () => fitChain(chain),
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The menu button's touch target reaches into the card's padding.
  card: { paddingTop: spacing.tiny },
  header: { gap: 0, marginRight: -spacing.medium },
  heading: { paddingVertical: spacing.small },
  title: { minHeight: sizes.touchTarget },
  forecast: { flexGrow: 1 },
  primaryButton: { flexGrow: 4 },
  secondaryButton: { flexGrow: 1 },
});
