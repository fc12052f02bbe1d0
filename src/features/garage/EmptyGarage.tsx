import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard, ListRow } from '@/components/List';
import { Logo } from '@/components/Logo';
import { ScreenScrollView } from '@/components/Screen';
import { EmptyCard } from '@/components/StateCards';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';

export function EmptyGarage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  return (
    <ScreenScrollView refresh={refresh}>
      <ConnectionBanner />
      <EmptyCard
        graphic={<Logo />}
        title={t('garage.empty.title')}
        message={t('garage.empty.message')}
      >
        <Button
          variant="filled"
          icon="cloud-download-outline"
          label={t('garage.empty.importFromStrava')}
          onPress={() => navigation.navigate('ImportBikes')}
        />
        <Button
          icon="plus"
          label={t('garage.empty.addByHand')}
          onPress={() => navigation.navigate('AddBike')}
        />
      </EmptyCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon="qrcode-scan" />}
          title={t('garage.empty.joinTitle')}
          subtitle={t('garage.empty.joinMessage')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Join')}
        />
      </ListCard>
    </ScreenScrollView>
  );
}
