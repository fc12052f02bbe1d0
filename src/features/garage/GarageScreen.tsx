import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/List';
import { Logo } from '@/components/Logo';
import { Screen, ScreenList } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { EmptyCard } from '@/components/StateCards';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';
import { useBikes } from '@/sync/queries';

export function GarageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bikes = useBikes();
  const refresh = useRefresh();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.garage')} />
      <ScreenList
        data={bikes}
        refresh={refresh}
        ListHeaderComponent={ConnectionBanner}
        ListEmptyComponent={
          <EmptyCard
            graphic={<Logo />}
            title={t('garage.empty.title')}
            message={t('garage.empty.message')}
          />
        }
        renderItem={({ item: bike }) => (
          <ListCard>
            <ListRow
              title={bike.name}
              onPress={() => navigation.navigate('Bike', { bikeId: bike.id })}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
