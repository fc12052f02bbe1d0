import type { AlertPlan } from '@/domain/alerts/planAlerts';
import type { NotificationService } from '@/services/notifications';

/** Makes the system's notifications match a plan. Calls must not overlap. */
export class NotificationScheduler {
  /**
   * What the system holds, serialized by id. One from an earlier launch is null and is scheduled
   * again, which also restores the alarms that Android clears when an app is force-stopped.
   */
  private contentsById: Map<string, string | null> | null = null;

  constructor(private readonly service: NotificationService) {}

  /** Makes no native call when the system already matches. */
  async applyPlan({ notifications, retainedIds }: Omit<AlertPlan, 'records'>): Promise<void> {
    this.contentsById ??= new Map(
      (await this.service.listNotificationIds()).map((id) => [id, null]),
    );
    const { contentsById } = this;

    // Removals come first, so that the schedule never exceeds the system's limit.
    const plannedIds = new Set([...retainedIds, ...notifications.map(({ id }) => id)]);
    for (const id of [...contentsById.keys()]) {
      if (plannedIds.has(id)) continue;
      await this.service.removeNotification(id);
      contentsById.delete(id);
    }

    for (const notification of notifications) {
      const content = JSON.stringify(notification);
      if (contentsById.get(notification.id) === content) continue;
      await this.service.scheduleNotification(notification);
      contentsById.set(notification.id, content);
    }
  }

  removeAllNotifications(): Promise<void> {
    return this.applyPlan({ notifications: [], retainedIds: [] });
  }
}
