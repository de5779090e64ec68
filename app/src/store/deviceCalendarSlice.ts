import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The UIDs of the items that are in the phone's own calendar. */
export const deviceCalendarSlice = createSlice({
  name: 'deviceCalendar',
  initialState: [] as string[],
  reducers: {
    deviceCalendarRead: (_state, { payload }: PayloadAction<string[]>) => payload,
  },
});

export const { deviceCalendarRead } = deviceCalendarSlice.actions;
