import {boolean, number, object, ObjectSchema, string} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {storedDay, storedInstant} from './fields';
import {Language, LANGUAGES} from './language';

export const PROGRAMS = ['language', 'bachelor', 'graduate'] as const;

export type Program = (typeof PROGRAMS)[number];

export interface StayDetails {
  entryDate: CalendarDay | null;
  expiryDate: CalendarDay | null;
  registrationDoneDate: CalendarDay | null;
  program: Program | null;
}

export interface Profile extends StayDetails {
  language: Language;
  reminderHour: number;
  reminderMinute: number;
  onboarded: boolean;
  updatedAt: string | null;
}

export const storedProfile: ObjectSchema<Profile> = object({
  entryDate: storedDay,
  expiryDate: storedDay,
  registrationDoneDate: storedDay,
  program: string().oneOf(PROGRAMS).nullable().defined(),
  language: string().oneOf(LANGUAGES).required(),
  reminderHour: number().integer().min(0).max(23).required(),
  reminderMinute: number().integer().min(0).max(59).required(),
  onboarded: boolean().required(),
  updatedAt: storedInstant,
});

export function blankProfile(language: Language): Profile {
  return {
    entryDate: null,
    expiryDate: null,
    registrationDoneDate: null,
    program: null,
    language,
    reminderHour: 9,
    reminderMinute: 0,
    onboarded: false,
    updatedAt: null,
  };
}
