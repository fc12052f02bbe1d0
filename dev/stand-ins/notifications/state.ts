import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '@/services/notifications';

export const STORAGE_KEY = 'notificationCentre';

export interface StoredNotification extends LocalNotification {
  fireAtMs: number;
  /** The app removed it after its delivery. */
  isDismissed: boolean;
}

export interface NotificationCentreState {
  permission: NotificationPermission;
  /** Earliest first. */
  scheduled: StoredNotification[];
  /** Everything that was ever shown, oldest first. */
  delivered: StoredNotification[];
  /** A tap that the app has not handled yet. */
  tappedTarget: NotificationTarget | null;
}

export const INITIAL_STATE: NotificationCentreState = {
  permission: 'granted',
  scheduled: [],
  delivered: [],
  tappedTarget: null,
};
