import {Language} from '../models/language';
import {ScheduledReminder} from '../models/reminder';
import {spellDay} from '../rules/spelling';
import {WordedReminder} from './reminderScheduler';
import {translatorFor} from './translator';

export function wordReminder(
  reminder: ScheduledReminder,
  language: Language,
): WordedReminder {
  const t = translatorFor(language);
  const date = spellDay(reminder.deadline, language);
  return {
    ...reminder,
    title: t(`notification.${reminder.type}.title`, {date}),
    body: t(`notification.${reminder.type}.body`, {
      date,
      count: reminder.offsetDays,
    }),
  };
}
