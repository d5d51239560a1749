import {ReminderPermission, ScheduledReminder} from '../models/reminder';

export interface WordedReminder extends ScheduledReminder {
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** Replaces a pending reminder of the same id. */
  schedule(reminder: WordedReminder): Promise<'scheduled' | 'denied'>;
  /** Shows a reminder now if it is past its time and the system still holds it. Android may hold one for an hour. */
  deliverIfLate(reminder: WordedReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permissionStatus(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  /** Creates or renames the reminders' entry in Android's notification settings. */
  nameChannel(name: string): Promise<void>;
  dismissDelivered(): Promise<void>;
}
