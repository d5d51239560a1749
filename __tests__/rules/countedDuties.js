// The reminder days, counted on the wall calendar with none of the plan's code.
import {isOfficeDay} from '../../src/rules/officeDays';
import {firstMomentShowing, stepDays, stepMonths} from './wallCalendar';

/** The last `count` office days on or before a day, latest first. */
export function officeDaysUpTo(day, count) {
  const days = [];
  for (let each = day; days.length < count; each = stepDays(each, -1)) {
    if (isOfficeDay(each)) {
      days.push(each);
    }
  }
  return days;
}

/** The instants of one duty's reminders, earliest first. `off` lists the switches that are off. */
export function countedReminders(
  {id, actBy, applied},
  {entryDate, today, zone, hour, minute, off},
) {
  const ahead = (...counts) => counts.map(count => stepDays(actBy, -count));
  const [last, secondLast] = officeDaysUpTo(actBy, 2);
  const endGame = [secondLast, last, ...ahead(-1)];
  const online = officeDaysUpTo(stepDays(actBy, -1), 3)[2];
  const settledIn = entryDate && stepDays(entryDate, 14);
  const [type, own, followUps] = {
    extension: [
      'expiry',
      ahead(90, 30, 7),
      applied ? ahead(-1) : [...ahead(14), online, ...endGame],
    ],
    registration: [
      'registration',
      ahead(7, 1),
      [settledIn < last ? settledIn : last, ...ahead(30), ...endGame],
    ],
    'address-report': ['otherDeadlines', ahead(7), endGame],
    'changed-details': ['otherDeadlines', ahead(7), endGame],
    'work-permit': [
      'otherDeadlines',
      ahead(30, 7),
      today >= ahead(30)[0] ? endGame : ahead(-1),
    ],
    'studies-end': ['otherDeadlines', ahead(30, 0), ahead(-7)],
  }[id];
  const following =
    off.includes(type) || off.includes('followUps') ? [] : followUps;
  const days = new Set([
    ...(id === 'extension' && !off.includes('extensionOpen')
      ? [stepMonths(actBy, -4)]
      : []),
    ...(off.includes(type) ? [] : own),
    ...following,
  ]);
  return [...days]
    .sort()
    .map(day =>
      day === last && following.includes(last) && hour >= 9
        ? firstMomentShowing(day, 9, 0, zone)
        : firstMomentShowing(day, hour, minute, zone),
    );
}
