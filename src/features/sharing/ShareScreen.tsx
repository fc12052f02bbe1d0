import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { CurrentBikeProvider } from '@/features/bikes/CurrentBikeProvider';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useBikeName } from '@/features/common/useDisplayNames';
import type { RootScreenProps } from '@/navigation/routes';
import { useRefresh } from '@/sync/mutations';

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
  const bikeName = useBikeName(bike);
  const refresh = useRefresh();
  return (
    <Screen>
      <ScreenHeader
        title={t('sharing.share.title')}
        subtitle={bikeName}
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
