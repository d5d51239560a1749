import {string} from 'yup';
import {isCalendarDay, isInstant} from '../utils/calendarDay';
import {countCharacters} from '../utils/typedText';

export const storedDay = string()
  .nullable()
  .defined()
  .test(value => value === null || isCalendarDay(value));

export const storedInstant = string()
  .nullable()
  .defined()
  .test(value => value === null || isInstant(value));

export const storedText = (limit: number) =>
  string()
    .defined()
    .test(
      value => typeof value === 'string' && countCharacters(value) <= limit,
    );
