import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { joinDetails } from '@/domain/joinDetails';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { CurrentBikeProvider } from '@/features/bikes/CurrentBikeProvider';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useBikeName } from '@/features/common/useDisplayNames';
import type { RootScreenProps } from '@/navigation/routes';
import { useRefresh } from '@/sync/mutations';

import { EVENT_ICONS } from '../eventIcons';
import { useChainActions } from '../useChainActions';

import { ChainSettingsCard } from './ChainSettingsCard';
import { CounterRidesCard } from './CounterRidesCard';
import { WearCard } from './WearCard';
import { WeeklyDistanceCard } from './WeeklyDistanceCard';

export function ChainDetailScreen({ route }: RootScreenProps<'ChainDetail'>) {
  const { bikeId, chainId } = route.params;
  return (
    <CurrentBikeProvider bikeId={bikeId}>
      <ChainDetail key={chainId} chainId={chainId} />
    </CurrentBikeProvider>
  );
}

function ChainDetail({ chainId }: { chainId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bike = useCurrentBike();
  const bikeName = useBikeName(bike);
  const refresh = useRefresh();
  const { startAction, actionSheet } = useChainActions(bike);
  const chain = bike.chains.find(({ id }) => id === chainId);

  const mustLeave = useIsFocused() && !chain;
  useEffect(() => {
    if (mustLeave) navigation.goBack();
  }, [mustLeave, navigation]);
  if (!chain) return null;

  const isOwner = bike.role === 'owner';
  const isRetired = chain.state === 'retired';
  return (
    <>
      <ScreenHeader
        title={chain.label}
        subtitle={joinDetails(bikeName, t(`chains.detail.state.${chain.state}`))}
        onBack={() => navigation.goBack()}
        actions={
          isOwner && (
            <IconButton
              icon="pencil-outline"
              accessibilityLabel={t('chains.edit.title')}
              onPress={() => startAction('edit', chain)}
            />
          )
        }
      />
      <ScreenScrollView refresh={refresh}>
        <ConnectionBanner />
        {isRetired && (
          <Banner
            icon={EVENT_ICONS.retire}
            message={t('chains.detail.retired')}
            detail={isOwner ? t('chains.detail.restoreHint') : undefined}
          />
        )}
        <WearCard chain={chain} onAction={startAction} />
        {isOwner && !isRetired && <WeeklyDistanceCard bike={bike} />}
        {!isRetired && <ChainSettingsCard bike={bike} chain={chain} onAction={startAction} />}
        {isOwner && <CounterRidesCard bike={bike} chain={chain} />}
      </ScreenScrollView>
      {actionSheet}
    </>
  );
}
