import {InferType, number, object, string} from 'yup';
import {storedChoice, storedDay, storedFlag, storedInstant} from './fields';
import {Language, LANGUAGES} from './language';

export const PROGRAMS = ['language', 'bachelor', 'graduate'] as const;

export type Program = (typeof PROGRAMS)[number];

export const storedProfile = object({
  entryDate: storedDay,
  expiryDate: storedDay,
  registrationDoneDate: storedDay,
  program: storedChoice(PROGRAMS),
  language: string().oneOf(LANGUAGES).required(),
  reminderHour: number().integer().min(0).max(23).default(9),
  reminderMinute: number().integer().min(0).max(59).default(0),
  onboarded: storedFlag,
  updatedAt: storedInstant,
});

export type Profile = InferType<typeof storedProfile>;

export type StayDetails = Pick<
  Profile,
  'entryDate' | 'expiryDate' | 'registrationDoneDate' | 'program'
>;

export const blankProfile = (language: Language): Profile => ({
  ...storedProfile.getDefault(),
  language,
});
