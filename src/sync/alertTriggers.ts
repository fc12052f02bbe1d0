import type { AppServices } from '@/services/appServices';
import type { Subscription } from '@/services/subscription';

import { getAlertCoordinator } from './AlertCoordinator';
import type { SessionManager } from './SessionManager';

/** Replans on sign-in, after every sync and local write, and on foreground. */
export function startAlertTriggers(manager: SessionManager, services: AppServices): Subscription {
  const coordinator = getAlertCoordinator(manager, services);
  // A failed replan stores no keys, so the next trigger retries it.
  const requestReplan = () =>
    void coordinator.requestReplan().catch(services.crashReporter.reportError);
  let engineChanges: Subscription | undefined;

  function handleSessionChange() {
    engineChanges?.remove();
    if (manager.session.status !== 'active') {
      void services.backgroundTask.unregisterTask();
      return;
    }
    engineChanges = manager.session.engine.changes.subscribe(requestReplan);
    requestReplan();
    void services.backgroundTask.registerTask();
  }

  const sessionChanges = manager.changes.subscribe(handleSessionChange);
  const appStateChanges = services.appState.onChange((isActive) => {
    if (!isActive) return;
    coordinator.invalidatePermission();
    requestReplan();
  });
  handleSessionChange();

  return {
    remove() {
      engineChanges?.remove();
      sessionChanges.remove();
      appStateChanges.remove();
    },
  };
}
