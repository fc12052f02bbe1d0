import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { ToastHost } from '@/components/Toast';
import { AlertPermissionDialog } from '@/features/alerts/AlertPermissionDialog';
import { AlertTapHandler } from '@/features/alerts/AlertTapHandler';
import { AddBikeScreen } from '@/features/bikes/AddBikeScreen';
import { ChainDetailScreen } from '@/features/chains/detail/ChainDetailScreen';
import { LostBikeDialog } from '@/features/offline/LostBikeDialog';
import { CatalogScreen } from '@/features/presets/CatalogScreen';
import { JoinScreen } from '@/features/sharing/JoinScreen';
import { ShareScreen } from '@/features/sharing/ShareScreen';
import { ImportBikesScreen } from '@/features/strava/ImportBikesScreen';
import { useActiveSession } from '@/sync/SessionContext';
import { navigationTheme } from '@/theme/navigationTheme';

import { BikeScreen } from './BikeTabs';
import { JoinLinkRedirect, type PendingJoinLink } from './joinLink';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const FIRST_RUN_STATE: InitialState = {
  routes: [{ name: 'Main' }, { name: 'ImportBikes', params: { isFirstRun: true } }],
};

export function RootNavigator({ joinLink }: { joinLink: PendingJoinLink }) {
  const { isNewUser } = useActiveSession();
  const [hasBackButton, setHasBackButton] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={isNewUser ? FIRST_RUN_STATE : undefined}
      onStateChange={(state) => setHasBackButton(state?.index !== 0)}
    >
      {/* Sheets and dialogs render here, where they can navigate and read synced data. */}
      <PortalProvider>
        <LostBikeDialog />
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="AddBike" component={AddBikeScreen} />
          <Stack.Screen name="ImportBikes" component={ImportBikesScreen} />
          <Stack.Screen name="Bike" component={BikeScreen} />
          <Stack.Screen name="ChainDetail" component={ChainDetailScreen} />
          <Stack.Screen name="Catalog" component={CatalogScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
        </Stack.Navigator>
        <AlertTapHandler />
        <AlertPermissionDialog />
        <JoinLinkRedirect {...joinLink} />
      </PortalProvider>
      <ToastHost hasBackButton={hasBackButton} />
    </NavigationContainer>
  );
}
