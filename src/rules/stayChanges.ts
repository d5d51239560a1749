import {PROCEDURE_IDS, ProcedureId, ProcedureState} from '../models/procedure';
import {NO_DATES, StayChange, StayDetails, StayFacts} from '../models/stay';
import {CalendarDay, daysBetween} from '../utils/calendarDay';
import {OCCASIONS, permitHasEnded, STATUS_CHANGES, tickHolds} from './ticks';

// What each of a student's actions does to her dates and ticks.

// Studies that end later than this after a change of status are the next course.
const SAME_COURSE_DAYS = 90;

const unticked = (procedureId: string): ProcedureState => ({
  procedureId,
  done: false,
  doneAt: null,
  forDate: null,
});

/** A tick made before its date was entered becomes the tick of the first date that it held for. */
const withOccasions = (facts: StayFacts): ProcedureState[] =>
  facts.ticks.map(row => {
    const id = row.procedureId as ProcedureId;
    const field = OCCASIONS[id]?.field;
    return field && !row.forDate && facts[field] && tickHolds(facts, id)
      ? {...row, forDate: facts[field]}
      : row;
  });

export function editDetails(
  facts: StayFacts,
  details: Partial<StayDetails>,
): StayChange {
  const ticks = withOccasions({
    ...facts,
    ...details,
    ticks: withOccasions(facts),
  }).filter(row => !facts.ticks.includes(row));
  const unregisters =
    facts.registrationDoneDate && details.registrationDoneDate === null;
  return {
    details,
    ticks: unregisters ? [...ticks, unticked('registration')] : ticks,
  };
}

function occasionOf(facts: StayFacts, id: ProcedureId): CalendarDay | null {
  const {studiesEndDate, today} = facts;
  if (STATUS_CHANGES.includes(id)) {
    return studiesEndDate &&
      daysBetween(today, studiesEndDate) <= SAME_COURSE_DAYS
      ? studiesEndDate
      : null;
  }
  const field = OCCASIONS[id]?.field;
  return field ? facts[field] : null;
}

export const tick = (
  facts: StayFacts,
  id: ProcedureId,
  at: string,
): StayChange => ({
  // A new permit replaces the last day of one that has ended.
  details:
    id === 'work-permit' && facts.permitEndDate && permitHasEnded(facts)
      ? {permitEndDate: null}
      : {},
  ticks: [
    {procedureId: id, done: true, doneAt: at, forDate: occasionOf(facts, id)},
  ],
});

export const untick = (facts: StayFacts, id: ProcedureId): StayChange => ({
  details:
    id === 'registration' && facts.registrationDoneDate
      ? {registrationDoneDate: null}
      : {},
  ticks: [unticked(id)],
});

export const STOP_WORKING: StayChange = {
  details: {permitEndDate: null},
  ticks: [unticked('work-permit')],
};

export const LEAVE_KOREA: StayChange = {
  details: NO_DATES,
  ticks: PROCEDURE_IDS.map(unticked),
};
