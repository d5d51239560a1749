import {
  addDays,
  addMonths,
  CalendarDay,
  daysBetween,
} from '../utils/calendarDay';

const REGISTRATION_DAYS = 90;
const ADDRESS_REPORT_DAYS = 15;
const WINDOW_MONTHS = 4;
const URGENT_DAYS = 30;

export type StayStatus = 'ok' | 'prepare' | 'urgent' | 'expired';

export interface Countdown {
  date: CalendarDay;
  /** 0 on the last day, negative after it. */
  daysLeft: number;
}

export const registrationDeadline = (entry: CalendarDay): CalendarDay =>
  addDays(entry, REGISTRATION_DAYS);

export const addressReportDeadline = (moveIn: CalendarDay): CalendarDay =>
  addDays(moveIn, ADDRESS_REPORT_DAYS);

export const extensionWindowStart = (expiry: CalendarDay): CalendarDay =>
  addMonths(expiry, -WINDOW_MONTHS);

export const countdownTo = (
  date: CalendarDay,
  today: CalendarDay,
): Countdown => ({
  date,
  daysLeft: daysBetween(today, date),
});

export const isPressing = ({daysLeft}: Countdown): boolean =>
  daysLeft <= URGENT_DAYS;

export function stayStatus(
  expiry: CalendarDay,
  today: CalendarDay,
): StayStatus {
  if (today > expiry) {
    return 'expired';
  }
  if (isPressing(countdownTo(expiry, today))) {
    return 'urgent';
  }
  return today >= extensionWindowStart(expiry) ? 'prepare' : 'ok';
}
