import {Duty} from '../models/duty';
import {
  ReminderSetting,
  ReminderType,
  ScheduledReminder,
} from '../models/reminder';
import {StayFacts} from '../models/stay';
import {addDays, daysBetween, instantAt, TimeOfDay} from '../utils/calendarDay';
import {dutiesOf} from './duties';
import {DUTY_KINDS, Notice} from './dutyTable';

export interface ReminderChoices {
  settings: ReminderSetting[];
  time: TimeOfDay;
  /** The system stops an app that goes unused for a few months, and its alarms with it. */
  checkIns: boolean;
}

const OFFICES_OPEN = '09:00';
const CHECK_IN_DAYS = [60, 80];

export const isReminderOn = (
  settings: ReminderSetting[],
  type: ReminderType,
): boolean => settings.find(setting => setting.type === type)?.enabled ?? true;

function idOf(duty: Duty, {type, day, followUp}: Notice): string {
  const daysAhead = type === 'extensionOpen' ? 0 : daysBetween(day, duty.actBy);
  const name = followUp || type === 'otherDeadlines' ? duty.id : type;
  return `${name}-${daysAhead < 0 ? `after-${-daysAhead}` : daysAhead}`;
}

function remindersOf(
  duty: Duty,
  facts: StayFacts,
  {settings, time}: ReminderChoices,
): ScheduledReminder[] {
  const kind = DUTY_KINDS[duty.id];
  const notices = kind
    .notices(duty, facts[kind.field] ?? duty.due)
    .filter(
      ({type, followUp}) =>
        isReminderOn(settings, type) &&
        (!followUp || isReminderOn(settings, 'followUps')),
    );
  const inEndGame = notices.some(
    ({day, followUp}) => followUp && day === duty.goBy,
  );
  return notices
    .filter(
      (notice, index) =>
        notices.findIndex(({day}) => day === notice.day) === index,
    )
    .map(notice => {
      const {type, day} = notice;
      const early = inEndGame && day === duty.goBy && time > OFFICES_OPEN;
      return {
        id: idOf(duty, notice),
        type,
        day,
        fireAt: instantAt(
          day,
          early ? OFFICES_OPEN : time,
          facts.zone,
        ).toISOString(),
        duty: {...duty, step: kind.stepOn(day, duty, facts)},
      };
    });
}

/** Every reminder of the open duties, past ones too, earliest first. At most one a duty a day. */
export function planReminders(
  facts: StayFacts,
  choices: ReminderChoices,
): ScheduledReminder[] {
  const reminders = dutiesOf(facts).flatMap(duty =>
    remindersOf(duty, facts, choices),
  );
  const checkIns = CHECK_IN_DAYS.map((count): ScheduledReminder => {
    const day = addDays(facts.today, count);
    return {
      id: `checkIn-${count}`,
      type: 'followUps',
      day,
      fireAt: instantAt(day, choices.time, facts.zone).toISOString(),
    };
  }).filter(
    ({day}) =>
      choices.checkIns &&
      isReminderOn(choices.settings, 'followUps') &&
      reminders.some(later => later.day > day),
  );
  return [...reminders, ...checkIns].sort(
    (a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt),
  );
}
