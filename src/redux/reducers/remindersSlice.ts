import {createSlice, isAnyOf, PayloadAction} from '@reduxjs/toolkit';
import {ReminderPermission, ScheduledReminder} from '../../models/reminder';
import {storageEvents} from './storageSlice';
import {tableEdits} from './tablesSlice';

interface RebuildOutcome {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  scheduled: ScheduledReminder[];
  incomplete: boolean;
}

interface RemindersState extends RebuildOutcome {
  /** Android reports a first refusal exactly as it reports "never asked". */
  prompted: boolean;
  /** The profile came up damaged, so pending reminders may know dates that it has lost. */
  sparePending: boolean;
}

const initialState: RemindersState = {
  permission: null,
  scheduled: [],
  incomplete: false,
  prompted: false,
  sparePending: false,
};

export const changesReminderFacts = isAnyOf(
  tableEdits.profileEdited,
  tableEdits.reminderSwitched,
  tableEdits.procedureMarked,
  storageEvents.erased,
);

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    rebuilt: (state, {payload}: PayloadAction<RebuildOutcome>) => ({
      ...state,
      ...payload,
    }),
    prompted(state) {
      state.prompted = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageEvents.loaded, (state, {payload}) => {
        state.sparePending ||= payload.damagedText.profile !== undefined;
      })
      .addMatcher(changesReminderFacts, state => {
        state.sparePending = false;
      }),
});

export const reminderEvents = remindersSlice.actions;
