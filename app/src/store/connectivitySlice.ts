import { createSlice } from '@reduxjs/toolkit';

/** Online means that our own server answers, not that the device has a network. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { online: true },
  reducers: {
    cameOnline: () => ({ online: true }),
    wentOffline: () => ({ online: false }),
  },
  selectors: {
    selectOnline: state => state.online,
  },
});

export const { cameOnline, wentOffline } = connectivitySlice.actions;
export const { selectOnline } = connectivitySlice.selectors;
