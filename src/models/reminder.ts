import {boolean, object, ObjectSchema, string} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {ProcedureId} from './procedure';

export const REMINDER_TYPES = [
  'registration',
  'expiry',
  'extensionOpen',
] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

export interface ReminderSetting {
  type: ReminderType;
  enabled: boolean;
}

export const storedReminderSetting: ObjectSchema<ReminderSetting> = object({
  type: string().oneOf(REMINDER_TYPES).required(),
  enabled: boolean().required(),
});

export interface ScheduledReminder {
  id: string;
  type: ReminderType;
  offsetDays: number;
  fireAt: string;
  procedureId: ProcedureId;
  /** The date that the text names, since a reminder may be read days late. */
  deadline: CalendarDay;
}

/** `askable`: not granted, and the system will still show its prompt. */
export type ReminderPermission =
  'granted' | 'askable' | 'denied' | 'unsupported';
