import type { AppServices } from '@/services/appServices';
import type { Subscription } from '@/services/subscription';

import { getAlertCoordinator } from './AlertCoordinator';
import type { SessionManager } from './SessionManager';

/** Replans on sign-in, after every sync and local write, and on foreground. */
export function startAlertTriggers(manager: SessionManager, services: AppServices): Subscription {
  const coordinator = getAlertCoordinator(services);
  const requestReplan = () => void coordinator.requestReplan();
  let engineChanges: Subscription | undefined;

  function subscribeToEngine() {
    engineChanges?.remove();
    if (manager.session.status !== 'active') return;
    engineChanges = manager.session.engine.changes.subscribe(requestReplan);
    requestReplan();
    void services.backgroundTask.registerTask();
  }

  function handleSessionChange() {
    subscribeToEngine();
    // An expired session keeps its alerts: they are still true, and a tap leads to Sign-in.
    if (manager.session.status !== 'signed_out') return;
    void coordinator.removeAllAlerts();
    void services.backgroundTask.unregisterTask();
  }

  const sessionChanges = manager.changes.subscribe(handleSessionChange);
  const appStateChanges = services.appState.onChange((isActive) => {
    if (!isActive) return;
    coordinator.invalidatePermission();
    requestReplan();
  });
  subscribeToEngine();

  return {
    remove() {
      engineChanges?.remove();
      sessionChanges.remove();
      appStateChanges.remove();
    },
  };
}
