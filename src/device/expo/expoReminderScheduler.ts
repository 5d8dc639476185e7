import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../../i18n/translate';
import type { NotificationPermission, ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'expiry-reminders';

/** Creates Android's channel if it is missing. Returns false when the user has turned it off. */
async function prepareChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const isChannelEnabled = await prepareChannel();
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // A fresh install on Android 13 reports `denied`, so `status` cannot tell whether to ask.
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  // On Android, `granted` stays true when notifications are off for the app or the channel.
  const isEnabled = status === Notifications.PermissionStatus.GRANTED && isChannelEnabled;
  return isEnabled ? 'granted' : 'blocked';
}

async function requestPermission(): Promise<NotificationPermission> {
  if ((await getPermission()) === 'askable') await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function schedule(
  inspectionId: string,
  fireAt: Date,
  title: string,
  body: string,
): Promise<string | null> {
  // Neither native scheduler checks permission.
  if ((await getPermission()) !== 'granted') return null;
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { inspectionId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (inspectionId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The native module keeps the last response, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    const inspectionId = response.notification.request.content.data?.inspectionId;
    if (typeof inspectionId === 'string') listener(inspectionId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    getPermission,
    requestPermission,
    subscribeToTaps,
  };
}
