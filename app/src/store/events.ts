import { createAction, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, RootState } from './reducer';

export { cameOnline, wentOffline } from './connectivitySlice';
export { signedOut } from './sessionSlice';

/** A registered person is in: at every start of the app, after sign-in and after registration. */
export const signedIn = createAction<{ userId: string }>('app/signedIn');
export const foregrounded = createAction('app/foregrounded');

export const listeners = createListenerMiddleware();

/** Reacts to an action. Call it at the top level of a module that `features.ts` imports. */
export const listen = listeners.startListening.withTypes<RootState, AppDispatch>();
