import type { AlertPlan } from '@/domain/alerts/planAlerts';
import type { NotificationService } from '@/services/notifications';

/** A sentinel for the content of any notification that has been shown. */
const PRESENTED = 'presented';

/** Makes the system's notifications match a plan. Calls must not overlap. */
export class NotificationScheduler {
  /** What the system holds, serialized by id; null where the content is unknown. */
  private contentsById: Map<string, string | null> | null = null;

  constructor(private readonly service: NotificationService) {}

  /** Makes no native call when the system already matches. */
  async applyPlan({ notifications, retainedIds }: Omit<AlertPlan, 'records'>): Promise<void> {
    this.contentsById ??= await this.readContents();
    const { contentsById } = this;

    // Removals come first, so that the schedule never exceeds the system's limit.
    const plannedIds = new Set([...retainedIds, ...notifications.map(({ id }) => id)]);
    for (const id of [...contentsById.keys()]) {
      if (plannedIds.has(id)) continue;
      await this.service.removeNotification(id);
      contentsById.delete(id);
    }

    for (const notification of notifications) {
      const content = notification.fireAtMs === null ? PRESENTED : JSON.stringify(notification);
      if (contentsById.get(notification.id) === content) continue;
      await this.service.scheduleNotification(notification);
      contentsById.set(notification.id, content);
    }
  }

  removeAllNotifications(): Promise<void> {
    return this.applyPlan({ notifications: [], retainedIds: [] });
  }

  /**
   * An earlier launch's schedule is applied again, which restores the alarms that Android clears on
   * a force-stop. What it presented is not, even if it was killed before it stored the keys.
   */
  private async readContents(): Promise<Map<string, string | null>> {
    const { scheduledIds, presentedIds } = await this.service.listNotificationIds();
    const contentsById = new Map<string, string | null>();
    for (const id of presentedIds) contentsById.set(id, PRESENTED);
    for (const id of scheduledIds) contentsById.set(id, null);
    return contentsById;
  }
}
