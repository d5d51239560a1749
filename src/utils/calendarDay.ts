import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/vi';
import 'moment/locale/zh-cn';
import 'moment/locale/zh-tw';
import type {Language} from '../models/language';

/** `YYYY-MM-DD`. Such strings compare in calendar order. */
export type CalendarDay = string;

/** `HH:mm`. */
export type TimeOfDay = string;

const DAY_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

// Each spells the month or marks it, so that it cannot be read as the day.
const SPOKEN_FORMATS: Record<Language, [locale: string, format: string]> = {
  ko: ['ko', 'YYYY년 M월 D일(ddd)'],
  en: ['en', 'ddd, D MMM YYYY'],
  'zh-Hans': ['zh-cn', 'YYYY年M月D日（ddd）'],
  'zh-Hant': ['zh-tw', 'YYYY年M月D日（ddd）'],
  vi: ['vi', 'dddd, D [tháng] M, YYYY'],
  ja: ['ja', 'YYYY年M月D日（ddd）'],
};

// UTC has no skipped midnights, so day arithmetic there is exact.
const onCalendar = (day: CalendarDay) =>
  moment.utc(day, DAY_FORMAT, 'en', true);

export const isCalendarDay = (text: string): boolean =>
  onCalendar(text).isValid();

export const isInstant = (text: string): boolean =>
  moment.utc(text, moment.ISO_8601, true).isValid();

export const addDays = (day: CalendarDay, days: number): CalendarDay =>
  onCalendar(day).add(days, 'days').format(DAY_FORMAT);

/** Lands on the month's last day when the day does not exist in it. */
export const addMonths = (day: CalendarDay, months: number): CalendarDay =>
  onCalendar(day).add(months, 'months').format(DAY_FORMAT);

export const daysBetween = (from: CalendarDay, to: CalendarDay): number =>
  onCalendar(to).diff(onCalendar(from), 'days');

export const isWeekend = (day: CalendarDay): boolean =>
  onCalendar(day).isoWeekday() >= 6;

export const dayAt = (instant: Date | string, zone: string): CalendarDay =>
  moment.tz(new Date(instant), zone).format(DAY_FORMAT);

export const timeAt = (instant: Date | string, zone: string): TimeOfDay =>
  moment.tz(new Date(instant), zone).format(TIME_FORMAT);

export const instantAt = (
  day: CalendarDay,
  time: TimeOfDay,
  zone: string,
): Date =>
  moment.tz(`${day} ${time}`, `${DAY_FORMAT} ${TIME_FORMAT}`, zone).toDate();

export const timeOfDay = (hour: number, minute: number): TimeOfDay =>
  [hour, minute].map(part => String(part).padStart(2, '0')).join(':');

export function spellDay(day: CalendarDay, language: Language): string {
  const [locale, format] = SPOKEN_FORMATS[language];
  return onCalendar(day).locale(locale).format(format);
}

/** Android may report a bare offset such as `GMT+09:00`, which names no zone. */
export const knownZone = (reported: string | null): string =>
  reported && moment.tz.zone(reported) ? reported : moment.tz.guess(true);

export function readTimeOfDay(
  text: string | null,
): {hour: number; minute: number} | null {
  const time = moment.utc(text ?? '', TIME_FORMAT, true);
  return time.isValid() ? {hour: time.hour(), minute: time.minute()} : null;
}
