import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';

import type { Subscription } from './subscription';

const CHANNELS = ['chains', 'reminders', 'flags'] as const;
/** iOS truncates a date to seconds and throws if it has passed; Android drops the notification. */
const MIN_TRIGGER_DELAY_MS = 5_000;

const targetSchema = z.object({ bikeId: z.string(), tab: z.enum(['Chains', 'Reminders']) });

/** `requestable`: not granted, and the system would still show its permission dialog. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';
export type NotificationChannel = (typeof CHANNELS)[number];
/** What a tap opens. */
export type NotificationTarget = z.infer<typeof targetSchema>;

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Null shows it at once. */
  fireAtMs: number | null;
}

export interface NotificationIds {
  scheduledIds: string[];
  /** Delivered, and still in the notification centre. */
  presentedIds: string[];
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listNotificationIds(): Promise<NotificationIds>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels it, or dismisses it from the notification centre. */
  removeNotification(id: string): Promise<void>;
  /** Also reports, once, a tap from before the subscription, such as one that launched the app. */
  onTap(listener: (target: NotificationTarget) => void): Subscription;
}

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: NotificationService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its permission dialog only once a channel exists.
    await Promise.all(CHANNELS.map(createChannel));
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),

  async listNotificationIds() {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const presented = await Notifications.getPresentedNotificationsAsync();
    return {
      scheduledIds: scheduled.map(({ identifier }) => identifier),
      presentedIds: presented.map(({ request }) => request.identifier),
    };
  },

  async scheduleNotification({ id, channel, title, body, target, fireAtMs }) {
    await createChannel(channel);
    const isImmediate = fireAtMs === null || fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS;
    // On Android, an immediate notification does not replace a pending alarm with the same id.
    if (isImmediate) await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: isImmediate
        ? { channelId: channel }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: fireAtMs,
            channelId: channel,
          },
    });
  },

  async removeNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  onTap(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const target = targetSchema.safeParse(notification.request.content.data);
      if (target.success) listener(target.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return subscription;
  },
};

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 reports the status "denied" before the first request, too.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

/** Creating an existing channel keeps the user's settings for it. */
async function createChannel(channel: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channel, {
    name: t(`alerts.channels.${channel}.name`),
    description: t(`alerts.channels.${channel}.description`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
