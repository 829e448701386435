import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseTimeOfDay } from './timeOfDay';

export type ReminderPermission = 'granted' | 'denied';

/** Await each `schedule` or `cancel` before the next call. */
export interface ReminderScheduler {
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<ReminderPermission>;
  /** Never prompts. A permission that was never requested is `denied`. */
  getPermission(): Promise<ReminderPermission>;
  /** Replaces the daily notification with one at `time` (24-hour `HH:MM`). */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` when the notification is tapped. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

/** Both platforms replace a scheduled notification that has the same identifier. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    });
  }
}

/** Android's settings can block one channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Reads `status`: on Android `granted` stays true when notifications are switched off. */
async function resolvePermission({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<ReminderPermission> {
  const isGranted = status === Notifications.PermissionStatus.GRANTED;
  return isGranted && !(await isChannelBlocked()) ? 'granted' : 'denied';
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 and later may show the prompt only once a channel exists.
  await createChannel();
  return resolvePermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function getPermission(): Promise<ReminderPermission> {
  return resolvePermission(await Notifications.getPermissionsAsync());
}

async function scheduleNotification(time: string): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: 'Today’s characters',
      body: 'A few minutes of tracing, whenever you are ready.',
      sound: true,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      ...parseTimeOfDay(time),
    },
  });
}

function subscribeToTaps(listener: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
  return () => subscription.remove();
}

export const deviceReminderScheduler: ReminderScheduler = {
  requestPermission,
  getPermission,
  schedule: scheduleNotification,
  cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
  subscribeToTaps,
};
