import {createSlice, PayloadAction} from '@reduxjs/toolkit';
import {Clock} from '../../managers/clock';
import {CalendarDay, dayAt} from '../../utils/calendarDay';

interface TimeState {
  now: number;
  today: CalendarDay;
  zone: string;
}

export function readClock(clock: Clock): TimeState {
  const now = clock.now();
  const zone = clock.zone();
  return {now: now.getTime(), today: dayAt(now, zone), zone};
}

export const timeSlice = createSlice({
  name: 'time',
  // The store is always created with a real reading.
  initialState: {now: 0, today: '', zone: ''} as TimeState,
  reducers: {
    clockRead: (_, {payload}: PayloadAction<TimeState>) => payload,
  },
});

export const {clockRead} = timeSlice.actions;
