import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Bike } from '@/api/types';
import { Button, type ButtonProps } from '@/components/Button';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useUnit } from '@/sync/queries';
import { spacing } from '@/theme';

import type { BikeCardProps } from './props';

/** Every card has the same buttons, so screen readers also get the bike's name. */
export function CardButton({ bike, accessibilityLabel, ...props }: ButtonProps & { bike: Bike }) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const action = accessibilityLabel ?? props.label;
  return (
    <Button
      isCompact
      accessibilityLabel={t('garage.card.actionOnBike', { action, bike: bikeName })}
      {...props}
    />
  );
}

/** Renders nothing on a bike that takes its distance from Strava. */
export function AddDistanceButton({ bike, onOpenSheet }: BikeCardProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  if (bike.stravaLinkStatus !== 'none') return null;
  return (
    <CardButton
      bike={bike}
      icon="plus"
      label={t(`common.unit.${unit}`)}
      accessibilityLabel={t('bikes.distance.title')}
      onPress={() => onOpenSheet({ name: 'distance', bikeId: bike.id })}
      style={styles.addDistance}
    />
  );
}

const styles = StyleSheet.create({
  addDistance: { flexGrow: 1, gap: 2, paddingLeft: 6, paddingRight: spacing.small },
});
