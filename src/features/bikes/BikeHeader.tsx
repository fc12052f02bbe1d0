import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatOwnerName, getBikeName } from '@/domain/displayNames';
import { formatDistance } from '@/domain/units';
import { FlagSheet } from '@/features/flags/FlagSheet';
import { useHistoryExport } from '@/features/settings/useHistoryExport';
import { BikeNicknameSheet } from '@/features/sharing/BikeNicknameSheet';
import { LeaveBikeDialog } from '@/features/sharing/LeaveBikeDialog';
import { LinkBikeSheet } from '@/features/strava/LinkBikeSheet';
import { useNicknames, useUnit } from '@/sync/queries';

import { BikeMenu } from './BikeMenu';
import { useCurrentBike } from './CurrentBikeContext';
import { DeleteBikeDialog } from './DeleteBikeDialog';
import { DistanceSheet } from './DistanceSheet';
import { RenameBikeSheet } from './RenameBikeSheet';

const SHEETS = {
  distance: DistanceSheet,
  flag: FlagSheet,
  nickname: BikeNicknameSheet,
  rename: RenameBikeSheet,
  link: LinkBikeSheet,
  delete: DeleteBikeDialog,
  leave: LeaveBikeDialog,
};

export function BikeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bike = useCurrentBike();
  const nicknames = useNicknames();
  const unit = useUnit();
  const exportHistory = useHistoryExport(bike);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  function getSubtitle(): string {
    const odometer = formatDistance(bike.odometerM, unit);
    if (bike.role === 'helper') {
      const owner = formatOwnerName(bike, nicknames);
      return t('bikes.header.shared', { owner, odometer });
    }
    return bike.stravaLinkStatus === 'none' ? odometer : t('bikes.header.linked', { odometer });
  }

  const actions = (
    <>
      {bike.stravaLinkStatus === 'none' && (
        <IconButton
          icon="plus-circle-outline"
          accessibilityLabel={t('bikes.distance.title')}
          onPress={() => setSheetName('distance')}
        />
      )}
      <IconButton
        icon="flag-outline"
        accessibilityLabel={t('bikes.header.flag')}
        onPress={() => setSheetName('flag')}
      />
      {bike.role === 'owner' && (
        <IconButton
          icon="share-variant-outline"
          accessibilityLabel={t('bikes.header.share')}
          onPress={() => navigation.navigate('Share', { bikeId: bike.id })}
        />
      )}
      <IconButton
        icon="tag-outline"
        accessibilityLabel={t('bikes.header.nickname')}
        onPress={() => setSheetName('nickname')}
      />
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('bikes.header.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <>
      <ScreenHeader
        title={getBikeName(bike, nicknames)}
        subtitle={getSubtitle()}
        onBack={() => navigation.dispatch(StackActions.pop())}
        actions={actions}
        canWrapActions
      />
      {isMenuOpen && (
        <BikeMenu
          bike={bike}
          onOpenSheet={setSheetName}
          onExport={exportHistory}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {OpenSheet && <OpenSheet bike={bike} onClose={() => setSheetName(null)} />}
    </>
  );
}
