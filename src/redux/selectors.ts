import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {
  ADDRESS_ITEM_ID,
  ChecklistItem,
  ChecklistState,
  UNTOUCHED_ITEM,
} from '../models/checklist';
import {Duty} from '../models/duty';
import {GpaCourse} from '../models/gpa';
import {Language} from '../models/language';
import {ProcedureId} from '../models/procedure';
import {Profile} from '../models/profile';
import {ReminderPermission, TEST_REMINDER_ID} from '../models/reminder';
import {DATE_FIELDS, StayDates, StayFacts} from '../models/stay';
import {bundledWorkRules} from '../repositories/content';
import {dutiesOf} from '../rules/duties';
import {planReminders} from '../rules/reminderPlan';
import {Progress, progressOf} from '../rules/ticks';
import {workCaseOf} from '../rules/workCase';
import {CalendarDay, timeOfDay} from '../utils/calendarDay';
import {TrackerState} from './state';

export const selectProfile = (state: TrackerState): Profile =>
  state.tables.profile;

export const selectLanguage = (state: TrackerState): Language =>
  state.tables.profile.language;

export const selectToday = (state: TrackerState): CalendarDay =>
  state.time.today;

export const selectItemState = (
  state: TrackerState,
  id: string,
): Omit<ChecklistState, 'itemId'> =>
  state.tables.checklistStates.find(row => row.itemId === id) ?? UNTOUCHED_ITEM;

export const selectDates = createSelector(
  [
    selectProfile,
    (state: TrackerState) => selectItemState(state, ADDRESS_ITEM_ID).moveInDate,
  ],
  (profile, moveInDate) =>
    Object.fromEntries(
      DATE_FIELDS.map(field => [
        field,
        field === 'moveInDate' ? moveInDate : profile[field],
      ]),
    ) as StayDates,
  // A new language or reminder time leaves the duties as they are.
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectHasDates = (state: TrackerState): boolean =>
  Object.values(selectDates(state)).some(Boolean);

export const selectStayFacts = createSelector(
  [
    selectDates,
    (state: TrackerState) => selectProfile(state).program,
    (state: TrackerState) => state.tables.procedureStates,
    selectToday,
    (state: TrackerState) => state.time.zone,
  ],
  (dates, program, ticks, today, zone): StayFacts => ({
    ...dates,
    program,
    ticks,
    today,
    zone,
  }),
);

export const selectDuties = createSelector([selectStayFacts], dutiesOf);

export const selectDutyOf = (
  state: TrackerState,
  id: ProcedureId,
): Duty | undefined =>
  selectDuties(state).find(duty => duty.procedureId === id);

export const selectProgress = (
  state: TrackerState,
  id: ProcedureId,
): Progress => progressOf(selectStayFacts(state), id);

export const selectItemProgress = (
  state: TrackerState,
  {id, procedureId}: ChecklistItem,
): Progress =>
  procedureId
    ? selectProgress(state, procedureId)
    : selectItemState(state, id).checked
      ? 'done'
      : 'open';

export const selectWorkCase = createSelector(
  [(state: TrackerState) => state.tables.workAnswers, selectStayFacts],
  (answers, stay) => workCaseOf(bundledWorkRules(), answers, stay),
);

/** What the system holds for later, earliest first. */
export const selectPendingReminders = createSelector(
  [
    (state: TrackerState) => state.reminders.pending,
    (state: TrackerState) => state.time.now,
  ],
  (pending, now) =>
    pending
      .flatMap(({fireAt, ...held}) =>
        fireAt && Date.parse(fireAt) > now && held.id !== TEST_REMINDER_ID
          ? [{...held, fireAt}]
          : [],
      )
      .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt)),
);

/** Some would still come if every switch were on. */
export const selectRemindersSwitchedOff = createSelector(
  [selectStayFacts, selectProfile, (state: TrackerState) => state.time.now],
  (facts, {reminderHour, reminderMinute}, now) =>
    planReminders(facts, {
      settings: [],
      time: timeOfDay(reminderHour, reminderMinute),
      checkIns: false,
    }).some(({fireAt}) => Date.parse(fireAt) > now),
);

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

export const selectShouldOfferReminders = (state: TrackerState): boolean =>
  selectReminderObstacle(state) === 'askable' && !state.reminders.prompted;
