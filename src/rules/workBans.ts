import {StayDates} from '../models/stay';
import {WorkRulebook} from '../models/workRule';
import {addMonths, CalendarDay} from '../utils/calendarDay';
import {isInSituation, Worker} from './workHours';

export type WorkBan =
  | {reason: 'expired' | 'lowAttendance' | 'lowGrades' | 'pastRegularPeriod'}
  | {reason: 'waiting'; through: CalendarDay};

const BARRING_SITUATIONS = [
  'lowAttendance',
  'lowGrades',
  'pastRegularPeriod',
] as const;

/** Everything that forbids work today. An expired stay does so whatever the program. */
export function bansOnWork(
  book: WorkRulebook,
  worker: Worker | null,
  {entryDate, expiryDate}: StayDates,
  today: CalendarDay,
): WorkBan[] {
  const bars: WorkBan[] =
    expiryDate && today > expiryDate ? [{reason: 'expired'}] : [];
  if (!worker) {
    return bars;
  }
  bars.push(
    ...BARRING_SITUATIONS.filter(reason => isInSituation(worker, reason)).map(
      reason => ({reason}),
    ),
  );
  if (worker.program === 'language' && entryDate) {
    const through = addMonths(entryDate, book.limits.waitMonths);
    if (today <= through) {
      bars.push({reason: 'waiting', through});
    }
  }
  return bars;
}
