import {ProcedureId, ProcedureState} from '../models/procedure';
import {StayDetails} from '../models/profile';
import {CalendarDay, dayAt} from '../utils/calendarDay';
import {extensionWindowStart} from './deadlines';

export function isRegistered(
  stay: StayDetails,
  states: ProcedureState[],
): boolean {
  return (
    stay.registrationDoneDate !== null ||
    states.some(state => state.procedureId === 'registration' && state.done)
  );
}

/** A tick made before the open window belongs to an earlier extension. */
function hasLapsed(
  tick: ProcedureState,
  expiry: CalendarDay,
  today: CalendarDay,
  zone: string,
): boolean {
  const opens = extensionWindowStart(expiry);
  return (
    today >= opens && (tick.doneAt === null || dayAt(tick.doneAt, zone) < opens)
  );
}

export function isProcedureDone(
  id: ProcedureId,
  stay: StayDetails,
  states: ProcedureState[],
  today: CalendarDay,
  zone: string,
): boolean {
  if (id === 'registration') {
    return isRegistered(stay, states);
  }
  const tick = states.find(state => state.procedureId === id && state.done);
  if (tick && id === 'extension' && stay.expiryDate) {
    return !hasLapsed(tick, stay.expiryDate, today, zone);
  }
  return tick !== undefined;
}

/** The ticks that a change of dates makes untrue. */
export function ticksOutdatedBy(
  before: StayDetails,
  after: StayDetails,
): ProcedureId[] {
  const outdated: ProcedureId[] = [];
  if (before.registrationDoneDate && !after.registrationDoneDate) {
    outdated.push('registration');
  }
  // An emptied expiry may come back later, so any expiry entered afresh counts too.
  if (after.expiryDate && after.expiryDate > (before.expiryDate ?? '')) {
    outdated.push('extension');
  }
  return outdated;
}
