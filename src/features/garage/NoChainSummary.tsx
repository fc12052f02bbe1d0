import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardRow } from '@/components/CardRow';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { BikeTags } from './BikeTags';
import { AddDistanceButton, CardButton } from './CardButton';
import type { BikeCardProps } from './props';

export function NoChainSummary({ bike, onOpenSheet }: BikeCardProps) {
  const { t } = useTranslation();
  const hasShelfChain = bike.chains.some((chain) => chain.state === 'shelf');
  return (
    <>
      <CardRow
        buttons={
          <>
            <AddDistanceButton bike={bike} onOpenSheet={onOpenSheet} />
            <CardButton
              bike={bike}
              variant="tinted"
              label={t(hasShelfChain ? 'chains.fit.title' : 'garage.card.addChain')}
              onPress={() => onOpenSheet({ name: 'fit', bikeId: bike.id })}
              style={styles.grow}
            />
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
