import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { GarageScreen } from '@/features/garage/GarageScreen';

import type { MainTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Garage"
        component={GarageScreen}
        options={createTabOptions(t('common.tabs.garage'), 'home-variant-outline')}
      />
    </Tabs.Navigator>
  );
}
