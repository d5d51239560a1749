import {Big} from 'big.js';
import {Period} from '../models/workRule';
import {NumberRange} from '../utils/typedText';
import {WorkBan} from './workBans';
import {Allowance, isSharedTotal, WorkWeek} from './workHours';

export const OFFER_RANGES = {
  weekday: {min: 0, max: 5 * 24},
  weekend: {min: 0, max: 2 * 24},
} satisfies Record<string, NumberRange>;

/** Hours a week across all jobs; null where nothing was entered. */
export type Offer = Record<keyof typeof OFFER_RANGES, number | null>;

export interface OfferPart {
  days: 'weekday' | 'weekend' | 'wholeWeek';
  hours: number;
  /** Null where the table does not cover these days. */
  over: number | null;
}

export type OfferVerdict =
  | {kind: 'notPermitted'}
  | {kind: 'within' | 'unknown'; parts: OfferPart[]}
  | {kind: 'over' | 'atLeastOver'; over: number; parts: OfferPart[]};

const sum = (values: (number | null)[]): number =>
  values
    .reduce((total: Big, value) => total.plus(value ?? 0), Big(0))
    .toNumber();

function hoursOver(hours: number, allowance: Allowance): number | null {
  switch (allowance.kind) {
    case 'hours':
      return Math.max(0, sum([hours, -allowance.hours]));
    case 'unlimited':
      return 0;
    case 'notPermitted':
      return hours;
    case 'unknown':
      return null;
  }
}

function splitOffer(
  week: WorkWeek,
  period: Period,
  {weekday, weekend}: Offer,
): OfferPart[] {
  const part = (
    days: OfferPart['days'],
    hours: number,
    allowance: Allowance,
  ): OfferPart => ({
    days,
    hours,
    over: hoursOver(hours, allowance),
  });
  const main = period === 'vacation' ? week.vacation : week.semesterWeekday;
  if (period === 'vacation' || main.kind === 'unknown' || isSharedTotal(main)) {
    return [part('wholeWeek', sum([weekday, weekend]), main)];
  }
  return [
    ...(weekday === null ? [] : [part('weekday', weekday, main)]),
    // No weekend hours need no weekend rule.
    ...(weekend ? [part('weekend', weekend, week.weekend)] : []),
  ];
}

export function judgeOffer(
  week: WorkWeek,
  period: Period,
  bars: WorkBan[],
  offer: Offer,
): OfferVerdict {
  if (bars.length > 0) {
    return {kind: 'notPermitted'};
  }
  const parts = splitOffer(week, period, offer);
  const uncovered = parts.some(part => part.over === null);
  const over = sum(parts.map(part => part.over));
  if (over > 0) {
    return {kind: uncovered ? 'atLeastOver' : 'over', over, parts};
  }
  return {kind: uncovered ? 'unknown' : 'within', parts};
}
