import type {
  LocalNotification,
  NotificationIds,
  NotificationPermission,
  NotificationService,
  NotificationTarget,
} from '@/services/notifications';
import { Emitter, type Subscription } from '@/services/subscription';

import { INITIAL_STATE, STORAGE_KEY, type NotificationCentreState } from './state';

const DELIVERY_INTERVAL_MS = 1_000;

/** A phone's notification centre, kept in localStorage so that it persists across a reload. */
export class BrowserNotifications implements NotificationService {
  readonly changes = new Emitter();
  state: NotificationCentreState;

  private readonly taps = new Emitter();

  constructor() {
    const storedState = localStorage.getItem(STORAGE_KEY);
    this.state = storedState ? (JSON.parse(storedState) as NotificationCentreState) : INITIAL_STATE;
    this.deliverDueNotifications();
    setInterval(() => this.deliverDueNotifications(), DELIVERY_INTERVAL_MS);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.permission === 'requestable') {
      const isAllowed = window.confirm('Allow Quietlink to send you notifications?');
      this.updateState({ permission: isAllowed ? 'granted' : 'denied' });
    }
    return this.state.permission;
  }

  async openSystemSettings(): Promise<void> {
    if (window.confirm('System settings: allow notifications from Quietlink?')) {
      this.setPermission('granted');
    }
  }

  async listNotificationIds(): Promise<NotificationIds> {
    const { scheduled, delivered } = this.state;
    return {
      scheduledIds: scheduled.map(({ id }) => id),
      presentedIds: delivered.filter(({ isDismissed }) => !isDismissed).map(({ id }) => id),
    };
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const others = this.state.scheduled.filter(({ id }) => id !== notification.id);
    const fireAtMs = notification.fireAtMs ?? Date.now();
    const scheduled = [...others, { ...notification, fireAtMs, isDismissed: false }];
    this.updateState({ scheduled: scheduled.sort((a, b) => a.fireAtMs - b.fireAtMs) });
    this.deliverDueNotifications();
  }

  async removeNotification(id: string): Promise<void> {
    this.updateState({
      scheduled: this.state.scheduled.filter((notification) => notification.id !== id),
      delivered: this.state.delivered.map((notification) =>
        notification.id === id ? { ...notification, isDismissed: true } : notification,
      ),
    });
  }

  onTap(listener: (target: NotificationTarget) => void): Subscription {
    const reportTap = () => {
      const { tappedTarget } = this.state;
      if (!tappedTarget) return;
      this.updateState({ tappedTarget: null });
      listener(tappedTarget);
    };
    reportTap();
    return this.taps.subscribe(reportTap);
  }

  tapNotification(target: NotificationTarget): void {
    this.storeTap(target);
    this.taps.emit();
  }

  /** The app receives a stored tap after the next page load, as from a cold start. */
  storeTap(target: NotificationTarget): void {
    this.updateState({ tappedTarget: target });
  }

  /** As on a phone, the app returns to the foreground after a change in system settings. */
  setPermission(permission: NotificationPermission): void {
    this.updateState({ permission });
    document.dispatchEvent(new Event('visibilitychange'));
  }

  private deliverDueNotifications(): void {
    const { permission, scheduled, delivered } = this.state;
    const due = scheduled.filter(({ fireAtMs }) => fireAtMs <= Date.now());
    if (due.length === 0) return;
    this.updateState({
      scheduled: scheduled.filter((notification) => !due.includes(notification)),
      delivered: permission === 'granted' ? [...delivered, ...due] : delivered,
    });
  }

  private updateState(changes: Partial<NotificationCentreState>): void {
    this.state = { ...this.state, ...changes };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(this.state));
    this.changes.emit();
  }
}

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    notificationCentre: BrowserNotifications;
  }
}

export function getBrowserNotifications(): BrowserNotifications {
  window.notificationCentre ??= new BrowserNotifications();
  return window.notificationCentre;
}
