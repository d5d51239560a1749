import {object, string} from 'yup';
import {StayDetails} from '../models/profile';
import {addMonths, CalendarDay, isCalendarDay} from '../utils/calendarDay';

export type DateProblem =
  | 'incomplete'
  | 'entryTooFarAhead'
  | 'expiryNotAfterEntry'
  | 'registeredBeforeEntry'
  | 'registeredInFuture';

/** Refuses a half-typed date, and the years that only a slip produces, such as 0027. */
export const isPlausibleDay = (text: string): boolean =>
  text.startsWith('20') && isCalendarDay(text);

type DateCheck = (
  day: CalendarDay,
  entry: CalendarDay | null,
) => DateProblem | false;

const dateRule = (check: DateCheck) =>
  string()
    .nullable()
    .test((day, {parent, createError}) => {
      if (!day) {
        return true;
      }
      const {entryDate} = parent as StayDetails;
      const entry = entryDate && isPlausibleDay(entryDate) ? entryDate : null;
      const problem: DateProblem | false = isPlausibleDay(day)
        ? check(day, entry)
        : 'incomplete';
      return !problem || createError({message: problem});
    });

/** Its error messages are `DateProblem` values. */
export const stayDetailsRules = (today: CalendarDay) =>
  object({
    entryDate: dateRule(
      day => day > addMonths(today, 12) && 'entryTooFarAhead',
    ),
    expiryDate: dateRule(
      (day, entry) => entry !== null && day <= entry && 'expiryNotAfterEntry',
    ),
    registrationDoneDate: dateRule((day, entry) =>
      day > today
        ? 'registeredInFuture'
        : entry !== null && day < entry && 'registeredBeforeEntry',
    ),
  });
