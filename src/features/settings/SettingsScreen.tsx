import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { AlertsOffBanner } from '@/features/alerts/AlertsOffBanner';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { PeopleSection } from '@/features/sharing/PeopleSection';
import { StravaNotices } from '@/features/strava/StravaNotices';
import { useRefresh } from '@/sync/mutations';
import { spacing } from '@/theme';

import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { ProfileCard } from './ProfileCard';
import { UnitSection } from './UnitSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScreenScrollView refresh={refresh}>
        <ConnectionBanner />
        <ProfileCard />
        <StravaNotices />
        <AlertsOffBanner />
        <UnitSection />
        <PeopleSection />
        <DataSection />
        <AccountSection />
        <Text variant="caption" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.tiny, textAlign: 'center' },
});
