import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/CardRow';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { BikeTags } from './BikeTags';
import { AddDistanceButton, CardButton } from './CardButton';
import type { BikeCardProps } from './cardProps';

export function NoChainSummary({ bike, onOpenSheet }: BikeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = bike.chains.some((chain) => chain.state === 'shelf')
    ? { label: t('chains.fit.title'), onPress: () => onOpenSheet({ name: 'fit', bikeId: bike.id }) }
    : {
        label: t('garage.card.addChain'),
        onPress: () => navigation.navigate('Bike', { bikeId: bike.id }),
      };
  return (
    <>
      <CardRow
        buttons={
          <>
            <AddDistanceButton bike={bike} onOpenSheet={onOpenSheet} />
            <CardButton bike={bike} variant="tinted" style={styles.grow} {...action} />
          </>
        }
      >
        <Text variant="bodyMedium">{t('garage.card.noChain')}</Text>
      </CardRow>
      <Row wrap>
        <Text variant="secondary" style={styles.grow}>
          {t('garage.card.noChainDetail')}
        </Text>
        <BikeTags bike={bike} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
