import {
  REMINDER_TYPES,
  ReminderSetting,
  ReminderType,
  ScheduledReminder,
} from '../models/reminder';
import {Tables} from '../models/tables';
import {
  addDays,
  CalendarDay,
  dayAt,
  instantAt,
  timeOfDay,
} from '../utils/calendarDay';
import {isRegistered} from './completion';
import {extensionWindowStart, registrationDeadline} from './deadlines';

export type ReminderFacts = Pick<
  Tables,
  'profile' | 'reminderSettings' | 'procedureStates'
>;

const DAYS_AHEAD: Record<ReminderType, number[]> = {
  registration: [7, 1],
  expiry: [90, 30, 7],
  extensionOpen: [0],
};

const reminderId = (type: ReminderType, offsetDays: number): string =>
  `${type}-${offsetDays}`;

export const ALL_REMINDER_IDS = REMINDER_TYPES.flatMap(type =>
  DAYS_AHEAD[type].map(offsetDays => reminderId(type, offsetDays)),
);

export const isReminderOn = (
  settings: ReminderSetting[],
  type: ReminderType,
): boolean => settings.find(setting => setting.type === type)?.enabled ?? true;

function deadlineOf(
  type: ReminderType,
  {profile, procedureStates}: ReminderFacts,
): CalendarDay | null {
  if (type !== 'registration') {
    return profile.expiryDate;
  }
  return profile.entryDate && !isRegistered(profile, procedureStates)
    ? registrationDeadline(profile.entryDate)
    : null;
}

function remindersFor(facts: ReminderFacts, zone: string): ScheduledReminder[] {
  const time = timeOfDay(
    facts.profile.reminderHour,
    facts.profile.reminderMinute,
  );
  return REMINDER_TYPES.flatMap(type => {
    const deadline = deadlineOf(type, facts);
    if (!deadline || !isReminderOn(facts.reminderSettings, type)) {
      return [];
    }
    const dayZero =
      type === 'extensionOpen' ? extensionWindowStart(deadline) : deadline;
    return DAYS_AHEAD[type].map((offsetDays): ScheduledReminder => ({
      id: reminderId(type, offsetDays),
      type,
      offsetDays,
      fireAt: instantAt(
        addDays(dayZero, -offsetDays),
        time,
        zone,
      ).toISOString(),
      procedureId: type === 'registration' ? 'registration' : 'extension',
      deadline,
    }));
  }).sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

interface ReminderPlan {
  /** Earliest first. */
  toCome: ScheduledReminder[];
  /** Those whose time has come today, so that their count of days is still true. */
  dueToday: ScheduledReminder[];
}

export function planReminders(
  facts: ReminderFacts,
  now: Date,
  zone: string,
): ReminderPlan {
  const reminders = remindersFor(facts, zone);
  const today = dayAt(now, zone);
  const isToCome = ({fireAt}: ScheduledReminder): boolean =>
    Date.parse(fireAt) > now.getTime();
  return {
    toCome: reminders.filter(isToCome),
    dueToday: reminders.filter(
      reminder => !isToCome(reminder) && dayAt(reminder.fireAt, zone) === today,
    ),
  };
}
