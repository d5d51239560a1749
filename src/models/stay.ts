import {CalendarDay} from '../utils/calendarDay';
import {ProcedureState} from './procedure';
import {Program} from './profile';

export const NO_DATES = {
  entryDate: null,
  expiryDate: null,
  registrationDoneDate: null,
  studiesEndDate: null,
  moveInDate: null,
  changeDate: null,
  permitEndDate: null,
};

export type DateField = keyof typeof NO_DATES;

export const DATE_FIELDS = Object.keys(NO_DATES) as DateField[];

export type StayDates = Record<DateField, CalendarDay | null>;

export type StayDetails = StayDates & {program: Program | null};

/** All that the duties follow from. */
export interface StayFacts extends StayDetails {
  ticks: ProcedureState[];
  today: CalendarDay;
  zone: string;
}

/** Dates and ticks that change together. */
export interface StayChange {
  details: Partial<StayDetails>;
  ticks: ProcedureState[];
}
