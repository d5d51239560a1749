import {createSlice, PayloadAction} from '@reduxjs/toolkit';
import {HeldReminder, ReminderPermission} from '../../models/reminder';

interface RebuildOutcome {
  /** Null until the system has answered. */
  permission: ReminderPermission | null;
  pending: HeldReminder[];
  incomplete: boolean;
}

interface RemindersState extends RebuildOutcome {
  /** Android reports a first refusal exactly as it reports "never asked". */
  prompted: boolean;
}

const initialState: RemindersState = {
  permission: null,
  pending: [],
  incomplete: false,
  prompted: false,
};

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
});

export const reminderEvents = remindersSlice.actions;
