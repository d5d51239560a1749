import {boolean, InferType, object} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {storedId} from './fields';
import {ProcedureId} from './procedure';

export const REMINDER_TYPES = [
  'registration',
  'expiry',
  'extensionOpen',
] as const;

export type ReminderType = (typeof REMINDER_TYPES)[number];

export const storedReminderSetting = object({
  type: storedId,
  enabled: boolean().required(),
});

export type ReminderSetting = InferType<typeof storedReminderSetting>;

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
