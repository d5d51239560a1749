import {wordReminder} from '../managers/reminderWording';
import {translatorFor} from '../managers/translator';
import {ScheduledReminder} from '../models/reminder';
import {ALL_REMINDER_IDS, planReminders} from '../rules/reminderPlan';
import {reminderEvents} from './reducers/remindersSlice';
import {selectLanguage} from './selectors';
import {Task, TrackerState} from './state';

const channelName = (state: TrackerState): string =>
  translatorFor(selectLanguage(state))('notification.channel');

/** The one place that changes what is pending. It never rejects. */
export const rebuildReminders =
  (): Task<Promise<void>> =>
  (dispatch, getState, {clock, scheduler, reminderQueue}) =>
    reminderQueue(async () => {
      const state = getState();
      if (state.storage.groups.stay !== 'ready') {
        return;
      }
      let incomplete = false;
      const failed = (): undefined => {
        incomplete = true;
      };
      await scheduler.nameChannel(channelName(state)).catch(failed);
      const permission =
        (await scheduler.permissionStatus().catch(failed)) ??
        state.reminders.permission;
      const language = selectLanguage(state);
      const {toCome, dueToday} =
        permission === 'granted' || incomplete
          ? planReminders(state.tables, clock.now(), clock.zone())
          : {toCome: [], dueToday: []};
      for (const reminder of dueToday) {
        await scheduler
          .deliverIfLate(wordReminder(reminder, language))
          .catch(() => undefined);
      }
      if (!state.reminders.sparePending) {
        // With the system already failing, what is cancelled might not come back.
        if (!incomplete) {
          await scheduler.cancelAll().catch(failed);
        }
        if (incomplete) {
          const unplanned = ALL_REMINDER_IDS.filter(
            id => !toCome.some(reminder => reminder.id === id),
          );
          await Promise.allSettled(unplanned.map(id => scheduler.cancel(id)));
        }
      }
      const scheduled: ScheduledReminder[] = [];
      for (const reminder of toCome) {
        const outcome = await scheduler
          .schedule(wordReminder(reminder, language))
          .catch(failed);
        if (outcome === 'scheduled') {
          scheduled.push(reminder);
        }
      }
      dispatch(reminderEvents.rebuilt({permission, scheduled, incomplete}));
    });

export const askForReminders =
  (): Task<Promise<void>> =>
  async (dispatch, getState, {scheduler}) => {
    // Android 13 shows its prompt only once a channel exists. If the prompt
    // fails, the permission stays as it was and Home's banner says so.
    await scheduler.nameChannel(channelName(getState())).catch(() => undefined);
    await scheduler.requestPermission().catch(() => undefined);
    await dispatch(rebuildReminders());
    dispatch(reminderEvents.prompted());
  };

/** Queued, so that nothing can be delivered after it. */
export const dismissDeliveredReminders =
  (): Task<Promise<void>> =>
  (_, __, {scheduler, reminderQueue}) =>
    reminderQueue(() => scheduler.dismissDelivered()).catch(() => undefined);
