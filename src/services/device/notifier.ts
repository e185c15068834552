import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '../notifier';
import { getPermissionStatus, getPromptResult } from './permission';

const CHANNEL_ID = 'reminders';
const ANDROID_14_API_LEVEL = 34;

/** Keeps the user's settings if the channel exists. Returns null where there are no channels. */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Parking reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

/** Android users can turn the channel off while the app's permission stays granted. */
function isChannelBlocked(channel: Notifications.NotificationChannel | null): boolean {
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function createNotifier(): Notifier {
  // Without a handler, a reminder is discarded while the app is in the foreground.
  // Android shows the banner only if shouldPlaySound is true.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    schedule: async (fireAt, text, scanId) => {
      await createChannel();
      return Notifications.scheduleNotificationAsync({
        content: { ...text, data: { scanId }, sound: true, interruptionLevel: 'timeSensitive' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    permission: async () =>
      isChannelBlocked(await createChannel())
        ? 'denied'
        : getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      isChannelBlocked(await createChannel())
        ? 'denied'
        : getPromptResult(await Notifications.requestPermissionsAsync()),

    subscribeToTaps: (listener) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const scanId = response?.notification.request.content.data?.scanId;
        if (typeof scanId === 'string') {
          Notifications.clearLastNotificationResponse();
          listener(scanId);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    requiresExactAlarmAccess: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    openExactAlarmSettings: async () => {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      });
    },
  };
}
