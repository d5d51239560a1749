import {ProcedureId} from '../models/procedure';
import {DateField, StayFacts} from '../models/stay';
import {addMonths, CalendarDay, dayAt, earlierOf} from '../utils/calendarDay';

// A tick belongs to one occasion. This file says whether it still holds.

interface Tick {
  forDate: CalendarDay | null;
  /** Null if damage cost it its time. */
  day: CalendarDay | null;
}

interface Occasion {
  /** The date that a tick is made for. */
  field: DateField;
  holds: (tick: Tick, date: CalendarDay | null, facts: StayFacts) => boolean;
}

const PERMIT_MONTHS = {language: 6, degree: 12};

export function tickOf({ticks, zone}: StayFacts, id: ProcedureId): Tick | null {
  const row = ticks.find(({procedureId, done}) => done && procedureId === id);
  return row
    ? {forDate: row.forDate, day: row.doneAt && dayAt(row.doneAt, zone)}
    : null;
}

/** The date had come when the tick was made, so the tick can be for it. */
const hadCome = (date: CalendarDay, {day, forDate}: Tick): boolean =>
  day === null ? forDate === null : date <= day;

const holdsForReport: Occasion['holds'] = (tick, date) =>
  date === null || (tick.forDate ? date === tick.forDate : hadCome(date, tick));

const holdsForPermit: Occasion['holds'] = (
  {day, forDate},
  expiry,
  {permitEndDate, program, today},
) => {
  if (permitEndDate) {
    return today <= earlierOf(permitEndDate, expiry);
  }
  const months = PERMIT_MONTHS[program === 'language' ? program : 'degree'];
  return (
    (forDate ?? expiry) === expiry &&
    day !== null &&
    today < addMonths(day, months)
  );
};

export const OCCASIONS: Partial<Record<ProcedureId, Occasion>> = {
  registration: {
    field: 'entryDate',
    holds: (tick, entry) =>
      entry === null || entry === tick.forDate || hadCome(entry, tick),
  },
  extension: {
    field: 'expiryDate',
    holds: (tick, expiry) => tick.forDate === expiry,
  },
  'address-report': {field: 'moveInDate', holds: holdsForReport},
  'changed-details': {field: 'changeDate', holds: holdsForReport},
  'work-permit': {field: 'expiryDate', holds: holdsForPermit},
};

export const STATUS_CHANGES: ProcedureId[] = ['job-seeker', 'study-change'];

/** A tick from before she last entered Korea belongs to an earlier stay. */
function tickOfThisStay(facts: StayFacts, id: ProcedureId): Tick | null {
  const tick = tickOf(facts, id);
  const {entryDate, today} = facts;
  const earlier =
    tick?.day && entryDate && tick.day < entryDate && entryDate <= today;
  return earlier && id !== 'registration' ? null : tick;
}

export function tickHolds(facts: StayFacts, id: ProcedureId): boolean {
  const tick = tickOfThisStay(facts, id);
  const occasion = OCCASIONS[id];
  return (
    tick !== null &&
    (occasion?.holds(tick, facts[occasion.field], facts) ?? true)
  );
}

/** An extension is never done: it is applied for, until a new expiry opens the next. */
export type Progress = 'open' | 'applied' | 'done';

export function progressOf(facts: StayFacts, id: ProcedureId): Progress {
  const {registrationDoneDate, entryDate} = facts;
  if (
    id === 'registration' &&
    registrationDoneDate &&
    registrationDoneDate >= (entryDate ?? '')
  ) {
    return 'done';
  }
  if (!tickHolds(facts, id)) {
    return 'open';
  }
  return id === 'extension' ? 'applied' : 'done';
}

/** A reported move or change has another date, which may be a new one or a correction. It is open until she says which. */
export function mayBeCorrection(facts: StayFacts, id: ProcedureId): boolean {
  const tick = tickOfThisStay(facts, id);
  const occasion = OCCASIONS[id];
  const date = occasion?.holds === holdsForReport && facts[occasion.field];
  return !!tick && !!date && hadCome(date, tick) && !tickHolds(facts, id);
}

export const statusChangedFor = (
  facts: StayFacts,
  studiesEnd: CalendarDay,
  changes: ProcedureId[] = STATUS_CHANGES,
): boolean =>
  changes
    .map(id => tickOfThisStay(facts, id))
    .some(
      tick =>
        tick?.forDate === studiesEnd || (tick?.day && studiesEnd <= tick.day),
    );

export const permitHasEnded = (facts: StayFacts): boolean =>
  facts.permitEndDate
    ? facts.today > earlierOf(facts.permitEndDate, facts.expiryDate)
    : tickOfThisStay(facts, 'work-permit') !== null &&
      !tickHolds(facts, 'work-permit');
