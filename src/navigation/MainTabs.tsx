import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { GarageScreen } from '@/features/garage/GarageScreen';
import { PresetsScreen } from '@/features/presets/PresetsScreen';
import { useCatalog } from '@/features/presets/useCatalog';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

import type { MainTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  const { t } = useTranslation();
  // Downloads the catalogue after launch, so that a picker has it offline.
  useCatalog();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Garage"
        component={GarageScreen}
        options={createTabOptions(t('common.tabs.garage'), 'home-variant-outline')}
      />
      <Tabs.Screen
        name="Presets"
        component={PresetsScreen}
        options={createTabOptions(t('common.tabs.presets'), 'water-outline')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}
