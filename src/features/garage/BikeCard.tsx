import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { InlineWarning } from '@/components/InlineWarning';
import { Row } from '@/components/Layout';
import { NameText } from '@/components/NameText';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findChainPreset, findFittedChain, getChainStatus } from '@/domain/chainStatus';
import { formatOwnerName, getBikeName } from '@/domain/displayNames';
import { joinDetails } from '@/domain/joinDetails';
import { formatDistance } from '@/domain/units';
import { ChainStatusTag } from '@/features/chains/ChainStatusTag';
import { useNicknames, useUnit } from '@/sync/queries';
import { sizes, spacing } from '@/theme';

import { FittedChainSummary } from './FittedChainSummary';
import { NoChainSummary } from './NoChainSummary';
import type { BikeCardProps } from './props';

/** Memoised: an unchanged bike keeps its identity across syncs, so its card does not render. */
export const BikeCard = memo(function BikeCard({
  bike,
  isGlowing,
  onOpenSheet,
}: BikeCardProps & { isGlowing: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nicknames = useNicknames();
  const unit = useUnit();
  const chain = findFittedChain(bike);
  const preset = chain && findChainPreset(bike, chain);
  const openBike = () => navigation.navigate('Bike', { bikeId: bike.id });

  function getSubtitle(): string {
    if (bike.role === 'helper') return formatOwnerName(bike, nicknames);
    return chain ? joinDetails(chain.label, preset?.name) : formatDistance(bike.odometerM, unit);
  }

  // A tap anywhere opens the bike. Only the heading is a control, so that none contains another.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={openBike}>
      <Card testID="bike-card" isGlowing={isGlowing} style={styles.card}>
        <Touchable
          accessibilityHint={t('garage.card.openHint')}
          onPress={openBike}
          style={styles.heading}
        >
          <Row justify="space-between" style={styles.nameRow}>
            <NameText name={getBikeName(bike, nicknames)} />
            {chain && <ChainStatusTag chain={chain} status={getChainStatus(chain, preset)} />}
          </Row>
          <Text variant="secondary">{getSubtitle()}</Text>
        </Touchable>
        {chain ? (
          <FittedChainSummary bike={bike} chain={chain} onOpenSheet={onOpenSheet} />
        ) : (
          <NoChainSummary bike={bike} onOpenSheet={onOpenSheet} />
        )}
        {bike.stravaLinkStatus === 'reconnect_required' && (
          <InlineWarning
            icon="link-variant-off"
            message={t(`garage.card.distanceStopped.${bike.role}`)}
          />
        )}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { minHeight: sizes.touchTarget, marginBottom: -spacing.tiny },
  // Beside a long name the tag moves above it, which keeps the name with its subtitle.
  nameRow: { flexWrap: 'wrap-reverse' },
});
