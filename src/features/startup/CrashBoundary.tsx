import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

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
    <FailureScreen
      title={t('settings.crash.title')}
      message={t('settings.crash.message')}
      action={{ icon: 'restart', label: t('settings.crash.restart'), onPress: onRestart }}
    />
  );
}
