import { NotificationScheduler } from '@/alerts/NotificationScheduler';
import { planAlerts } from '@/domain/alerts/planAlerts';
import type { AlertRecords } from '@/domain/alerts/types';
import type { AppServices } from '@/services/appServices';
import type { NotificationPermission } from '@/services/notifications';

import { SerialQueue } from './SerialQueue';
import type { SessionManager } from './SessionManager';

const RECORDS_KEY = 'alertRecords';

const coordinators = new WeakMap<SessionManager, AlertCoordinator>();

/** One for each `manager`, so that the app and the background task never replan concurrently. */
export function getAlertCoordinator(
  manager: SessionManager,
  services: AppServices,
): AlertCoordinator {
  const coordinator = coordinators.get(manager) ?? new AlertCoordinator(manager, services);
  coordinators.set(manager, coordinator);
  return coordinator;
}

/** Plans the signed-in user's alerts, applies the plan and stores its keys, one plan at a time. */
class AlertCoordinator {
  private readonly queue = new SerialQueue();
  private readonly scheduler: NotificationScheduler;
  private queuedReplan: Promise<void> | null = null;
  private permission: NotificationPermission | null = null;

  constructor(
    private readonly manager: SessionManager,
    private readonly services: AppServices,
  ) {
    this.scheduler = new NotificationScheduler(services.notifications);
    manager.changes.subscribe(() => {
      // An expired session keeps its alerts: they are still true, and a tap leads to Sign-in.
      if (manager.session.status === 'signed_out') {
        void this.queue.runTask(() => this.scheduler.removeAllNotifications());
      }
    });
  }

  /** Calls made before a replan starts share it. */
  requestReplan(): Promise<void> {
    this.queuedReplan ??= this.queue.runTask(() => {
      this.queuedReplan = null;
      return this.runReplan();
    });
    return this.queuedReplan;
  }

  /** Makes the next replan read the permission again. */
  invalidatePermission(): void {
    this.permission = null;
  }

  private async runReplan(): Promise<void> {
    const { session } = this.manager;
    if (session.status !== 'active') return;
    const { engine } = session;
    const records = (await engine.cache.readValue<AlertRecords>(RECORDS_KEY)) ?? {};
    this.permission ??= await this.services.notifications.getPermission();
    if (this.manager.session !== session) return;

    const { snapshot } = engine;
    // Before a user's first sync, whatever the system holds belongs to the previous user.
    if (!snapshot) return this.scheduler.removeAllNotifications();

    const plan = planAlerts({
      bikes: Object.values(snapshot.bikesById),
      account: snapshot.account,
      pendingWrites: snapshot.pendingWrites,
      records,
      now: new Date(),
      syncedAt: new Date(snapshot.syncedAt),
      hasPermission: this.permission === 'granted',
      isAppActive: this.services.appState.isActive(),
      useQuietHours: true,
    });
    // The keys are stored last, so a crash in between cannot lose an alert.
    await this.scheduler.applyPlan(plan);
    if (JSON.stringify(plan.records) !== JSON.stringify(records)) {
      await engine.cache.writeValue(RECORDS_KEY, plan.records);
    }
  }
}
