import {CalendarDay} from '../utils/calendarDay';
import {ProcedureId} from './procedure';

export const DUTY_IDS = [
  'extension',
  'registration',
  'address-report',
  'changed-details',
  'work-permit',
  'studies-end',
] as const;

export type DutyId = (typeof DUTY_IDS)[number];

/** What a student can still do on a given day. Each has a text for the screen and one for a reminder. */
export type Step =
  | 'notYet'
  | 'prepare'
  | 'online'
  | 'book'
  | 'report'
  | 'walkIn'
  | 'lastDay'
  | 'closed'
  | 'overdue'
  | 'overdueClosed'
  | 'applied'
  | 'appliedExpired'
  | 'renew'
  | 'permitEnding'
  | 'permitEnded'
  | 'askSchool'
  | 'studiesEnded';

export interface DutyDays {
  /** It never moves, whether or not offices are open. */
  due: CalendarDay;
  /** The due day, or the end of the stay if that comes first. */
  actBy: CalendarDay;
  /** The last office day. */
  goBy: CalendarDay;
  /** A margin for filing online or getting a booking, not a legal date. */
  onlineBy: CalendarDay;
}

/** One thing that is still to do by one day. */
export interface Duty extends DutyDays {
  id: DutyId;
  procedureId: ProcedureId;
  /** To the due day: 0 on it, negative after it. */
  daysLeft: number;
  /** Overdue, or to be done within 30 days. */
  pressing: boolean;
  step: Step;
}

export const isApplied = ({step}: Duty): boolean =>
  step === 'applied' || step === 'appliedExpired';
