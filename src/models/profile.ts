import {InferType, number, object, string} from 'yup';
import {storedChoice, storedDay, storedFlag, storedInstant} from './fields';
import {Language, LANGUAGES} from './language';

export const PROGRAMS = ['language', 'bachelor', 'graduate'] as const;

export type Program = (typeof PROGRAMS)[number];

export const storedProfile = object({
  entryDate: storedDay,
  expiryDate: storedDay,
  registrationDoneDate: storedDay,
  studiesEndDate: storedDay,
  changeDate: storedDay,
  permitEndDate: storedDay,
  program: storedChoice(PROGRAMS),
  language: string().oneOf(LANGUAGES).required(),
  reminderHour: number().integer().min(0).max(23).default(9),
  reminderMinute: number().integer().min(0).max(59).default(0),
  onboarded: storedFlag,
  // Damage may have cost dates that the pending reminders still know.
  datesLost: storedFlag,
  pauseAdviceRead: storedFlag,
  updatedAt: storedInstant,
});

export type Profile = InferType<typeof storedProfile>;

export const blankProfile = (language: Language): Profile => ({
  ...storedProfile.getDefault(),
  language,
});
