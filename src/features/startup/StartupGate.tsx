import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { useServices } from '@/services/ServicesContext';
import { SessionManagerContext } from '@/sync/SessionContext';
import { getSessionManager, type SessionManager } from '@/sync/SessionManager';
import { fontAssets } from '@/theme/fontAssets';

import { FailureScreen } from './FailureScreen';

type Startup =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; manager: SessionManager };

/** Keeps the splash screen up while the fonts, the database and the stored session load. */
export function StartupGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') {
      hideSplashScreen();
      return;
    }
    const fontsLoaded = loadFonts(fontAssets);
    Promise.all([getSessionManager(services), fontsLoaded])
      // The failure screen needs the fonts too.
      .finally(() => fontsLoaded)
      .then(
        ([manager]) => setStartup({ status: 'ready', manager }),
        (error) => {
          services.crashReporter.reportError(error);
          setStartup({ status: 'failed' });
        },
      );
  }, [services, startup.status]);

  switch (startup.status) {
    case 'loading':
      return <Screen />;
    case 'ready':
      return <SessionManagerContext value={startup.manager}>{children}</SessionManagerContext>;
    case 'failed':
      return (
        <FailureScreen
          title={t('common.startup.title')}
          message={t('common.startup.message')}
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: () => setStartup({ status: 'loading' }),
          }}
        />
      );
  }
}
