import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { EmptyCard } from '@/components/StateCards';

type CrashBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Catches a render error. Restart mounts the app again on the Garage, from the stored data. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <ScreenScrollView>
        <EmptyCard
          graphic={<IconTile icon="link-variant-off" tone="critical" />}
          title={t('settings.crash.title')}
          message={t('settings.crash.message')}
        >
          <Button
            variant="filled"
            icon="restart"
            label={t('settings.crash.restart')}
            onPress={onRestart}
          />
        </EmptyCard>
      </ScreenScrollView>
    </Screen>
  );
}
