import '@/i18n';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/Toast';
import { StartupGate } from '@/features/auth/StartupGate';
import { CrashBoundary } from '@/features/settings/CrashBoundary';
import { SessionRouter } from '@/navigation/SessionRouter';
import type { AppServices } from '@/services/appServices';
import { ServicesContext } from '@/services/ServicesContext';
import { paperTheme } from '@/theme/libraryThemes';

void preventAutoHideAsync();

export function App({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              <StartupGate>
                <CrashBoundary onError={services.crashReporter.reportError}>
                  <SessionRouter />
                </CrashBoundary>
              </StartupGate>
              <ToastHost />
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
