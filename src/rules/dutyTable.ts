import {Duty, DutyDays, DutyId, isApplied, Step} from '../models/duty';
import {ProcedureId} from '../models/procedure';
import {ReminderType} from '../models/reminder';
import {DateField, StayFacts} from '../models/stay';
import {addDays, CalendarDay, earlierOf} from '../utils/calendarDay';
import {
  extensionWindowStart,
  isPressing,
  registrationDeadline,
  reportDeadline,
} from './deadlines';
import {addOfficeDays, isOfficeDay} from './officeDays';
import {progressOf, statusChangedFor} from './ticks';

/** A day to remind on, and the switch that it needs. A follow-up needs `followUps` as well. */
export interface Notice {
  day: CalendarDay;
  type: ReminderType;
  followUp?: boolean;
}

interface DutyKind {
  /** The date that she enters. Without it there is no duty. */
  field: DateField;
  procedure: (facts: StayFacts) => ProcedureId;
  due: (date: CalendarDay, facts: StayFacts) => CalendarDay;
  /** It must be done before the stay ends, even if it is due later. */
  withinStay: boolean;
  isOver: (facts: StayFacts, date: CalendarDay) => boolean;
  stepOn: (day: CalendarDay, days: DutyDays, facts: StayFacts) => Step;
  notices: (duty: Duty, date: CalendarDay) => Notice[];
}

const before = ({actBy}: Duty, ...counts: number[]): CalendarDay[] =>
  counts.map(count => addDays(actBy, -count));

const dayAfter = (duty: Duty): CalendarDay[] => before(duty, -1);

/** The last two office days and the day after, so that no one notification is the last warning. */
const endGame = (duty: Duty): CalendarDay[] => [
  addOfficeDays(duty.goBy, -1),
  duty.goBy,
  ...dayAfter(duty),
];

const remind = (
  type: ReminderType,
  days: CalendarDay[],
  followUps: CalendarDay[] = [],
): Notice[] => [
  ...days.map(day => ({type, day})),
  ...followUps.map(day => ({type, day, followUp: true})),
];

/** From the last office day on, everything that is filed at an office has the same steps. */
function lateStep(day: CalendarDay, {goBy, actBy}: DutyDays): Step | null {
  if (day > actBy) {
    return isOfficeDay(day) ? 'overdue' : 'overdueClosed';
  }
  return day > goBy ? 'closed' : day === goBy ? 'lastDay' : null;
}

function extensionStep(
  day: CalendarDay,
  days: DutyDays,
  facts: StayFacts,
): Step {
  if (progressOf(facts, 'extension') === 'applied') {
    return day > days.due ? 'appliedExpired' : 'applied';
  }
  if (!isPressing(days.due, day)) {
    return day < extensionWindowStart(days.due) ? 'notYet' : 'prepare';
  }
  return lateStep(day, days) ?? (day > days.onlineBy ? 'walkIn' : 'online');
}

const report = (id: ProcedureId, field: DateField): DutyKind => ({
  field,
  procedure: () => id,
  due: reportDeadline,
  withinStay: false,
  isOver: facts => progressOf(facts, id) === 'done',
  stepOn: (day, days) => lateStep(day, days) ?? 'report',
  notices: duty => remind('otherDeadlines', before(duty, 7), endGame(duty)),
});

export const DUTY_KINDS: Record<DutyId, DutyKind> = {
  extension: {
    field: 'expiryDate',
    procedure: () => 'extension',
    due: expiry => expiry,
    withinStay: false,
    isOver: () => false,
    stepOn: extensionStep,
    notices: duty => [
      ...remind('extensionOpen', [extensionWindowStart(duty.due)]),
      ...remind(
        'expiry',
        before(duty, 90, 30, 7),
        isApplied(duty)
          ? dayAfter(duty)
          : [...before(duty, 14), duty.onlineBy, ...endGame(duty)],
      ),
    ],
  },
  registration: {
    field: 'entryDate',
    procedure: () => 'registration',
    due: registrationDeadline,
    withinStay: true,
    isOver: facts => progressOf(facts, 'registration') === 'done',
    stepOn: (day, days) =>
      lateStep(day, days) ?? (day > days.onlineBy ? 'walkIn' : 'book'),
    notices: (duty, entry) =>
      remind('registration', before(duty, 7, 1), [
        earlierOf(addDays(entry, 14), duty.goBy),
        ...before(duty, 30),
        ...endGame(duty),
      ]),
  },
  'address-report': report('address-report', 'moveInDate'),
  'changed-details': report('changed-details', 'changeDate'),
  'work-permit': {
    field: 'permitEndDate',
    procedure: () => 'work-permit',
    due: (lastDay, {expiryDate}) => earlierOf(lastDay, expiryDate),
    withinStay: false,
    isOver: () => false,
    stepOn: (day, {goBy, due}) =>
      day > due ? 'permitEnded' : day > goBy ? 'permitEnding' : 'renew',
    // Once the first of its two reminders has come, the second must not be the only one left.
    notices: duty =>
      remind(
        'otherDeadlines',
        before(duty, 30, 7),
        duty.pressing ? endGame(duty) : dayAfter(duty),
      ),
  },
  'studies-end': {
    field: 'studiesEndDate',
    procedure: ({program}) =>
      program === 'language' ? 'study-change' : 'job-seeker',
    due: lastDay => lastDay,
    withinStay: false,
    isOver: statusChangedFor,
    stepOn: (day, {due}) => (day > due ? 'studiesEnded' : 'askSchool'),
    notices: duty =>
      remind('otherDeadlines', before(duty, 30, 0), before(duty, -7)),
  },
};
