import {isRunningInExpoGo} from 'expo';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {ReminderPermission} from '../models/reminder';
import {ReminderScheduler, WordedReminder} from './reminderScheduler';

const CHANNEL_ID = 'deadlines';

// Expo Go rejects channel calls, and delivers through a channel of its own.
const hasOwnChannel = (): boolean =>
  Platform.OS === 'android' && !isRunningInExpoGo();

const contentOf = ({
  title,
  body,
  procedureId,
}: WordedReminder): Notifications.NotificationContentInput => ({
  title,
  body,
  sound: true,
  data: {procedureId},
});

async function isChannelSilenced(): Promise<boolean> {
  if (!hasOwnChannel()) {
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
    async schedule(reminder) {
      if ((await permissionStatus()) !== 'granted') {
        return 'denied';
      }
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(reminder.fireAt),
          channelId: CHANNEL_ID,
        },
      });
      return 'scheduled';
    },
    async deliverIfLate(reminder) {
      const held = await Notifications.getAllScheduledNotificationsAsync();
      // Only Android lists a date trigger's time, as `value`.
      const late = held.some(
        ({identifier, trigger}) =>
          identifier === reminder.id &&
          trigger !== null &&
          'value' in trigger &&
          trigger.value === Date.parse(reminder.fireAt),
      );
      if (late) {
        await Notifications.scheduleNotificationAsync({
          identifier: reminder.id,
          content: contentOf(reminder),
          trigger: {channelId: CHANNEL_ID},
        });
        await Notifications.cancelScheduledNotificationAsync(reminder.id);
      }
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
      if (hasOwnChannel()) {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
    },
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  };
}
