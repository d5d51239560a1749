import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {Language} from '../models/language';
import {blankTables} from '../models/tables';
import {createSerialQueue} from '../utils/serialQueue';
import {changesReminderFacts} from './reducers/remindersSlice';
import {tablesSlice} from './reducers/tablesSlice';
import {readClock} from './reducers/timeSlice';
import {rebuildReminders} from './reminderTasks';
import {Services, TrackerDispatch, trackerReducer, TrackerState} from './state';
import {saveChanges} from './storageTasks';

export function createTrackerStore(
  device: Pick<Services, 'clock' | 'scheduler'>,
  language: Language,
) {
  const services: Services = {
    ...device,
    storageQueue: createSerialQueue(),
    reminderQueue: createSerialQueue(),
  };
  const listeners = createListenerMiddleware<TrackerState, TrackerDispatch>();
  listeners.startListening({
    predicate: action => action.type.startsWith(`${tablesSlice.name}/`),
    effect: (_, {dispatch}) => dispatch(saveChanges()),
  });
  listeners.startListening({
    matcher: changesReminderFacts,
    effect: (_, {dispatch}) => dispatch(rebuildReminders()),
  });
  return configureStore({
    reducer: trackerReducer,
    preloadedState: {
      tables: blankTables(language),
      time: readClock(device.clock),
    },
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
