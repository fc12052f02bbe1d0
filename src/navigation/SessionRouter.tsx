import { useAlertTriggers } from '@/features/alerts/useAlertTriggers';
import { FirstSyncGate } from '@/features/auth/FirstSyncGate';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { useSession } from '@/sync/SessionContext';
import { SyncProvider } from '@/sync/SyncProvider';

import { usePendingJoinLink } from './joinLink';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in, or the app of the signed-in user. */
export function SessionRouter() {
  const session = useSession();
  useAlertTriggers();
  const joinLink = usePendingJoinLink();
  if (session.status !== 'active') return <SignInScreen session={session} />;
  return (
    <SyncProvider key={session.credentials.userId} session={session}>
      <FirstSyncGate>
        <RootNavigator joinLink={joinLink} />
      </FirstSyncGate>
    </SyncProvider>
  );
}
