import {boolean, InferType, object} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {Duty, DutyId} from './duty';
import {storedId} from './fields';
import {ProcedureId} from './procedure';

export const REMINDER_TYPES = [
  'registration',
  'expiry',
  'extensionOpen',
  'otherDeadlines',
  'followUps',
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
  day: CalendarDay;
  fireAt: string;
  /** What it is about, with its step on the reminder's day. A check-in and a test have none. */
  duty?: Duty;
}

/** What the system says that it holds. One set by an earlier release has only some of these. */
export interface HeldReminder {
  id: string;
  title: string;
  type?: ReminderType;
  day?: CalendarDay;
  fireAt?: string;
  dutyId?: DutyId;
  procedureId?: ProcedureId;
}

export const TEST_REMINDER_ID = 'test';

/** `askable`: not granted, and the system will still show its prompt. */
export type ReminderPermission =
  'granted' | 'askable' | 'denied' | 'unsupported';
