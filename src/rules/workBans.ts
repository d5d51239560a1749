import {StayFacts} from '../models/stay';
import {StudentAnswers} from '../models/workAnswers';
import {WorkRulebook} from '../models/workRule';
import {addMonths, CalendarDay} from '../utils/calendarDay';
import {progressOf, statusChangedFor, tickOf} from './ticks';
import {isInSituation} from './workHours';

const BARRING_SITUATIONS = [
  'lowAttendance',
  'lowGrades',
  'pastRegularPeriod',
] as const;

export type WorkBan =
  | {reason: 'expired' | 'studiesEnded' | (typeof BARRING_SITUATIONS)[number]}
  | {
      reason: 'waiting';
      through: CalendarDay;
      stayEndsFirst: CalendarDay | null;
    };

const hasExpired = ({expiryDate, today}: StayFacts): boolean =>
  expiryDate !== null && today > expiryDate;

/** Her expiry has passed, but she applied in time. The sources do not say whether she may work. */
export function awaitsExtension(stay: StayFacts): boolean {
  const appliedOn = tickOf(stay, 'extension')?.day;
  return (
    hasExpired(stay) &&
    progressOf(stay, 'extension') === 'applied' &&
    !hasExpired({...stay, today: appliedOn ?? stay.today})
  );
}

function studiesHaveEnded(stay: StayFacts): boolean {
  const {studiesEndDate: lastDay, entryDate, today} = stay;
  return (
    lastDay !== null &&
    lastDay < today &&
    lastDay >= (entryDate ?? '') &&
    // A job seeker is no longer a student.
    !statusChangedFor(stay, lastDay, ['study-change'])
  );
}

/** Everything that forbids work today. */
export function bansOnWork(
  book: WorkRulebook,
  student: StudentAnswers | null,
  stay: StayFacts,
): WorkBan[] {
  const {entryDate, expiryDate, today} = stay;
  const bans: WorkBan[] = [];
  if (hasExpired(stay) && !awaitsExtension(stay)) {
    bans.push({reason: 'expired'});
  }
  if (studiesHaveEnded(stay)) {
    bans.push({reason: 'studiesEnded'});
  }
  for (const reason of BARRING_SITUATIONS) {
    if (student && isInSituation(student, reason)) {
      bans.push({reason});
    }
  }
  if (student?.program === 'language' && entryDate) {
    const through = addMonths(entryDate, book.limits.waitMonths);
    const stayEndsFirst =
      expiryDate && expiryDate <= through ? expiryDate : null;
    if (today <= through) {
      bans.push({reason: 'waiting', through, stayEndsFirst});
    }
  }
  return bans;
}
