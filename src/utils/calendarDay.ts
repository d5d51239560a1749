import moment from 'moment';
import zoned from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type {Language} from '../models/language';

/** `YYYY-MM-DD`. Such strings compare in calendar order. */
export type CalendarDay = string;

/** `HH:mm`. */
export type TimeOfDay = string;

/** Stands for the JavaScript engine's own zone, in place of a zone's name. */
export const ENGINE_ZONE = 'engine';

const DAY_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

// Each spells the month or marks it, so that it cannot be read as the day.
// `@` stands for the weekday, and the weekdays start on Sunday.
const SPOKEN_FORMATS: Record<Language, [format: string, weekdays: string]> = {
  ko: ['YYYY년 M월 D일(@)', '일,월,화,수,목,금,토'],
  en: ['@, D MMM YYYY', 'Sun,Mon,Tue,Wed,Thu,Fri,Sat'],
  'zh-Hans': ['YYYY年M月D日（周@）', '日,一,二,三,四,五,六'],
  'zh-Hant': ['YYYY年M月D日（週@）', '日,一,二,三,四,五,六'],
  vi: [
    '@, D [tháng] M, YYYY',
    'chủ nhật,thứ hai,thứ ba,thứ tư,thứ năm,thứ sáu,thứ bảy',
  ],
  ja: ['YYYY年M月D日（@）', '日,月,火,水,木,金,土'],
};

// UTC has no skipped midnights, so day arithmetic there is exact.
function onCalendar(day: CalendarDay): moment.Moment {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  return moment.utc([year, month - 1, date]);
}

export const isCalendarDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && onCalendar(text).isValid();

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

const inZone = (time: Date | string, zone: string): moment.Moment =>
  zone === ENGINE_ZONE ? moment(time) : zoned.tz(time, zone);

export const dayAt = (instant: Date | string, zone: string): CalendarDay =>
  inZone(new Date(instant), zone).format(DAY_FORMAT);

export const timeAt = (instant: Date | string, zone: string): TimeOfDay =>
  inZone(new Date(instant), zone).format(TIME_FORMAT);

export const instantAt = (
  day: CalendarDay,
  time: TimeOfDay,
  zone: string,
): Date => inZone(`${day}T${time}`, zone).toDate();

export const timeOfDay = (hour: number, minute: number): TimeOfDay =>
  [hour, minute].map(part => String(part).padStart(2, '0')).join(':');

export function spellDay(day: CalendarDay, language: Language): string {
  const [format, weekdays] = SPOKEN_FORMATS[language];
  const date = onCalendar(day);
  return date
    .format(format)
    .replace('@', weekdays.split(',')[date.day()] ?? '');
}

/** Android may report a bare offset such as `GMT+09:00`, which names no zone. */
export const knownZone = (reported: string | null): string =>
  reported && zoned.tz.zone(reported) ? reported : zoned.tz.guess(true);

export function readTimeOfDay(
  text: string | null,
): {hour: number; minute: number} | null {
  const time = moment.utc(text ?? '', TIME_FORMAT, true);
  return time.isValid() ? {hour: time.hour(), minute: time.minute()} : null;
}
