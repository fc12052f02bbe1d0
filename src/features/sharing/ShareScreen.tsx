import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatName, getBikeName } from '@/domain/displayNames';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { CurrentBikeProvider } from '@/features/bikes/CurrentBikeProvider';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import type { RootScreenProps } from '@/navigation/routes';
import { useRefresh } from '@/sync/mutations';
import { useNicknames } from '@/sync/queries';

import { MemberList } from './MemberList';
import { ShareCodeCard } from './ShareCodeCard';

export function ShareScreen({ route }: RootScreenProps<'Share'>) {
  return (
    <CurrentBikeProvider bikeId={route.params.bikeId}>
      <ShareContent />
    </CurrentBikeProvider>
  );
}

function ShareContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bike = useCurrentBike();
  const nicknames = useNicknames();
  const refresh = useRefresh();
  return (
    <Screen>
      <ScreenHeader
        title={t('sharing.share.title')}
        subtitle={formatName(getBikeName(bike, nicknames))}
        onBack={navigation.goBack}
      />
      <ScreenScrollView refresh={refresh}>
        <ConnectionBanner />
        {bike.shareCode !== null && <ShareCodeCard bike={bike} code={bike.shareCode} />}
        <MemberList bike={bike} />
      </ScreenScrollView>
    </Screen>
  );
}
