import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../services/api';
import { connectivitySlice } from './connectivitySlice';
import { downloadsSlice } from './downloadsSlice';
import { queueSlice } from './queueSlice';
import { deviceCalendarSlice } from './deviceCalendarSlice';
import { sessionSlice, signedOut } from './sessionSlice';

const combined = combineSlices(
  api,
  deviceCalendarSlice,
  sessionSlice,
  connectivitySlice,
  queueSlice,
  downloadsSlice,
);

export type RootState = ReturnType<typeof combined>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

/** Sign-out empties every feature's slice, so that nothing passes to the next person. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && signedOut.match(action)) {
    const { session, connectivity } = state;
    return combined({ api: state.api, session, connectivity }, action);
  }
  return combined(state, action);
}
