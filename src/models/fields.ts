import {boolean, string} from 'yup';
import {isCalendarDay, isInstant} from '../utils/calendarDay';
import {countCharacters} from '../utils/typedText';

// A stored row's type, checks and defaults all come from its schema. A row is
// lost only when a field with no default is bad.

export const storedId = string().required();

export const storedFlag = boolean().default(false);

export const storedDay = string()
  .nullable()
  .default(null)
  .test(value => value === null || isCalendarDay(value));

export const storedInstant = string()
  .nullable()
  .default(null)
  .test(value => value === null || isInstant(value));

export const storedText = (limit: number) =>
  string()
    .default('')
    .test(
      value => typeof value === 'string' && countCharacters(value) <= limit,
    );

export const storedChoice = <Value extends string>(values: readonly Value[]) =>
  string().oneOf(values).nullable().default(null);
