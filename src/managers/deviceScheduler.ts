import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {ReminderPermission} from '../models/reminder';
import {ReminderScheduler} from './reminderScheduler';

const CHANNEL_ID = 'deadlines';

async function isChannelSilenced(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionStatus(): Promise<ReminderPermission> {
  const {status, granted, canAskAgain} =
    await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelSilenced()) ? 'denied' : 'granted';
  }
  // Android 13 says "denied" before it has ever asked, and `granted` with
  // notifications switched off, when a prompt would show nothing.
  return canAskAgain && !granted ? 'askable' : 'denied';
}

export function createDeviceScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async schedule({id, title, body, procedureId, fireAt}) {
      if ((await permissionStatus()) !== 'granted') {
        return 'denied';
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {title, body, sound: true, data: {procedureId}},
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        },
      });
      return 'scheduled';
    },
    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    permissionStatus,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: {allowAlert: true, allowSound: true},
      });
    },
    async nameChannel(name) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  };
}
