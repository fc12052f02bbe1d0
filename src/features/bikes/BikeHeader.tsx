import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { NameText } from '@/components/NameText';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getBikeName } from '@/domain/displayNames';
import { formatDistance } from '@/domain/units';
import { useNicknames, useUnit } from '@/sync/queries';

import { useCurrentBike } from './CurrentBikeContext';
import { DistanceSheet } from './DistanceSheet';

export function BikeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bike = useCurrentBike();
  const nicknames = useNicknames();
  const unit = useUnit();
  const [isAddingDistance, setIsAddingDistance] = useState(false);
  return (
    <>
      <ScreenHeader
        title={<NameText role="heading" name={getBikeName(bike, nicknames)} />}
        subtitle={formatDistance(bike.odometerM, unit)}
        onBack={() => navigation.dispatch(StackActions.pop())}
        actions={
          bike.stravaLinkStatus === 'none' && (
            <IconButton
              icon="plus-circle-outline"
              accessibilityLabel={t('bikes.distance.title')}
              onPress={() => setIsAddingDistance(true)}
            />
          )
        }
      />
      {isAddingDistance && <DistanceSheet bike={bike} onClose={() => setIsAddingDistance(false)} />}
    </>
  );
}
