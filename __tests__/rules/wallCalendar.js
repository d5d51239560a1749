// A second calendar that shares no code with the app's: every day is written out and counted.
const two = number => String(number).padStart(2, '0');

const isLeap = year => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

const monthLength = (year, month) =>
  month === 2
    ? isLeap(year)
      ? 29
      : 28
    : [4, 6, 9, 11].includes(month)
      ? 30
      : 31;

const MONTHS = [];
for (let year = 2023; year <= 2031; year++) {
  for (let month = 1; month <= 12; month++) {
    MONTHS.push(
      Array.from(
        {length: monthLength(year, month)},
        (_, index) => `${year}-${two(month)}-${two(index + 1)}`,
      ),
    );
  }
}
const DAYS = MONTHS.flat();

const POSITIONS = new Map(DAYS.map((day, index) => [day, index]));

export const TESTED_DAYS = DAYS.filter(day => day >= '2024' && day < '2031');

export const ZONES = [
  'Asia/Seoul',
  'Asia/Ho_Chi_Minh',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Kiritimati',
];

export const stepDays = (day, count) => DAYS[POSITIONS.get(day) + count];

export const countDays = (from, to) => POSITIONS.get(to) - POSITIONS.get(from);

export function stepMonths(day, count) {
  const index = (day.slice(0, 4) - 2023) * 12 + (day.slice(5, 7) - 1);
  const target = MONTHS[index + count];
  return target[MONTHS[index].indexOf(day)] ?? target.at(-1);
}

const CLOCKS = Object.fromEntries(
  ZONES.map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    }),
  ]),
);

/** `YYYY-MM-DD HH:mm`, which is how Swedish writes it. */
export const wallClock = (instant, zone) => CLOCKS[zone].format(instant);

export const dayIn = (instant, zone) => wallClock(instant, zone).slice(0, 10);

/** The first moment that clocks show this time; an hour later if they skip it. */
export function firstMomentShowing(day, hour, minute, zone) {
  const time = `${two(hour)}:${two(minute)}`;
  for (let offset = 14; offset >= -12; offset--) {
    const instant = Date.parse(`${day}T${time}Z`) - offset * 3_600_000;
    if (wallClock(instant, zone) === `${day} ${time}`) {
      return instant;
    }
  }
  return firstMomentShowing(day, hour + 1, minute, zone);
}
