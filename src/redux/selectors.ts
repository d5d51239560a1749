import {createSelector} from '@reduxjs/toolkit';
import {
  ADDRESS_ITEM_ID,
  ChecklistItem,
  ChecklistState,
  UNTOUCHED_ITEM,
} from '../models/checklist';
import {GpaCourse} from '../models/gpa';
import {Language} from '../models/language';
import {DeadlineRule, ProcedureId} from '../models/procedure';
import {Profile, StayDetails} from '../models/profile';
import {ReminderPermission, ScheduledReminder} from '../models/reminder';
import {isProcedureDone} from '../rules/completion';
import {
  addressReportDeadline,
  Countdown,
  countdownTo,
  registrationDeadline,
} from '../rules/deadlines';
import {CalendarDay} from '../utils/calendarDay';
import {TrackerState} from './state';

export const selectProfile = (state: TrackerState): Profile =>
  state.tables.profile;

export const selectLanguage = (state: TrackerState): Language =>
  state.tables.profile.language;

export const selectToday = (state: TrackerState): CalendarDay =>
  state.time.today;

export const selectHasDates = ({tables: {profile}}: TrackerState): boolean =>
  profile.entryDate !== null || profile.expiryDate !== null;

export const selectProcedureDone = (
  {tables, time}: TrackerState,
  id: ProcedureId,
): boolean =>
  isProcedureDone(
    id,
    tables.profile,
    tables.procedureStates,
    time.today,
    time.zone,
  );

export const selectItemState = (
  state: TrackerState,
  id: string,
): Omit<ChecklistState, 'itemId'> =>
  state.tables.checklistStates.find(row => row.itemId === id) ?? UNTOUCHED_ITEM;

export const selectItemChecked = (
  state: TrackerState,
  item: ChecklistItem,
): boolean =>
  item.procedureId
    ? selectProcedureDone(state, item.procedureId)
    : selectItemState(state, item.id).checked;

const countdownSelector = (
  selectStart: (state: TrackerState) => CalendarDay | null,
  deadlineFrom: (start: CalendarDay) => CalendarDay,
) =>
  createSelector([selectStart, selectToday], (start, today) =>
    start ? countdownTo(deadlineFrom(start), today) : null,
  );

const COUNTDOWNS: Record<
  DeadlineRule,
  (state: TrackerState) => Countdown | null
> = {
  none: () => null,
  entryPlus90: countdownSelector(
    state => selectProfile(state).entryDate,
    registrationDeadline,
  ),
  moveInPlus15: countdownSelector(
    state => selectItemState(state, ADDRESS_ITEM_ID).moveInDate,
    addressReportDeadline,
  ),
  expiryWindow: countdownSelector(
    state => selectProfile(state).expiryDate,
    expiry => expiry,
  ),
};

/** Null while the date that it counts from is not set. */
export const selectCountdown = (
  state: TrackerState,
  rule: DeadlineRule,
): Countdown | null => COUNTDOWNS[rule](state);

export const selectNextReminder = ({
  reminders,
  time,
}: TrackerState): ScheduledReminder | undefined =>
  reminders.scheduled.find(reminder => Date.parse(reminder.fireAt) > time.now);

/** Why reminders cannot come, when that is worth a banner. */
export function selectReminderObstacle(
  state: TrackerState,
): Exclude<ReminderPermission, 'granted'> | null {
  const {permission, prompted} = state.reminders;
  const tooEarlyToAsk =
    permission === 'askable' && !prompted && !selectHasDates(state);
  return permission === 'granted' || tooEarlyToAsk ? null : permission;
}

const selectCoursesByTerm = createSelector(
  [(state: TrackerState) => state.tables.gpaCourses],
  courses => {
    const byTerm = new Map<string, GpaCourse[]>();
    for (const course of courses) {
      byTerm.set(course.termId, [...(byTerm.get(course.termId) ?? []), course]);
    }
    return byTerm;
  },
);

/** A new array after any course changes: compare it with `shallowEqual`. */
export const selectCourses = (
  state: TrackerState,
  termId: string,
): GpaCourse[] => selectCoursesByTerm(state).get(termId) ?? [];

/** Field by field, so that a new language or reminder time redraws none of its readers. */
export const selectStayDetails = createSelector(
  [
    (state: TrackerState) => selectProfile(state).entryDate,
    (state: TrackerState) => selectProfile(state).expiryDate,
    (state: TrackerState) => selectProfile(state).registrationDoneDate,
    (state: TrackerState) => selectProfile(state).program,
  ],
  (entryDate, expiryDate, registrationDoneDate, program): StayDetails => ({
    entryDate,
    expiryDate,
    registrationDoneDate,
    program,
  }),
);

export const selectShouldOfferReminders = (state: TrackerState): boolean =>
  selectReminderObstacle(state) === 'askable' && !state.reminders.prompted;
