import {Duty, DUTY_IDS} from '../models/duty';
import {StayFacts} from '../models/stay';
import {daysBetween, earlierOf} from '../utils/calendarDay';
import {isPressing} from './deadlines';
import {DUTY_KINDS} from './dutyTable';
import {addOfficeDays, lastOfficeDay} from './officeDays';

const ONLINE_MARGIN = 3;

/** Every open duty, soonest first. Each screen and the reminder plan read this list. */
export function dutiesOf(facts: StayFacts): Duty[] {
  const {entryDate, expiryDate, today} = facts;
  return DUTY_IDS.flatMap((id): Duty[] => {
    const kind = DUTY_KINDS[id];
    const date = facts[kind.field];
    // A date before her entry belongs to an earlier stay. The countdown is never dropped.
    if (
      !date ||
      (date < (entryDate ?? '') && id !== 'extension') ||
      kind.isOver(facts, date)
    ) {
      return [];
    }
    const due = kind.due(date, facts);
    const actBy = kind.withinStay ? earlierOf(due, expiryDate) : due;
    const days = {
      due,
      actBy,
      goBy: lastOfficeDay(actBy),
      onlineBy: addOfficeDays(actBy, -ONLINE_MARGIN),
    };
    return [
      {
        ...days,
        id,
        procedureId: kind.procedure(facts),
        daysLeft: daysBetween(today, due),
        pressing: isPressing(actBy, today),
        step: kind.stepOn(today, days, facts),
      },
    ];
  }).sort((a, b) => daysBetween(b.actBy, a.actBy));
}
