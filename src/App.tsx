import '@/i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/features/startup/CrashBoundary';
import { StartupGate } from '@/features/startup/StartupGate';
import { SessionRouter } from '@/navigation/SessionRouter';
import type { AppServices } from '@/services/appServices';
import { ServicesContext } from '@/services/ServicesContext';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="light" />
            <StartupGate>
              <CrashBoundary onError={services.crashReporter.reportError}>
                <SessionRouter />
              </CrashBoundary>
            </StartupGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
