import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/services/notifications';

/** A phone's notification centre, which delivers by the test's clock. */
export class FakeNotifications implements NotificationService {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's permission dialog. */
  requestResult: NotificationPermission = 'granted';

  private readonly scheduled = new Map<string, LocalNotification>();
  private readonly presented = new Map<string, LocalNotification>();
  private readonly delivered: LocalNotification[] = [];
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private launchTarget: NotificationTarget | null = null;

  getPermission = jest.fn(async () => this.permission);

  requestPermission = jest.fn(async () => {
    if (this.permission === 'requestable') this.permission = this.requestResult;
    return this.permission;
  });

  openSystemSettings = jest.fn(async () => {});

  listNotificationIds = jest.fn(async () => {
    this.deliverDueNotifications();
    return { scheduledIds: [...this.scheduled.keys()], presentedIds: [...this.presented.keys()] };
  });

  scheduleNotification = jest.fn(async (notification: LocalNotification) => {
    this.deliverDueNotifications();
    this.scheduled.set(notification.id, notification);
  });

  removeNotification = jest.fn(async (id: string) => {
    this.deliverDueNotifications();
    this.scheduled.delete(id);
    this.presented.delete(id);
  });

  onTap(listener: (target: NotificationTarget) => void) {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return { remove: () => void (this.tapListener = null) };
  }

  /** Before the app is rendered, this is the tap that launches it. */
  tapNotification({ target }: Pick<LocalNotification, 'target'>): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }

  /** Earliest first. */
  listScheduled(): LocalNotification[] {
    this.deliverDueNotifications();
    return [...this.scheduled.values()].sort((a, b) => Number(a.fireAtMs) - Number(b.fireAtMs));
  }

  /** Everything that was ever shown, oldest first. */
  listDelivered(): LocalNotification[] {
    this.deliverDueNotifications();
    return [...this.delivered];
  }

  /** The delivered notifications that the app has not dismissed. */
  listPresented(): LocalNotification[] {
    this.deliverDueNotifications();
    return [...this.presented.values()];
  }

  private deliverDueNotifications(): void {
    for (const [id, notification] of this.scheduled) {
      if (notification.fireAtMs !== null && notification.fireAtMs > Date.now()) continue;
      this.scheduled.delete(id);
      this.presented.set(id, notification);
      this.delivered.push(notification);
    }
  }
}
